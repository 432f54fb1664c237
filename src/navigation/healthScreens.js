/** Screen components by route name. */
export const HEALTH_SCREENS = {};

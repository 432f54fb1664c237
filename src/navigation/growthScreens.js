/** Screen components by route name. */
export const GROWTH_SCREENS = {};

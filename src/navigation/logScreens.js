/** Screen components by route name. */
export const LOG_SCREENS = {};

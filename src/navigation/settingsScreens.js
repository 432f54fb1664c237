/** Screen components by route name. */
export const SETTINGS_SCREENS = {};

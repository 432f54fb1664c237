/** Screen components by route name. */
export const DIARY_SCREENS = {};

/** Screen components by route name. */
export const PDF_SCREENS = {};

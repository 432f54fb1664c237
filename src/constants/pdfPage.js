/** A4 portrait, in points (1/72 inch). */
export const PDF_PAGE_WIDTH_PT = 595;
export const PDF_PAGE_HEIGHT_PT = 842;
export const PDF_MARGIN_PT = 40;

import { PDF_MARGIN_PT, PDF_PAGE_HEIGHT_PT, PDF_PAGE_WIDTH_PT } from '../constants/pdfPage';

const PAGE_RULE = `@page { size: ${PDF_PAGE_WIDTH_PT}pt ${PDF_PAGE_HEIGHT_PT}pt; margin: ${PDF_MARGIN_PT}pt; }`;

/** Sets the page size and margins for Chromium, which reads them from CSS. `html` needs a head. */
export function addPageRule(html) {
  return html.replace('</head>', `<style>${PAGE_RULE}</style></head>`);
}

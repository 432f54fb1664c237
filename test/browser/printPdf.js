import { addPageRule } from '../../src/services/addPageRule';

/** Points per CSS pixel are 0.75 in Chromium and on Android, and 0.8 on iOS. */
export const PRINT_SCALES = { android: 1, ios: 0.8 / 0.75 };

async function readText(pdfPage) {
  const { items } = await pdfPage.getTextContent();
  const text = items.map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str)).join('');
  return text.replace(/\s+/g, ' ').trim();
}

async function readImageSizes(pdfPage, imageOperator) {
  const { fnArray: operators, argsArray: operands } = await pdfPage.getOperatorList();
  return operands
    .filter((_, index) => operators[index] === imageOperator)
    .map(([, width, height]) => `${width}x${height}`);
}

async function readPages(bytes) {
  // PDF.js is an ES module, and only its legacy build runs in Node.
  const { getDocument, OPS } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const pdfPage = await pdf.getPage(pageNumber);
    pages.push({
      text: await readText(pdfPage),
      imageSizes: await readImageSizes(pdfPage, OPS.paintImageXObject),
    });
  }
  await pdf.destroy();
  return pages;
}

/**
 * Prints `html` with Chromium to the file `path`, and returns `{ text, imageSizes }` for each page.
 * In `text`, each run of white space is one space. An image size is a string such as "1000x750".
 */
export async function printPdf(page, html, { path, scale }) {
  await page.setContent(addPageRule(html));
  return readPages(await page.pdf({ path, scale, preferCSSPageSize: true }));
}

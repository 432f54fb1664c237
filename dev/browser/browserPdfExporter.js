import { addPageRule } from '../../src/services/addPageRule';

const PRINT_FRAME_ID = 'print-frame';

function removePrintFrame() {
  document.getElementById(PRINT_FRAME_ID)?.remove();
}

function loadPrintFrame(uri) {
  const frame = document.createElement('iframe');
  frame.id = PRINT_FRAME_ID;
  frame.hidden = true;
  frame.sandbox = 'allow-same-origin allow-modals';
  frame.src = uri;
  return new Promise((resolve) => {
    frame.onload = () => resolve(frame);
    document.body.append(frame);
  });
}

/** Stands in for src/services/pdfExporter.js. Sharing opens the print dialog, which can save a PDF. */
export function createBrowserPdfExporter() {
  const exportUris = [];

  return {
    async createPdf(html) {
      const blob = new Blob([addPageRule(html)], { type: 'text/html;charset=utf-8' });
      const uri = URL.createObjectURL(blob);
      exportUris.push(uri);
      return uri;
    },

    async sharePdf(uri) {
      // The frame outlives this call, because print() does not block in every browser.
      removePrintFrame();
      const frame = await loadPrintFrame(uri);
      frame.contentWindow.print();
    },

    async deleteExports() {
      removePrintFrame();
      exportUris.splice(0).forEach((uri) => URL.revokeObjectURL(uri));
    },
  };
}

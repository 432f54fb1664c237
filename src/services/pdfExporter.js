import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { PDF_MARGIN_PT, PDF_PAGE_HEIGHT_PT, PDF_PAGE_WIDTH_PT } from '../constants/pdfPage';
import { addPageRule } from './addPageRule';
import { deleteIfExists } from './deleteIfExists';

/** The output directory of expo-print, inside the cache. */
export const EXPORT_DIRECTORY_NAME = 'Print';

const PAGE_SIZE = { width: PDF_PAGE_WIDTH_PT, height: PDF_PAGE_HEIGHT_PT };
const PAGE_MARGINS = {
  top: PDF_MARGIN_PT,
  right: PDF_MARGIN_PT,
  bottom: PDF_MARGIN_PT,
  left: PDF_MARGIN_PT,
};

/** The printable area is 687 x 1016 CSS px on Android, and 644 x 952 CSS px on iOS. */
export function getPrintOptions(html) {
  if (Platform.OS === 'ios') {
    return { ...PAGE_SIZE, html, margins: PAGE_MARGINS };
  }
  // Android ignores `margins`, and applies the system font scale unless textZoom is set.
  return { ...PAGE_SIZE, html: addPageRule(html), textZoom: 100 };
}

export function createPdfExporter() {
  return {
    /** Prints `html`, which must have no `@page` rule, to an A4 file and resolves to its URI. */
    async createPdf(html, fileName) {
      const { uri } = await printToFileAsync(getPrintOptions(html));
      const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
      await new File(uri).move(file, { overwrite: true });
      return file.uri;
    },

    /** Resolves when the share sheet closes, whether or not the file was shared. */
    sharePdf: (uri) => shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),

    /** The receiving app may read a file after `sharePdf` resolves, so do not call this right after. */
    deleteExports: async () => deleteIfExists(new Directory(Paths.cache, EXPORT_DIRECTORY_NAME)),
  };
}

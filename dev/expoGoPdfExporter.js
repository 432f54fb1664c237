import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import {
  createPdfExporter,
  EXPORT_DIRECTORY_NAME,
  getPrintOptions,
} from '../src/services/pdfExporter';

/**
 * In Expo Go on Android, expo-print writes outside the project's sandbox, where a file can be
 * neither moved nor shared. This exporter receives the PDF as base64 and writes its own copy.
 */
export function createExpoGoPdfExporter() {
  return {
    ...createPdfExporter(),

    async createPdf(html, fileName) {
      const { base64 } = await printToFileAsync({ ...getPrintOptions(html), base64: true });
      const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
      file.create({ intermediates: true, overwrite: true });
      file.write(base64, { encoding: 'base64' });
      return file.uri;
    },
  };
}

import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createFakeFile } from '../../test/helpers/createFakeFile';
import { createPdfExporter } from './pdfExporter';

jest.mock('expo-print');
jest.mock('expo-sharing');

const HTML = '<head></head><body>Diary</body>';

const pdfExporter = createPdfExporter();

beforeEach(() => {
  printToFileAsync.mockImplementation(async ({ html }) => {
    return { uri: createFakeFile('file:///mock/cache/Print/random.pdf', html).uri };
  });
});

afterEach(() => jest.restoreAllMocks());

it('prints A4 with the margins as an option on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await pdfExporter.createPdf(HTML, 'Nora.pdf');

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: HTML,
    width: 595,
    height: 842,
    margins: { top: 40, right: 40, bottom: 40, left: 40 },
  });
});

it('prints A4 with the margins as an @page rule on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await pdfExporter.createPdf(HTML, 'Nora.pdf');

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<head><style>@page { size: 595pt 842pt; margin: 40pt; }</style></head><body>Diary</body>',
    width: 595,
    height: 842,
    textZoom: 100,
  });
});

it('names the file fileName', async () => {
  const uri = await pdfExporter.createPdf(HTML, 'Åse 2026.pdf');

  expect(uri).toBe('file:///mock/cache/Print/%C3%85se%202026.pdf');
});

it('replaces an earlier export of the same name', async () => {
  await pdfExporter.createPdf('first', 'Nora.pdf');

  const uri = await pdfExporter.createPdf('second', 'Nora.pdf');

  expect(await new File(uri).text()).toBe('second');
});

it('shares the file as a PDF', async () => {
  await pdfExporter.sharePdf('file:///mock/cache/Print/Nora.pdf');

  expect(shareAsync).toHaveBeenCalledWith('file:///mock/cache/Print/Nora.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

it('deletes exported files', async () => {
  const uri = await pdfExporter.createPdf(HTML, 'Nora.pdf');

  await pdfExporter.deleteExports();

  expect(new File(uri).exists).toBe(false);
});

it('succeeds when there are no exports to delete', async () => {
  await pdfExporter.deleteExports();

  await expect(pdfExporter.deleteExports()).resolves.toBeUndefined();
});

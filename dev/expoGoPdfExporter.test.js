import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { createExpoGoPdfExporter } from './expoGoPdfExporter';

jest.mock('expo-print');

it('writes the PDF inside the sandbox without reading the printed file', async () => {
  printToFileAsync.mockResolvedValue({ uri: 'file:///host/cache/Print/1.pdf', base64: 'JVBERg==' });

  const uri = await createExpoGoPdfExporter().createPdf('<head></head>', 'Nora.pdf');

  expect(uri).toBe('file:///mock/cache/Print/Nora.pdf');
  expect(await new File(uri).text()).toBe('%PDF');
});

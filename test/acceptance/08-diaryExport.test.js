import { buildDiaryEntry } from '../builders/buildDiaryEntry';
import { getPreviewHtml, renderDiaryExport } from '../drivers/pdfDriver';
import { getDocumentText } from '../helpers/readDocument';
import { pressButton } from '../userActions';

it('opens a preview that shows the one entry of the range', async () => {
  await renderDiaryExport([buildDiaryEntry()]);

  await pressButton('Preview');

  expect(getDocumentText(getPreviewHtml())).toBe(
    'Diary Nora 30 October 2026 – 8 January 2027 ' +
      'January 2027 A real smile 5 January 2027 · 9 weeks old Right after the morning feed.',
  );
});

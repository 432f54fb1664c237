import { choosePhotos } from '../browser/choosePhotos';
import { createJpegFile } from '../browser/drawJpeg';
import { expect, test } from '../browser/fixtures';
import { printPdf } from '../browser/printPdf';

/** Shares the open preview, then prints the document that the app handed to the exporter. */
async function printSharedDocument({ app, page, context }) {
  await app.pressButton('Share PDF');
  const printFrame = page.frameLocator('#print-frame');
  await printFrame.locator('h1').waitFor({ state: 'attached' });
  const frame = page.frame({ url: /^blob:/ });
  await frame.waitForLoadState();
  const path = test.info().outputPath('shared.pdf');
  return printPdf(await context.newPage(), await frame.content(), { path });
}

test('an entry written in the app is printed with its text and a 1,000 px photo', async ({
  app,
  page,
  context,
}) => {
  await app.openDemo({ hasRecords: false });
  const file = await createJpegFile(page, { width: 3000, height: 4000 });
  await app.pressTab('Diary');
  await app.pressButton('Write the first entry');
  await app.typeText('Title', 'Sa <mamma> & lo <3');
  await app.typeText('Text', 'Blåbær\npå skjea');
  await choosePhotos(app, [file]);
  await app.pressButton('Save');
  await app.pressButton('Export as PDF');
  await app.pressButton('Preview');

  const pages = await printSharedDocument({ app, page, context });

  expect(pages).toEqual([
    { text: 'DIARY Nora 30 October 2026 – 8 January 2027', imageSizes: [] },
    {
      text: 'January 2027 Sa <mamma> & lo <3 8 January 2027 · 10 weeks old Blåbær på skjea',
      imageSizes: ['750x1000'],
    },
  ]);
});

test('the demo diary is printed with all seven photos', async ({ app, page, context }) => {
  await app.openDemo();
  await app.pressTab('Diary');
  await app.pressButton('Export as PDF');
  await app.pressButton('Preview');

  const pages = await printSharedDocument({ app, page, context });

  expect(pages.flatMap(({ imageSizes }) => imageSizes)).toHaveLength(7);
});

test('the demo visit summary is printed on two pages', async ({ app, page, context }) => {
  await app.openDemo();
  await app.pressTab('Health');
  await app.pressButton('Visit summary');

  const pages = await printSharedDocument({ app, page, context });

  expect(pages.map(({ text }) => text)).toEqual([
    expect.stringContaining('How much tummy time is enough?'),
    expect.stringContaining('Rotavirus, dose 1'),
  ]);
});

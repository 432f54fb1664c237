import { test } from '../browser/fixtures';

const TALL_VIEWPORT_HEIGHT = 2400;

async function openExport(app, demoOptions) {
  await app.openDemo(demoOptions);
  await app.pressTab(app.t('tabs.diary'));
  await app.pressButton(app.t('diary.export'));
  await app.page.getByRole('radiogroup').waitFor();
}

/** The document scrolls inside its own frame, so a taller viewport shows more of it. */
async function capturePreview({ page, captureScreen }, name) {
  await page.frameLocator('[data-testid=html-preview]').locator('h1').waitFor();
  await captureScreen(name);
  const viewport = page.viewportSize();
  await page.setViewportSize({ ...viewport, height: TALL_VIEWPORT_HEIGHT });
  await captureScreen(`${name}-tall`);
  await page.setViewportSize(viewport);
}

test('diary export', async ({ app, page, captureScreen }) => {
  await openExport(app);
  await captureScreen('export');
  await app.pressButton(app.t('diaryExport.preview'));
  await capturePreview({ page, captureScreen }, 'export-preview');

  await page.evaluate(() => {
    URL.createObjectURL = () => new Promise(() => {});
  });
  await app.pressButton(app.t('pdfPreview.share'));
  await captureScreen('export-printing');
  await page.clock.fastForward('02:00');
  await captureScreen('export-share-failed');

  await app.pressButton(app.t('common.back'));
  await app.pressControl('radio', app.t('diaryExport.ranges.custom'));
  await app.pickValue(app.t('diaryExport.from'), '2027-01-08');
  await captureScreen('export-empty-range', { isFullHeight: true });
});

test('diary export in parts', async ({ app, page, captureScreen }) => {
  await openExport(app, { hasLongDiary: true, hasTwin: true });
  await captureScreen('export-parts', { isFullHeight: true });
  await app.pressButton(app.t('diaryExport.preview'));
  await page.getByTestId('html-preview').waitFor({ timeout: 120_000 });
  await capturePreview({ page, captureScreen }, 'export-part-preview');

  await page.evaluate(() => {
    Image.prototype.decode = () => new Promise(() => {});
  });
  await app.pressButton(app.t('diaryExport.nextPart'));
  await page.getByText(app.t('pdfPreview.preparing')).waitFor();
  await captureScreen('export-progress');
  await page.clock.fastForward('00:30');
  await captureScreen('export-preview-failed');

  await app.pressButton(app.t('common.back'));
  await app.pressButton(app.t('diaryExport.changeChild'));
  await app.pressControl('radio', 'Iver');
  await page.getByText(app.t('diaryExport.emptyMessage')).waitFor();
  await captureScreen('export-empty');
});

test('visit summary', async ({ app, page, captureScreen }) => {
  await app.openDemo();
  await app.pressTab(app.t('tabs.health'));
  await app.pressButton(app.t('health.summary.title'));
  await capturePreview({ page, captureScreen }, 'visit-summary');
});

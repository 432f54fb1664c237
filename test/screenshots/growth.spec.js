import { expect, test } from '../browser/fixtures';

async function openGrowthLog(app, demoOptions) {
  await app.openDemo(demoOptions);
  await app.pressTab(app.t('tabs.log'));
  await app.pressTab(app.t('log.segments.growth'));
  await app.page.getByLabel(app.t('growth.list.openChart')).waitFor();
}

async function openChart(app) {
  await app.pressButton(app.t('growth.list.openChart'));
  await app.page.getByLabel(app.t('growth.chart.ageRange')).waitFor();
}

test('growth log and chart', async ({ app, page, captureScreen }) => {
  await openGrowthLog(app);
  await captureScreen('growth-log');
  await openChart(app);
  await captureScreen('growth-chart');
  await app.pressTab(app.t('growth.measures.head'));
  await page
    .getByRole('img', { name: app.t('growth.measures.head') })
    .click({ position: { x: 5, y: 250 } });
  await expect(page.getByLabel(app.t('growth.chart.selected'))).toContainText(
    app.t('growth.atBirth'),
  );
  await captureScreen('growth-chart-head', { isFullHeight: true });
});

test('growth log of a three-year-old', async ({ app, page, captureScreen }) => {
  await openGrowthLog(app);
  await app.switchChild('Emil');
  await page.getByText(app.t('growth.measures.height')).first().waitFor();
  await captureScreen('growth-log-three-years');
});

test('first measurement', async ({ app, page, captureScreen }) => {
  await openGrowthLog(app, { hasRecords: false });
  await captureScreen('growth-empty');
  await openChart(app);
  await captureScreen('growth-chart-empty');
  await app.pressButton(app.t('growth.add'));
  await captureScreen('growth-form');
  await app.typeText(app.t('growth.form.labels.weight'), '5 350');
  await app.typeText(app.t('growth.form.labels.length'), '85');
  await app.typeText(app.t('growth.form.labels.head'), '3.8.5');
  await app.pressButton(app.t('growth.form.submit'));
  await page.getByText(app.t('growth.checkMeasurement')).waitFor();
  await captureScreen('growth-form-invalid');
  await app.typeText(app.t('growth.form.labels.head'), '38,5');
  await app.pressButton(app.t('growth.form.submit'));
  await page.getByLabel(app.t('growth.chart.selected')).waitFor();
  await captureScreen('growth-chart-one-point');
});

test('growth outlier', async ({ app, captureScreen }) => {
  await openGrowthLog(app);
  await app.pressButton(app.t('growth.add'));
  await app.typeText(app.t('growth.form.labels.weight'), '35');
  await app.typeText(app.t('growth.form.labels.length'), '58,5');
  await app.typeText(app.t('growth.form.labels.head'), '39');
  await app.pressButton(app.t('growth.form.submit'));
  await app.waitForButton(app.t('growth.checkMeasurement'));
  await captureScreen('growth-log-outlier');
  await app.pressButton(app.t('common.optionsFor', { label: '' }));
  await app.pressButton(app.t('common.delete'));
  await captureScreen('growth-delete');
  await app.pressButton(app.t('common.cancel'));
  await openChart(app);
  await captureScreen('growth-chart-outlier');
});

test('growth chart with 200 points', async ({ app, captureScreen }) => {
  await openGrowthLog(app, { growthEntryCount: 200, babyOverrides: { birthDate: '2026-02-01' } });
  await openChart(app);
  await captureScreen('growth-chart-200-points');
});

test('growth chart with unstated sex', async ({ app, captureScreen }) => {
  await openGrowthLog(app, { babyOverrides: { sex: 'unstated' } });
  await openChart(app);
  await captureScreen('growth-chart-unstated-sex');
});

test('growth of a child born early', async ({ app, captureScreen }) => {
  await openGrowthLog(app, {
    babyOverrides: { birthDate: '2026-06-01', expectedBirthDate: '2026-08-10' },
  });
  await captureScreen('growth-log-corrected-age');
  await openChart(app);
  await captureScreen('growth-chart-corrected-age');
  await app.pressControl('radio', app.t('growth.shortAge.years', { count: 5 }));
  await captureScreen('growth-chart-correction-step');
});

test('growth chart after five years', async ({ app, captureScreen }) => {
  await openGrowthLog(app, { babyOverrides: { birthDate: '2021-07-07' } });
  await openChart(app);
  await app.pressTab(app.t('growth.measures.height'));
  await captureScreen('growth-chart-after-five-years');
});

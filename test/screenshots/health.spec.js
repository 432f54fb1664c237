import checkups from '../../src/data/checkups.json';
import { test } from '../browser/fixtures';

function getLabel(app, checkupId) {
  return checkups.find(({ id }) => id === checkupId).label[app.language];
}

async function openHealthTab(app, demoOptions) {
  await app.openDemo(demoOptions);
  await app.pressTab(app.t('tabs.health'));
  await app.waitForButton(app.t('health.summary.title'));
}

function openWithoutRecords(app, birthDate) {
  return openHealthTab(app, { hasRecords: false, babyOverrides: { birthDate } });
}

test('health tab, visit and forms', async ({ app, captureScreen }) => {
  await openHealthTab(app);
  await captureScreen('health');
  await app.pressButton(app.t('health.earlier.title'));
  await captureScreen('health-full', { isFullHeight: true });
  await app.pressButton(getLabel(app, 'visit-3-months'));
  await captureScreen('visit');
  await captureScreen('visit-full', { isFullHeight: true });
  await app.pressButton(app.t('health.questions.title'));
  await captureScreen('visit-questions');
  await app.pressButton(app.t('common.back'));
  await app.pressButton(app.t('health.appointment.title'));
  await app.pickValue(
    app.t('common.dateOf', { label: app.t('health.appointment.title') }),
    '2027-02-22',
  );
  await captureScreen('visit-appointment');
  await app.pressButton(app.t('health.appointment.remove'));
  await app.pressButton(getLabel(app, 'six-in-one-1'));
  await app.pressControl('radio', app.t('health.states.vaccine.done'), { exact: true });
  await captureScreen('visit-completion');
});

test('visit that is due today', async ({ app, captureScreen }) => {
  await app.openDemo({ babyOverrides: { birthDate: '2026-10-09' } });
  await captureScreen('timeline-upcoming-visit');
  await app.pressTab(app.t('tabs.health'));
  await captureScreen('health-today');
  await app.pressControl('checkbox', getLabel(app, 'visit-3-months'));
  await captureScreen('health-today-ticked');
  await app.pressButton(app.t('health.markRestDone'));
  await captureScreen('health-today-done');
});

test('recent visit and outstanding dose', async ({ app, captureScreen }) => {
  await openWithoutRecords(app, '2026-10-30');
  await captureScreen('health-recent');
  await app.pressButton(getLabel(app, 'visit-6-weeks'));
  await app.pressControl('checkbox', getLabel(app, 'visit-6-weeks'));
  await captureScreen('health-visit-date');
  await app.page
    .getByRole('dialog')
    .getByText(app.t('health.around', { date: '' }))
    .click();
  await captureScreen('visit-six-weeks', { isFullHeight: true });
  await app.pressButton(app.t('common.back'));
  await captureScreen('health-leftover');
  await app.pressControl('checkbox', getLabel(app, 'rotavirus-1'));
  await captureScreen('health-dose-date');
});

test('rotavirus dose past its last date', async ({ app, captureScreen }) => {
  await openWithoutRecords(app, '2026-09-14');
  await captureScreen('health-age-limit');
  await app.pressButton(`${app.t('health.states.checkup.done')},`);
  await app.pressButton(app.t('common.today'), { exact: true });
  await app.waitForButton(getLabel(app, 'rotavirus-2'));
  await openHealthTab(app, { now: '2027-01-09T12:00+01:00' });
  await captureScreen('health-expired-dose');
});

test('health tab after the last visit', async ({ app, captureScreen }) => {
  await openWithoutRecords(app, '2022-03-01');
  await captureScreen('health-last-visit-open');
  await app.pressButton(`${app.t('health.states.checkup.skipped')},`);
  await app.page.getByText(app.t('health.finished.title')).waitFor();
  await captureScreen('health-finished', { isFullHeight: true });
});

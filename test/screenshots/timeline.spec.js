import { getMilestone } from '../../src/domain/timeline';
import { test } from '../browser/fixtures';

test('first run', async ({ app, captureScreen }) => {
  await app.openEmpty();
  await captureScreen('first-run');
  await app.pressButton(app.t('firstRun.submit'));
  await captureScreen('first-run-invalid');
  await app.pressButton(app.t('child.birthDate'));
  await captureScreen('first-run-date-picker');
});

test('timeline and milestone', async ({ app, captureScreen }) => {
  await app.openDemo();
  await captureScreen('timeline');
  await app.pressButton(app.t('timeline.currentLink', { title: '' }));
  await captureScreen('milestone');
  await captureScreen('milestone-full', { isFullHeight: true });
  await app.pressButton(getMilestone(2).skills[0].text[app.language]);
  await captureScreen('milestone-skill-menu');
  await app.pressButton(app.t('common.close'));
  await app.pressButton(app.t('urgentHelp.link'));
  await captureScreen('urgent-help');
});

test('child switcher and add child', async ({ app, captureScreen }) => {
  await app.openDemo();
  await app.switchChild('Emil');
  await captureScreen('timeline-three-years');
  await app.openChildSwitcher();
  await captureScreen('child-switcher');
  await app.pressButton(app.t('child.add'));
  await app.typeText(app.t('child.name'), app.babyName);
  await app.pressButton(app.t('child.addDueDate'));
  await captureScreen('child-add');
  await app.pressButton(app.t('common.back'));
  await captureScreen('child-add-discard');
});

test('timeline of a child born early', async ({ app, captureScreen }) => {
  await app.openDemo({ hasRecords: false, babyOverrides: { expectedBirthDate: '2026-12-18' } });
  await captureScreen('timeline-corrected-age');
});

test('timeline after week 260', async ({ app, captureScreen }) => {
  await app.openDemo({ hasRecords: false, babyOverrides: { birthDate: '2021-10-30' } });
  await captureScreen('timeline-complete');
});

test('celebration', async ({ app, page, captureScreen }) => {
  await app.openDemo({ hasRecords: false });
  await app.openDemo({ now: '2027-01-29T08:00+01:00' });
  await page.getByRole('dialog').waitFor();
  await captureScreen('celebration');
});

test('skill from a period that ended long ago', async ({ app, page, captureScreen }) => {
  const { title, skills } = getMilestone(2);
  await app.openDemo({ hasRecords: false, babyOverrides: { birthDate: '2024-03-01' } });
  await app.pressButton(title[app.language]);
  await app.pressButton(skills[0].text[app.language]);
  await page.getByRole('dialog').waitFor();
  await captureScreen('milestone-skill-date');
});

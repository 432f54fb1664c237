import checkups from '../../src/data/checkups.json';
import milestones from '../../src/data/milestones.json';
import { buildVisitSummary } from '../../src/domain/visitSummary';
import { i18n } from '../../src/i18n/i18n';
import { createVisitSummaryDocument } from '../../src/pdf/visitSummaryDocument';
import { addCalendarDays, toInstant } from '../../src/utils/calendarDate';
import { expect, test } from '../browser/fixtures';
import { PRINT_SCALES, printPdf } from '../browser/printPdf';
import { buildCheckupRecord } from '../builders/buildCheckupRecord';
import { buildChild } from '../builders/buildChild';
import { buildFeedLog } from '../builders/buildFeedLog';
import { buildGrowthEntry } from '../builders/buildGrowthEntry';
import { buildSleepLog } from '../builders/buildSleepLog';
import { buildSummaryRecords } from '../builders/buildSummaryRecords';

const TODAY = '2027-01-08';
const QUESTION = 'Er det vanlig at hun våkner flere ganger hver natt?\n';
const MAX_QUESTIONS_LENGTH = 2000;
const LOG_DATES = Array.from({ length: 7 }, (_, index) => addCalendarDays(TODAY, -index));
const SKILLS_BY_LENGTH = milestones
  .flatMap(({ skills }) => skills)
  .sort((first, second) => second.text.nb.length - first.text.nb.length);
/** Age in days, weight, length and head of a child born six weeks early. */
const GROWTH_ROWS = [
  [0, 2.1, 44, 31],
  [42, 3.2, 49.5, 34.5],
  [68, 4.1, 53, 36.5],
  [365, 8.8, 72.5, 45],
  [730, 11.4, 85, 47.5],
  [1460, 16.2, 102.5, 49.8],
];

function buildFullRecords({ birthDate }, { visitId, questionsText }) {
  const toDate = (ageDays) => addCalendarDays(birthDate, ageDays);
  const doseRecords = checkups
    .filter(({ kind, dueAgeDays }) => kind === 'vaccine' && toDate(dueAgeDays) <= TODAY)
    .map(({ id, dueAgeDays }) =>
      buildCheckupRecord({ checkupId: id, doneDate: toDate(dueAgeDays) }),
    );

  return {
    checkupRecords: [buildCheckupRecord({ checkupId: visitId, questionsText }), ...doseRecords],
    growthEntries: GROWTH_ROWS.map(([ageDays, weightKg, lengthCm, headCm]) =>
      buildGrowthEntry({ date: toDate(ageDays), weightKg, lengthCm, headCm }),
    ).filter(({ date }) => date <= TODAY),
    skillObservations: SKILLS_BY_LENGTH.map(({ id }) => ({ skillId: id, date: TODAY })),
    sleepLogs: LOG_DATES.map((date) =>
      buildSleepLog({ start: `${date}T00:10`, end: `${date}T11:05` }),
    ),
    feedLogs: LOG_DATES.map((date) =>
      buildFeedLog({ start: `${date}T11:10`, durationMin: 25, amountMl: 120 }),
    ),
  };
}

/** Prints at the scale of iOS, whose page holds the least. */
function printSummary(page, options) {
  const summary = buildVisitSummary({ ...options, now: toInstant(TODAY, 12) });
  const { html } = createVisitSummaryDocument(summary);
  return printPdf(page, html, {
    scale: PRINT_SCALES.ios,
    path: test.info().outputPath('summary.pdf'),
  });
}

test.afterEach(() => i18n.changeLanguage('en'));

for (const language of ['en', 'nb']) {
  test.describe(`the visit summary in ${language}`, () => {
    test.beforeEach(() => i18n.changeLanguage(language));

    test('is one page for a newborn without records', async ({ page }) => {
      const child = buildChild({ birthDate: TODAY });

      const pages = await printSummary(page, { child, records: buildSummaryRecords() });

      expect(pages.map(({ text }) => text)).toEqual([
        expect.stringContaining(i18n.t('visitSummary.empty')),
      ]);
    });

    test('prints the questions for a child born early', async ({ page }) => {
      const child = buildChild({ expectedBirthDate: '2026-12-11' });
      const questionsText = `${QUESTION}Sa <mamma> & lo <3`;
      const records = buildFullRecords(child, { visitId: 'visit-3-months', questionsText });

      const [firstPage] = await printSummary(page, { child, records });

      expect(firstPage.text).toContain('flere ganger hver natt? Sa <mamma> & lo <3');
    });

    for (const [description, question] of Object.entries({
      'long questions': `${QUESTION.replace('\n', ' ').repeat(5)}\n`,
      'ordinary questions': QUESTION,
      'one-word questions': 'Søvnvaner?\n',
    })) {
      test(`is two pages for a four-year-old with the most ${description}`, async ({ page }) => {
        const child = buildChild({
          name: 'Ingeborg Marie Alexandra Østensjø-Bråten',
          birthDate: '2023-01-02',
          expectedBirthDate: '2023-02-13',
        });
        const visitId = 'visit-4-years';
        const questionsText = ''.padEnd(MAX_QUESTIONS_LENGTH, question);
        const records = buildFullRecords(child, { visitId, questionsText });

        const pages = await printSummary(page, { child, visitId, records });

        expect(pages).toHaveLength(2);
      });
    }
  });
}

import { buildCheckupRecord } from '../../test/builders/buildCheckupRecord';
import { buildChild } from '../../test/builders/buildChild';
import { buildFeedLog } from '../../test/builders/buildFeedLog';
import { buildGrowthEntry } from '../../test/builders/buildGrowthEntry';
import { buildSleepLog } from '../../test/builders/buildSleepLog';
import { buildSummaryRecords } from '../../test/builders/buildSummaryRecords';
import { getDocumentText, listSectionHeadings } from '../../test/helpers/readDocument';
import milestones from '../data/milestones.json';
import { buildVisitSummary } from '../domain/visitSummary';
import { createVisitSummaryDocument } from './visitSummaryDocument';

const NIGHT_SLEEP = buildSleepLog({ start: '2027-01-01T19:40', end: '2027-01-02T06:10' });
const BOTTLE = buildFeedLog({ start: '2027-01-08T08:00', amountMl: 120 });

function createDocument({ childOverrides, visitId, ...records } = {}) {
  const summary = buildVisitSummary({
    child: buildChild(childOverrides),
    visitId,
    records: buildSummaryRecords(records),
    now: Date.now(),
  });
  return createVisitSummaryDocument(summary);
}

function renderText(options) {
  return getDocumentText(createDocument(options).html);
}

it('names the file after the child and the day', () => {
  expect(createDocument().fileName).toBe('Visit summary Nora 2027-01-08.pdf');
});

it('says that the figures are the parent’s own notes', () => {
  expect(renderText({ feedLogs: [BOTTLE] })).toContain('The figures are the parent’s own notes');
});

it.each([
  [[], {}],
  [['Our questions'], { checkupRecords: [buildCheckupRecord({ questionsText: 'Dry skin?' })] }],
  [['Growth'], { growthEntries: [buildGrowthEntry()] }],
  [['Sleep and feeds, last 7 days'], { sleepLogs: [NIGHT_SLEEP] }],
  [
    ['Vaccines given'],
    { checkupRecords: [buildCheckupRecord({ checkupId: 'rotavirus-1', doneDate: '2026-12-11' })] },
  ],
  [
    ['Skills noticed most recently'],
    { skillObservations: [{ skillId: 'knows-voice', date: '2026-11-05' }] },
  ],
])('leaves out every section but %j when only that has records', (expectedHeadings, records) => {
  expect(listSectionHeadings(createDocument(records).html)).toEqual(expectedHeadings);
});

describe('age', () => {
  it.each([
    ['2026-10-30', null, '10 weeks, 0 days 3-month visit'],
    ['2026-10-30', '2026-12-11', '10 weeks, 0 days Corrected age: 4 weeks, 0 days'],
    ['2026-12-25', '2027-02-05', '2 weeks, 0 days 28 days until the due date'],
    ['2024-10-30', '2024-12-11', '2 years, 2 months 4-year visit'],
  ])('reads for birth %s and due date %s as %j', (birthDate, expectedBirthDate, expectedText) => {
    expect(renderText({ childOverrides: { birthDate, expectedBirthDate } })).toContain(
      expectedText,
    );
  });
});

describe('visit', () => {
  const checkupRecords = [
    buildCheckupRecord({ questionsText: 'Dry skin?' }),
    buildCheckupRecord({ checkupId: 'visit-4-months', questionsText: 'Porridge?' }),
  ];

  it.each([
    [{}, '3-month visit Around 29 January 2027'],
    [{ appointmentAt: '2027-02-01T10:30' }, '3-month visit 1 February 2027 at 10:30'],
    [{ appointmentAt: '2027-02-01T10:30', doneDate: '2027-01-07' }, 'visit 7 January 2027 The'],
  ])('dates a visit with %j as %j', (record, expectedText) => {
    const options = { visitId: 'visit-3-months', checkupRecords: [buildCheckupRecord(record)] };

    expect(renderText(options)).toContain(expectedText);
  });

  it.each([
    [undefined, /Our questions Dry skin\?$/],
    ['visit-4-months', /Our questions Porridge\?$/],
  ])('lists only the questions that belong to visitId %s', (visitId, expectedPattern) => {
    expect(renderText({ visitId, checkupRecords })).toMatch(expectedPattern);
  });

  it('names no visit after the last one', () => {
    const text = renderText({ childOverrides: { birthDate: '2021-10-30' } });

    expect(text).toContain('5 years, 2 months The figures');
  });
});

describe('growth', () => {
  it('shows the latest value of each measure with its own date', () => {
    const growthEntries = [
      buildGrowthEntry({ date: '2026-10-30', weightKg: 3.2, lengthCm: 50 }),
      buildGrowthEntry({ date: '2026-12-11', weightKg: 4.5 }),
    ];

    expect(renderText({ growthEntries })).toMatch(
      /Weight 4.5 kg Percentile 44.8 · 11 Dec 2026 .* Length 50 cm Percentile 67.6 · 30 Oct 2026/,
    );
  });

  it.each([
    [{}, 4.8, '4.8 kg Percentile <0.1 · 29 Sep 2026 kg'],
    [{ expectedBirthDate: '2026-08-10' }, 4.8, '4.8 kg Percentile 25.9'],
    [{ sex: 'unstated' }, 4.8, '4.8 kg 29 Sep 2026'],
    [{}, 18, 'Percentile >99.9 · 29 Sep 2026 · Check the measurement'],
  ])('reads for a boy with %j and %d kg as %j', (overrides, weightKg, expectedText) => {
    const childOverrides = { sex: 'boy', birthDate: '2026-06-01', ...overrides };
    const growthEntries = [buildGrowthEntry({ date: '2026-09-29', weightKg })];

    expect(renderText({ childOverrides, growthEntries })).toContain(expectedText);
  });

  it.each([
    [{}, 'Curves: WHO Child Growth Standards.'],
    [{}, 'assess head circumference on a Norwegian curve'],
    [{ sex: 'unstated' }, 'As the sex is not stated'],
    [{ expectedBirthDate: '2026-12-11' }, 'Nora was born early'],
    [{ birthDate: '2024-10-30', expectedBirthDate: '2024-12-11' }, 'The curves step up'],
    [{ birthDate: '2021-10-30' }, 'The WHO curves end at five years'],
  ])('explains the charts of a child with %j by %j', (childOverrides, expectedText) => {
    const growthEntries = [buildGrowthEntry({ headCm: 39 })];

    expect(renderText({ childOverrides, growthEntries })).toContain(expectedText);
  });
});

describe('sleep and feeds', () => {
  it('counts only the part of a sleep that lies within the seven days', () => {
    expect(renderText({ sleepLogs: [NIGHT_SLEEP] })).toContain(
      'Day Sleep Sat 2 Jan 6 h 10 min Sun 3 Jan –',
    );
  });

  it('leaves days without logs out of the average', () => {
    const secondNight = buildSleepLog({ start: '2027-01-02T20:00', end: '2027-01-03T06:00' });

    expect(renderText({ sleepLogs: [NIGHT_SLEEP, secondNight] })).toContain(
      'Average sleep: 10 h 10 min a day.',
    );
  });

  it('sums the feeds of a day', () => {
    const breastFeed = buildFeedLog({
      start: '2027-01-08T05:00',
      kind: 'breast_l',
      durationMin: 18,
    });

    expect(renderText({ feedLogs: [breastFeed, BOTTLE] })).toContain('Fri 8 Jan 2 18 min 120 ml');
  });

  it('lists no day before the birth', () => {
    const text = renderText({ childOverrides: { birthDate: '2027-01-07' }, feedLogs: [BOTTLE] });

    expect(text).toContain('Day Feeds Amount Thu 7 Jan – – Fri 8 Jan 1 120 ml');
  });
});

it('lists the doses that were given, by date', () => {
  const checkupRecords = [
    { checkupId: 'visit-6-weeks', doneDate: '2026-12-11' },
    { checkupId: 'rotavirus-1', doneDate: '2027-01-07' },
    { checkupId: 'rotavirus-2', isSkipped: true },
    { checkupId: 'six-in-one-1', doneDate: '2026-12-28' },
  ].map(buildCheckupRecord);

  expect(renderText({ checkupRecords })).toMatch(
    /Vaccines given Six-in-one, dose 1 28 Dec 2026 Rotavirus, dose 1 7 Jan 2027$/,
  );
});

it('lists the eight skills that were noticed last', () => {
  const skillObservations = milestones.map(({ skills: [skill] }, index) => ({
    skillId: skill.id,
    date: `2026-12-${30 - index}`,
  }));

  const days = renderText({ skillObservations }).match(/\d+(?= Dec 2026)/g);

  expect(days).toEqual(['30', '29', '28', '27', '26', '25', '24', '23']);
});

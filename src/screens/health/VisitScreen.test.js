import { screen } from '@testing-library/react-native';

import { renderHealthTab } from '../../../test/drivers/healthDriver';
import { pressButton, pressCheckbox } from '../../../test/userActions';

async function openVisit(label, options) {
  const app = await renderHealthTab(options);
  await pressButton(new RegExp(`^${label},`));
  return app;
}

it.each([
  ['what happens', /^The nurse looks at how your baby hears/],
  ['what each vaccine protects against', /diphtheria, tetanus, whooping cough/],
  ['what is common afterwards', /red, sore or swollen/],
  ['the infant fever rule', /3 months or younger, even just after a vaccine/],
  ['that the programme can change', /The programme can change/],
])('states %s', async (description, expectedText) => {
  await openVisit('3-month visit');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each(['BCG vaccine', 'Extra dose for babies born early'])(
  'has the note "%s" at 6 weeks',
  async (title) => {
    await openVisit('6-week visit');

    expect(screen.getByText(title)).toBeOnTheScreen();
  },
);

it('has no vaccine sections for a visit without doses', async () => {
  await openVisit('4-month visit');

  expect(screen.queryByRole('heading', { name: 'Common afterwards' })).toBeNull();
});

it('leads to the numbers to call', async () => {
  await openVisit('3-month visit');

  await pressButton(/^If it cannot wait/);

  expect(screen.getByRole('heading', { name: 'Who to call' })).toBeOnTheScreen();
});

it('marks the check-up and every dose with one action', async () => {
  await openVisit('3-month visit');

  await pressButton('Mark the visit done');

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(4);
});

it('books a dose that is still open once the check-up is ticked', async () => {
  await openVisit('3-month visit');
  await pressCheckbox('3-month visit');

  await pressButton('New date for a vaccine');
  await pressButton('Six-in-one, dose 1');
  await pressButton('Save');

  expect(
    screen.getByRole('button', { name: 'Six-in-one, dose 1, Tomorrow at 10:00' }),
  ).toBeOnTheScreen();
});

it.each([
  ['6-week visit', /^Log that day’s measurements/, 'Date: 11 December 2026'],
  ['3-month visit', /^Log today’s measurements/, 'Date: 8 January 2027'],
])(
  'opens the growth form from the %s on a date up to today',
  async (label, rowLabel, expectedLabel) => {
    await openVisit(label, { records: { 'visit-6-weeks': { doneDate: '2026-12-11' } } });

    await pressButton(rowLabel);

    expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
  },
);

it('opens the summary with the questions of its own visit', async () => {
  await openVisit('4-month visit', {
    records: { 'visit-4-months': { questionsText: 'Rolling over?' } },
  });

  await pressButton(/^Visit summary/);

  expect(screen.getByTestId('html-preview').props.html).toContain('Rolling over?');
});

import { screen } from '@testing-library/react-native';

import { renderHealthTab } from '../../../test/drivers/healthDriver';
import {
  advanceTime,
  pickDate,
  pressButton,
  pressRadio,
  tapReminder,
  typeText,
} from '../../../test/userActions';
import { MS_PER_MINUTE } from '../../constants/time';

const NOTE_LABEL = 'Note (optional)';
const GIVEN_DOSE = { doneDate: '2027-01-07', note: 'Left thigh' };

async function openDoseForm(fields = {}, now) {
  const app = await renderHealthTab({ now, records: { 'six-in-one-1': fields } });
  await pressButton(/^Six-in-one, dose 1,/);
  return { ...app, readDose: async () => (await app.readRecords())['six-in-one-1'] };
}

it('shows the saved date and the trimmed note in the row', async () => {
  await openDoseForm();

  await pressRadio('Given');
  await pickDate('Date', '2027-01-06');
  await typeText(NOTE_LABEL, ' Left thigh ');
  await pressButton('Save');

  expect(
    screen.getByRole('button', { name: 'Six-in-one, dose 1, Given 6 January, Left thigh' }),
  ).toBeOnTheScreen();
});

it.each([
  ['Not yet', false],
  ['Skipped', true],
])('clears the date and keeps the note for "%s"', async (stateLabel, isSkipped) => {
  const { readDose } = await openDoseForm(GIVEN_DOSE);

  await pressRadio(stateLabel);
  await pressButton('Save');

  expect(await readDose()).toMatchObject({ doneDate: null, isSkipped, note: 'Left thigh' });
});

it.each([
  ['2027-01-09', 'Choose today or an earlier date.'],
  ['2026-10-29', 'Choose a date on or after the date of birth.'],
])('rejects the date %s', async (date, expectedMessage) => {
  await openDoseForm(GIVEN_DOSE);

  await pickDate('Date', date);
  await pressButton('Save');

  expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
});

it('ignores an invalid date that the chosen status hides', async () => {
  const { readDose } = await openDoseForm(GIVEN_DOSE);
  await pickDate('Date', '2027-01-09');

  await pressRadio('Skipped');
  await pressButton('Save');

  expect(await readDose()).toMatchObject({ isSkipped: true });
});

it('rejects a note of 501 characters', async () => {
  await openDoseForm();

  await typeText(NOTE_LABEL, 'å'.repeat(501));
  await pressButton('Save');

  expect(screen.getByRole('alert', { name: /500 characters or fewer/ })).toBeOnTheScreen();
});

it('accepts the new day after midnight passes with the form open', async () => {
  const { readDose } = await openDoseForm(GIVEN_DOSE, '2027-01-08T23:59');
  await advanceTime(MS_PER_MINUTE);

  await pickDate('Date', '2027-01-09');
  await pressButton('Save');

  expect(await readDose()).toMatchObject({ doneDate: '2027-01-09' });
});

it('edits the note when the clock is set back before the stored date', async () => {
  const { readDose } = await openDoseForm(GIVEN_DOSE, '2027-01-05T12:00');

  await typeText(NOTE_LABEL, 'Right thigh');
  await pressButton('Save');

  expect(await readDose()).toMatchObject({ doneDate: '2027-01-07', note: 'Right thigh' });
});

it('keeps a dose that was marked from a tapped reminder while its note was typed', async () => {
  const app = await renderHealthTab({ now: '2027-01-29T12:00' });
  await pressButton(/^Six-in-one, dose 1/);
  await typeText('Note (optional)', 'Left thigh');
  await tapReminder(app, 'visit:nora:visit-3-months:lead');
  await pressButton('Mark the visit done');
  await pressButton('Back');

  await pressButton('Save');

  expect(await app.readRecords()).toMatchObject({
    'six-in-one-1': { doneDate: '2027-01-29', note: 'Left thigh' },
  });
});

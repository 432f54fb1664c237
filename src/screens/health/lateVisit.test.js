import { screen } from '@testing-library/react-native';

import { renderHealthTab } from '../../../test/drivers/healthDriver';
import { pressButton } from '../../../test/userActions';

/** Five days after the computed date of the 3-month visit. */
const NOW = '2027-02-03T12:00';

it('keeps the questions for a visit on the tab after its computed date', async () => {
  await renderHealthTab({ now: NOW, records: { 'visit-3-months': { questionsText: 'Sleep?' } } });

  expect(screen.getByRole('button', { name: 'Your questions, Sleep?' })).toBeOnTheScreen();
});

it('dates a visit and its doses today when that is the answer', async () => {
  const { readRecords } = await renderHealthTab({ now: NOW });

  await pressButton('Done, 3-month visit');
  await pressButton('Today');

  expect(await readRecords()).toMatchObject({
    'visit-3-months': { doneDate: '2027-02-03' },
    'six-in-one-1': { doneDate: '2027-02-03' },
  });
});

it('takes the date of a past appointment without asking', async () => {
  const records = { 'visit-3-months': { appointmentAt: '2027-02-01T10:00' } };
  const { readRecords } = await renderHealthTab({ now: NOW, records });

  await pressButton('Done, 3-month visit');

  expect(await readRecords()).toMatchObject({ 'visit-3-months': { doneDate: '2027-02-01' } });
});

it('reports a failed write after the date is chosen', async () => {
  const { failDatabaseWrites } = await renderHealthTab({ now: NOW });
  failDatabaseWrites();

  await pressButton('Done, 3-month visit');
  await pressButton('Today');

  expect(screen.getByText('That did not work. Please try again.')).toBeOnTheScreen();
});

it('asks when postponed doses were given', async () => {
  const records = { 'visit-3-months': { doneDate: '2027-01-29' } };
  const { readRecords } = await renderHealthTab({ now: NOW, records });
  await pressButton(/^3-month visit, Done/);

  await pressButton('Mark the rest done');
  await pressButton('Today');

  expect(await readRecords()).toMatchObject({
    'visit-3-months': { doneDate: '2027-01-29' },
    'six-in-one-1': { doneDate: '2027-02-03' },
  });
});

it('asks for the date of the visit before logging its measurements', async () => {
  await renderHealthTab({ now: NOW });
  await pressButton(/^3-month visit, Around/);

  await pressButton(/^Log that day’s measurements/);
  await pressButton('Today');

  expect(screen.getByRole('button', { name: 'Date: 3 February 2027' })).toBeOnTheScreen();
});

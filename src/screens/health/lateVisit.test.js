import { screen } from '@testing-library/react-native';

import { buildChild } from '../../../test/builders/buildChild';
import { renderHealthTab } from '../../../test/drivers/healthDriver';
import { advanceTime, pressButton } from '../../../test/userActions';

/** Five days after the computed date of the 3-month visit. */
const NOW = '2027-02-03T12:00';

it('keeps the questions for a visit on the tab after its computed date', async () => {
  await renderHealthTab({ now: NOW, records: { 'visit-3-months': { questionsText: 'Sleep?' } } });

  expect(
    screen.getByRole('button', { name: 'Your questions, 3-month visit, Sleep?' }),
  ).toBeOnTheScreen();
});

describe('the questions of a visit that was not held', () => {
  const records = {
    'visit-3-months': { questionsText: 'Sleep?' },
    'visit-4-months': { questionsText: 'Porridge?' },
  };

  it('are added to those of the next visit', async () => {
    await renderHealthTab({ now: NOW, records });

    await pressButton('Not held, 3-month visit');

    expect(screen.getByText('Sleep?\nPorridge?')).toBeOnTheScreen();
  });

  it('are not added twice', async () => {
    const copiedRecords = { ...records, 'visit-4-months': { questionsText: 'Sleep?' } };
    const { readRecords } = await renderHealthTab({ now: NOW, records: copiedRecords });

    await pressButton('Not held, 3-month visit');

    expect(await readRecords()).toMatchObject(copiedRecords);
  });

  it('are removed from the next visit by Undo', async () => {
    const { readRecords } = await renderHealthTab({ now: NOW, records });
    await pressButton('Not held, 3-month visit');
    await advanceTime(1000);

    await pressButton('Undo');

    expect(await readRecords()).toMatchObject(records);
  });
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

describe('an open 4-year visit, three months after its computed date', () => {
  beforeEach(() =>
    renderHealthTab({
      children: [buildChild({ birthDate: '2022-10-08' })],
      records: { 'visit-4-years': { questionsText: 'Stammer?' } },
    }),
  );

  it('keeps its questions on the tab', () => {
    expect(screen.getByText('Stammer?')).toBeOnTheScreen();
  });

  it('is not followed by the closing message', () => {
    expect(screen.queryByText('Next stop is school')).toBeNull();
  });
});

describe('a rotavirus dose past its last date', () => {
  const NOTICE = /^The last date for the rotavirus dose was/;
  const records = {
    'visit-3-months': { doneDate: '2027-02-22' },
    'six-in-one-1': { doneDate: '2027-02-22' },
    'pneumococcal-1': { doneDate: '2027-02-22' },
  };

  it('has a notice instead of counting as remaining', async () => {
    await renderHealthTab({ now: '2027-02-23T12:00', records });

    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
    expect(screen.queryByText('1 vaccine remaining')).toBeNull();
  });

  it('leaves the tab 30 days after the visit', async () => {
    await renderHealthTab({ now: '2027-03-25T12:00', records });

    expect(screen.queryByText(NOTICE)).toBeNull();
  });

  it('is named under the earlier visits', async () => {
    await renderHealthTab({ now: '2027-03-25T12:00', records });

    await pressButton(/^Earlier visits/);

    expect(screen.getByText('Rotavirus, dose 2 · Not ticked off')).toBeOnTheScreen();
  });

  it('is not marked as given with the earlier visits', async () => {
    const { readRecords } = await renderHealthTab({
      now: '2027-03-25T12:00',
      records: { ...records, 'visit-3-months': { doneDate: '2027-01-29' } },
    });

    await pressButton('Mark earlier visits done');

    expect(await readRecords()).not.toHaveProperty('rotavirus-2');
  });
});

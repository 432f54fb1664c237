import { screen } from '@testing-library/react-native';

import { buildChild } from '../../../test/builders/buildChild';
import { renderHealthTab } from '../../../test/drivers/healthDriver';
import { confirmPicker, pressButton, pressCheckbox } from '../../../test/userActions';

const DONE_SIX_WEEK_CHECKUP = { 'visit-6-weeks': { doneDate: '2026-12-11' } };

const getCheckbox = (name) => screen.getByRole('checkbox', { name });
const queryButton = (name) => screen.queryByRole('button', { name });

describe('the next visit', () => {
  it('shows its computed date as approximate', async () => {
    await renderHealthTab();

    expect(queryButton('3-month visit, Around 29 January, Next · in 21 days')).toBeOnTheScreen();
  });

  it('shows the last date of its rotavirus dose', async () => {
    await renderHealthTab();

    expect(queryButton('Rotavirus, dose 2, By mouth · last date 19 February')).toBeOnTheScreen();
  });

  it('marks an item as done today with one tap', async () => {
    await renderHealthTab();

    await pressCheckbox('Six-in-one, dose 1');

    expect(queryButton('Six-in-one, dose 1, Given 8 January')).toBeOnTheScreen();
  });

  it('keeps the note, the questions and the appointment through a tick and its undo', async () => {
    const fields = {
      note: 'Bring the card',
      questionsText: 'Sleep?',
      appointmentAt: 1801215000000,
    };
    const { readRecords } = await renderHealthTab({ records: { 'visit-3-months': fields } });

    await pressCheckbox('3-month visit');
    await pressButton('Undo');

    expect(await readRecords()).toMatchObject({ 'visit-3-months': { ...fields, doneDate: null } });
  });

  it('restores the stored date when unticking is undone', async () => {
    await renderHealthTab({ records: { 'rotavirus-2': { doneDate: '2027-01-07' } } });

    await pressCheckbox('Rotavirus, dose 2');
    await pressButton('Undo');

    expect(queryButton('Rotavirus, dose 2, Given 7 January')).toBeOnTheScreen();
  });

  it('stays on the tab, fully ticked, on the day it is completed', async () => {
    await renderHealthTab({ now: '2027-01-29T12:00' });

    await pressButton('Mark the visit done');

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(4);
  });

  it('is replaced by a closing message after the last visit', async () => {
    await renderHealthTab({
      children: [buildChild({ birthDate: '2022-03-01' })],
      records: { 'visit-4-years': { doneDate: '2026-05-04' } },
    });

    expect(screen.getByRole('heading', { name: 'Next stop is school' })).toBeOnTheScreen();
  });
});

describe('an open visit of the last 30 days', () => {
  it('can be completed with its dose on its computed date', async () => {
    const { readRecords } = await renderHealthTab();

    await pressButton('Done, 6-week visit');
    await pressButton('Around 11 December 2026');

    expect(await readRecords()).toMatchObject({
      'visit-6-weeks': { doneDate: '2026-12-11' },
      'rotavirus-1': { doneDate: '2026-12-11' },
    });
  });

  it('becomes the next visit after New date', async () => {
    await renderHealthTab();

    await pressButton('New date, 6-week visit');
    await pressButton('Save');

    expect(queryButton('6-week visit, Tomorrow at 10:00, Next')).toBeOnTheScreen();
  });

  it('keeps its dose open after Not held', async () => {
    await renderHealthTab();

    await pressButton('Not held, 6-week visit');

    expect(queryButton('6-week visit, Not held, 1 vaccine remaining')).toBeOnTheScreen();
  });
});

describe('an outstanding dose', () => {
  it.each([
    ['At the visit, 11 December 2026', '2026-12-11'],
    ['Today', '2027-01-08'],
  ])('is dated by the answer "%s"', async (answer, expectedDate) => {
    const { readRecords } = await renderHealthTab({ records: DONE_SIX_WEEK_CHECKUP });

    await pressCheckbox('Rotavirus, dose 1');
    await pressButton(answer);

    expect(await readRecords()).toMatchObject({ 'rotavirus-1': { doneDate: expectedDate } });
  });

  it('can be dated with the picker', async () => {
    const { readRecords } = await renderHealthTab({ records: DONE_SIX_WEEK_CHECKUP });

    await pressCheckbox('Rotavirus, dose 1');
    await pressButton('Another day');
    await confirmPicker('2026-12-18T12:00');

    expect(await readRecords()).toMatchObject({ 'rotavirus-1': { doneDate: '2026-12-18' } });
  });

  it('stays open when the date question is closed', async () => {
    await renderHealthTab({ records: DONE_SIX_WEEK_CHECKUP });

    await pressCheckbox('Rotavirus, dose 1');
    await pressButton('Close');

    expect(getCheckbox('Rotavirus, dose 1')).not.toBeChecked();
  });

  it('says to ask the health centre after its last date', async () => {
    await renderHealthTab({ now: '2027-01-23T12:00', records: DONE_SIX_WEEK_CHECKUP });

    expect(screen.getByText(/was 22 January.*ask the health centre/)).toBeOnTheScreen();
  });

  it('is offered no appointment after its last date', async () => {
    await renderHealthTab({ now: '2027-01-23T12:00', records: DONE_SIX_WEEK_CHECKUP });

    expect(queryButton('Add your appointment, Rotavirus, dose 1')).toBeNull();
  });
});

describe('earlier visits', () => {
  it('are folded at first', async () => {
    await renderHealthTab();

    expect(queryButton('Earlier visits, Home visit, 4 weeks')).toBeCollapsed();
  });

  it('are listed once unfolded', async () => {
    await renderHealthTab();

    await pressButton(/^Earlier visits/);

    expect(queryButton('Home visit, Around 6 November 2026, Not ticked off')).toBeOnTheScreen();
  });

  it('are the only visits that the bulk action marks, each on its due date', async () => {
    const { readRecords } = await renderHealthTab();

    await pressButton('Mark earlier visits done');

    expect(await readRecords()).toEqual({
      'visit-home': expect.objectContaining({ doneDate: '2026-11-06' }),
      'visit-4-weeks': expect.objectContaining({ doneDate: '2026-11-27' }),
    });
  });

  it('return to their previous states when the bulk action is undone', async () => {
    const { readRecords } = await renderHealthTab({
      records: { 'visit-home': { isSkipped: true } },
    });

    await pressButton('Mark earlier visits done');
    await pressButton('Undo');

    expect(await readRecords()).toMatchObject({
      'visit-home': { doneDate: null, isSkipped: true },
      'visit-4-weeks': { doneDate: null, isSkipped: false },
    });
  });
});

it('explains that a child born early follows the programme from birth', async () => {
  await renderHealthTab({ children: [buildChild({ expectedBirthDate: '2026-12-18' })] });

  expect(screen.getByText(/count from the date of birth/)).toBeOnTheScreen();
});

it('shows the infant fever rule until the day before 4 months', async () => {
  await renderHealthTab({ now: '2027-02-27T12:00' });

  expect(screen.getByText(/fever.*3 months or younger/)).toBeOnTheScreen();
});

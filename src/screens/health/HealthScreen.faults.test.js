import { screen } from '@testing-library/react-native';

import { renderHealthTab } from '../../../test/drivers/healthDriver';
import {
  advanceTime,
  pressButton,
  pressCheckbox,
  pressControl,
  pressTab,
  switchChild,
} from '../../../test/userActions';
import { REPEATED_TAP_INTERVAL_MS } from '../../components/health/RepeatedTapGuard';
import { MS_PER_MINUTE } from '../../constants/time';

const DOSE_LABEL = 'Six-in-one, dose 1';

const getDoseCheckbox = () => screen.getByRole('checkbox', { name: DOSE_LABEL });
const pressDoseCheckbox = (options) => pressCheckbox(DOSE_LABEL, options);

describe('a failed write', () => {
  it.each([
    ['checkbox', DOSE_LABEL],
    ['button', 'Not held, 6-week visit'],
    ['button', 'Mark earlier visits done'],
  ])('is reported for the %s "%s"', async (role, name) => {
    const { failDatabaseWrites } = await renderHealthTab();
    failDatabaseWrites();

    await pressControl(role, name);

    expect(screen.getByText('That did not work. Please try again.')).toBeOnTheScreen();
  });

  it('can be retried', async () => {
    const { failDatabaseWrites } = await renderHealthTab();
    const restoreWrites = failDatabaseWrites();
    await pressDoseCheckbox();
    restoreWrites();

    await pressDoseCheckbox();

    expect(getDoseCheckbox()).toBeChecked();
  });

  it('is reported for Undo', async () => {
    const { failDatabaseWrites } = await renderHealthTab();
    await pressDoseCheckbox();
    failDatabaseWrites();

    await pressButton('Undo');

    expect(screen.getByText('That did not work. Please try again.')).toBeOnTheScreen();
  });
});

it('recovers from a failed read with Try again', async () => {
  const { failDatabaseReads } = await renderHealthTab();
  const restoreReads = failDatabaseReads();
  await switchChild('Emil');
  restoreReads();

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: /^4-year visit.*Next/ })).toBeOnTheScreen();
});

it('ticks once on three simultaneous taps', async () => {
  await renderHealthTab();

  await pressDoseCheckbox({ tapCount: 3 });

  expect(getDoseCheckbox()).toBeChecked();
});

describe('after Not held removes the first of two recent visits', () => {
  async function completeFirstVisit() {
    const app = await renderHealthTab({ now: '2026-12-15T12:00' });
    await pressButton('Not held, 4-week visit');
    return app;
  }

  it('ignores an immediate tap on the visit that moved up', async () => {
    const { readRecords } = await completeFirstVisit();

    await pressButton('Not held, 6-week visit');

    expect(await readRecords()).not.toHaveProperty('visit-6-weeks');
  });

  it('accepts a later tap on it', async () => {
    const { readRecords } = await completeFirstVisit();
    await advanceTime(REPEATED_TAP_INTERVAL_MS);

    await pressButton('Not held, 6-week visit');

    expect(await readRecords()).toHaveProperty('visit-6-weeks');
  });
});

it('keeps a tick after a restart', async () => {
  const { restartApp } = await renderHealthTab();
  await pressDoseCheckbox();

  await restartApp();
  await pressTab('Health');

  expect(getDoseCheckbox()).toBeChecked();
});

it('shows none of the records of the previous child after a switch', async () => {
  await renderHealthTab({ records: { 'visit-4-years': { questionsText: 'About Nora' } } });

  await switchChild('Emil');

  expect(screen.queryByText('About Nora')).toBeNull();
});

it('undoes for the child that was ticked, also after a switch', async () => {
  const { readRecords } = await renderHealthTab();
  await pressDoseCheckbox();
  await switchChild('Emil');

  await pressButton('Undo');

  expect(await readRecords('nora')).toMatchObject({ 'six-in-one-1': { doneDate: null } });
});

it('turns the visit of the day into a recent visit at midnight', async () => {
  await renderHealthTab({ now: '2027-01-29T23:59' });

  await advanceTime(MS_PER_MINUTE);

  expect(screen.getByRole('button', { name: 'Done, 3-month visit' })).toBeOnTheScreen();
});

it('dates a tick on the birth date when the clock is set back before it', async () => {
  const { readRecords, resumeApp } = await renderHealthTab({ now: '2026-10-30T12:00' });
  await resumeApp('2026-10-29T12:00');

  await pressCheckbox('Home visit');

  expect(await readRecords()).toMatchObject({ 'visit-home': { doneDate: '2026-10-30' } });
});

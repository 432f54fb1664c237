import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { buildChild, buildSibling } from '../../../test/builders/buildChild';
import { buildGrowthEntries, buildGrowthEntry } from '../../../test/builders/buildGrowthEntry';
import { getSelectedMeasurement, renderGrowthLog } from '../../../test/drivers/growthDriver';
import {
  pressButton,
  pressTab,
  switchChild,
  typeText,
  waitForIdle,
} from '../../../test/userActions';
import { listGrowthEntries } from '../../database/growthEntryRepository';

it('shows the first measurement after saving it', async () => {
  await renderGrowthLog({ children: [buildChild({ sex: 'boy', birthDate: '2027-01-08' })] });
  await pressButton('Add measurement');
  await typeText('Weight (kg or g)', '3 485');
  await pressButton('Save measurement');

  expect(
    screen.getByRole('button', { name: 'Weight, 3.485 kg, Percentile 61.0' }),
  ).toBeOnTheScreen();
});

it.each([
  [4.8, 'Weight, 4.8 kg, Percentile <0.1'],
  [14.8, 'Weight, 14.8 kg, Percentile >99.9, Check the measurement'],
])('labels %d kg for a boy on day 120 as "%s"', async (weightKg, name) => {
  await renderGrowthLog({
    children: [buildChild({ sex: 'boy', birthDate: '2026-06-01' })],
    entries: [buildGrowthEntry({ date: '2026-09-29', weightKg })],
  });

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

it.each([
  [{ expectedBirthDate: '2026-12-18' }, /^Nora was born early, so percentiles/],
  [{ sex: 'unstated' }, /^The growth curves differ for girls and boys/],
  [{ birthDate: '2021-07-07' }, /^The WHO curves end at five years/],
])('explains the percentiles of a child with %j', async (overrides, expectedText) => {
  await renderGrowthLog({ children: [buildChild(overrides)], entries: [buildGrowthEntry()] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('loads one more page at the end of the list', async () => {
  await renderGrowthLog({ entries: buildGrowthEntries(Array(70).fill({})) });

  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
  await waitForIdle();

  expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(60);
});

describe('with entries for two children', () => {
  let app;

  async function requestDeletion() {
    await pressButton('Options for 6 January');
    await pressButton('Delete');
  }

  beforeEach(async () => {
    app = await renderGrowthLog({
      children: [buildChild(), buildSibling()],
      entries: buildGrowthEntries([
        { date: '2026-12-11', weightKg: 4.5, lengthCm: 55, headCm: 37.5 },
        { date: '2027-01-06', weightKg: 5.35, lengthCm: 58 },
        { childId: 'emil', weightKg: 15 },
      ]),
    });
  });

  it('shows the latest value of a measure that the last entry lacks', () => {
    expect(screen.getByRole('group', { name: /^Head.*11 Dec 2026.*37\.5 cm$/ })).toBeOnTheScreen();
  });

  it('opens the chart on a pressed value', async () => {
    await pressButton(/^Length, 55 cm/);

    expect(getSelectedMeasurement().getByRole('heading')).toHaveTextContent('55 cm');
  });

  it('shows only the sibling’s entries after a switch', async () => {
    await switchChild('Emil');

    expect(screen.getByRole('button', { name: /^Weight, / })).toHaveTextContent(/15 kg/);
  });

  it('shows the entries after a restart', async () => {
    await app.restartApp();
    await pressTab('Log');
    await pressTab('Growth');

    expect(screen.getAllByRole('button', { name: /^Weight, / })).toHaveLength(2);
  });

  it('loads on retry after a failed read', async () => {
    const restoreReads = app.failDatabaseReads();
    await switchChild('Emil');
    restoreReads();
    await pressButton('Try again');

    expect(screen.getByRole('button', { name: /^Weight, 15 kg/ })).toBeOnTheScreen();
  });

  it('names the values before deleting them', async () => {
    await requestDeletion();

    expect(screen.getByText('5.35 kg · 58 cm from 6 January will be deleted.')).toBeOnTheScreen();
  });

  it('removes the entry from the list and the overview when confirmed', async () => {
    await requestDeletion();
    await pressButton('Delete');

    expect(screen.queryByText('5.35 kg')).toBeNull();
  });

  it('deletes one entry for three fast taps', async () => {
    await requestDeletion();
    await pressButton('Delete', { tapCount: 3 });

    expect(await listGrowthEntries(app.database, 'nora')).toMatchObject([{ id: 'growth-1' }]);
  });

  it('reports a failed deletion', async () => {
    await requestDeletion();
    app.failDatabaseWrites();
    await pressButton('Delete');

    expect(screen.getByRole('alert')).toHaveTextContent('That did not work. Please try again.');
  });

  it('deletes on retry after a failed deletion', async () => {
    await requestDeletion();
    const restoreWrites = app.failDatabaseWrites();
    await pressButton('Delete');
    restoreWrites();
    await pressButton('Delete');

    expect(screen.getByText('Measurement deleted')).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';

import { buildChild, buildSibling } from '../../../test/builders/buildChild';
import { buildGrowthEntries, buildGrowthEntry } from '../../../test/builders/buildGrowthEntry';
import {
  getSelectedMeasurement,
  renderGrowthChart,
  renderGrowthLog,
  tapChart,
} from '../../../test/drivers/growthDriver';
import { pickDate, pressButton, pressRadio, pressTab, typeText } from '../../../test/userActions';

function getSelectedValue() {
  return getSelectedMeasurement().getByRole('heading');
}

describe('with two weights on day 42', () => {
  beforeEach(async () => {
    await renderGrowthChart({
      entries: buildGrowthEntries([
        { date: '2026-12-11', weightKg: 4.5 },
        { date: '2026-12-11', weightKg: 4.58 },
      ]),
    });
  });

  it('starts with the latest one selected', () => {
    expect(getSelectedValue()).toHaveTextContent('4.58 kg');
  });

  it('shows the percentile of the point nearest to a tap', async () => {
    await tapChart({ x: 10, y: 280 });

    expect(getSelectedMeasurement().getByText('Percentile 44.8')).toBeOnTheScreen();
  });

  it('steps to the previous point', async () => {
    await pressButton('Previous measurement');

    expect(getSelectedValue()).toHaveTextContent('4.5 kg');
  });

  it('describes the chart to a screen reader', () => {
    const name =
      'Weight chart from birth to 3 months, with 2 measurements. Curves show percentiles 3, 15, 50, 85 and 97.';

    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  });

  it('lists each point as text', () => {
    const name = '4.5 kg, 11 December 2026, Percentile 44.8';

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('says that another measure has no points', async () => {
    await pressTab('Length');

    expect(screen.getByRole('heading', { name: 'No length yet' })).toBeOnTheScreen();
  });

  it('says that health centres use another head curve', async () => {
    await pressTab('Head');

    expect(screen.getByText(/from the Bergen Growth Study/)).toBeOnTheScreen();
  });

  it('shows a measurement that is added from the chart', async () => {
    await pressButton('Add measurement');
    await typeText('Weight (kg or g)', '5400');
    await pressButton('Save measurement');

    expect(getSelectedValue()).toHaveTextContent('5.4 kg');
  });
});

describe('for a three-year-old', () => {
  beforeEach(async () => {
    await renderGrowthChart({
      children: [buildSibling()],
      entries: [buildGrowthEntry({ childId: 'emil', weightKg: 15 })],
    });
  });

  it('starts on the five-year range', () => {
    expect(screen.getByRole('radio', { name: '5 yr' })).toBeChecked();
  });

  it('explains a range without points', async () => {
    await pressRadio('3 mo');

    expect(screen.getByRole('heading', { name: 'Nothing measured at this age' })).toBeOnTheScreen();
  });

  it('widens the range to show a pressed row', async () => {
    await pressRadio('3 mo');
    await pressButton(/^15 kg/);

    expect(screen.getByRole('radio', { name: '5 yr' })).toBeChecked();
  });

  it('explains the step from length to height', async () => {
    await pressTab('Height');

    expect(screen.getByText(/^From age two children are measured standing/)).toBeOnTheScreen();
  });
});

describe('for a boy born ten weeks early', () => {
  beforeEach(async () => {
    await renderGrowthChart({
      children: [
        buildChild({ sex: 'boy', birthDate: '2026-06-01', expectedBirthDate: '2026-08-10' }),
      ],
      entries: buildGrowthEntries([
        { date: '2026-06-01', weightKg: 1.4 },
        { date: '2026-09-29', weightKg: 4.8 },
      ]),
    });
  });

  it('shows the percentile at corrected age', () => {
    expect(getSelectedMeasurement().getByText('Percentile 25.9')).toBeOnTheScreen();
  });

  it('shows both ages', () => {
    const expectedText = '17 weeks, 1 day Corrected age: 7 weeks, 1 day';

    expect(getSelectedMeasurement().getByText(expectedText)).toBeOnTheScreen();
  });

  it('lists the birth weight without a percentile or a flag', () => {
    expect(screen.getByRole('button', { name: '1.4 kg, 1 June 2026' })).toBeOnTheScreen();
  });

  it('explains the shifted curves', () => {
    expect(screen.getByText(/^Nora was born early, so the curves begin/)).toBeOnTheScreen();
  });

  it('explains the step in a range that includes the second birthday', async () => {
    await pressRadio('5 yr');

    expect(screen.getByText(/^The curves step up at the second birthday/)).toBeOnTheScreen();
  });
});

describe('with a measurement on day 2009', () => {
  beforeEach(async () => {
    await renderGrowthChart({
      children: [buildChild({ birthDate: '2021-07-07' })],
      entries: [buildGrowthEntry({ weightKg: 19 })],
    });
  });

  it('plots the point', () => {
    expect(screen.getByRole('img', { name: /to 6 years, with 1 measurement/ })).toBeOnTheScreen();
  });

  it('shows no percentile', () => {
    expect(screen.queryByText(/^Percentile/)).toBeNull();
  });

  it('says that the reference has ended', () => {
    expect(screen.getByText(/^The WHO curves end at five years/)).toBeOnTheScreen();
  });
});

it('opens the form from the notice on an outlier', async () => {
  await renderGrowthChart({ entries: [buildGrowthEntry({ weightKg: 35 })] });
  await pressButton('Edit the measurement');

  expect(screen.getByLabelText('Weight (kg or g)')).toHaveDisplayValue('35');
});

it('draws the curves once the sex is added', async () => {
  await renderGrowthChart({ children: [buildChild({ sex: 'unstated' })] });
  await pressButton('Add the sex to see curves');
  await pressRadio('Girl');
  await pressButton('Save');

  expect(screen.getAllByTestId('percentile-curve')).toHaveLength(5);
});

it('loads on retry after a failed read', async () => {
  const app = await renderGrowthLog({ entries: [buildGrowthEntry()] });
  const restoreReads = app.failDatabaseReads();
  await pressButton('See growth chart');
  restoreReads();
  await pressButton('Try again');

  expect(getSelectedValue()).toHaveTextContent('5.35 kg');
});

it('selects an older measurement that is added from the chart', async () => {
  await renderGrowthLog({ entries: buildGrowthEntries([{ date: '2026-12-11', weightKg: 4.5 }]) });
  await pressButton(/^Weight, 4.5/);
  await pressButton('Add measurement');
  await pickDate('Date', '2026-11-10');
  await typeText('Weight (kg or g)', '3600');

  await pressButton('Save measurement');

  expect(getSelectedValue()).toHaveTextContent('3.6 kg');
});

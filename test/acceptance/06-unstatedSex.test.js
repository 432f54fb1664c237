import { screen } from '@testing-library/react-native';

import { buildChild } from '../builders/buildChild';
import { buildGrowthEntry } from '../builders/buildGrowthEntry';
import { renderGrowthChart } from '../drivers/growthDriver';

beforeEach(async () => {
  await renderGrowthChart({
    children: [buildChild({ sex: 'unstated' })],
    entries: [buildGrowthEntry()],
  });
});

it('draws the points of a child whose sex is not stated', () => {
  expect(screen.getByTestId('measurement-points')).toBeOnTheScreen();
});

it('hides the percentile curves', () => {
  expect(screen.queryByTestId('percentile-curve')).toBeNull();
});

it('shows no percentile', () => {
  expect(screen.queryByText(/^Percentile/)).toBeNull();
});

it('explains why', () => {
  expect(screen.getByText(/^The growth curves differ for girls and boys/)).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { buildChild } from '../builders/buildChild';
import { getSelectedMeasurement, renderGrowthLog } from '../drivers/growthDriver';
import { pressButton, typeText } from '../userActions';

beforeEach(async () => {
  await renderGrowthLog({ children: [buildChild({ sex: 'girl', birthDate: '2027-01-08' })] });
  await pressButton('Add measurement');
  await typeText('Weight (kg or g)', '3.2');
  await pressButton('Save measurement');
  await pressButton('See growth chart');
});

it('puts a newborn girl of 3.2 kg near the 50th percentile', () => {
  expect(getSelectedMeasurement().getByText('Percentile 47.2')).toBeOnTheScreen();
});

it('draws her point', () => {
  expect(screen.getByTestId('measurement-points')).toBeOnTheScreen();
});

it('draws five percentile curves', () => {
  expect(screen.getAllByTestId('percentile-curve')).toHaveLength(5);
});

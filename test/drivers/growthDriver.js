import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildChild } from '../builders/buildChild';
import { renderApp } from '../renderApp';
import { seedGrowthEntries } from '../seeds/seedGrowthEntries';
import { pressButton, pressTab, waitForIdle } from '../userActions';

/** Starts the app with `entries` stored and opens Log > Growth. Other options go to `renderApp`. */
export async function renderGrowthLog({
  children = [buildChild()],
  entries = [],
  ...options
} = {}) {
  const app = await renderApp({
    children,
    seed: ({ database }) => seedGrowthEntries(database, entries),
    ...options,
  });
  await pressTab(/^Logg?$/);
  await pressTab(/^(Growth|Vekst)$/);
  return app;
}

export async function renderGrowthChart(options) {
  const app = await renderGrowthLog(options);
  await pressButton('See growth chart');
  return app;
}

/** `x` and `y` are relative to the top left corner of the chart. */
export async function tapChart({ x, y }) {
  const chart = screen.getByRole('img', { name: /chart from birth/ });
  fireEvent(chart, 'responderRelease', { nativeEvent: { locationX: x, locationY: y } });
  await waitForIdle();
}

/** Returns queries bound to the details above the chart. */
export function getSelectedMeasurement() {
  return within(screen.getByLabelText('Selected measurement'));
}

import { screen } from '@testing-library/react-native';

import { buildChild, buildSibling } from '../../../test/builders/buildChild';
import { renderApp } from '../../../test/renderApp';
import { pressButton, switchChild, typeText } from '../../../test/userActions';

async function saveFromTile(label, text) {
  await pressButton(/^Add measurement/);
  await typeText(label, text);
  await pressButton('Save measurement');
}

function getTile() {
  return screen.getByRole('button', { name: /^Add measurement/ });
}

beforeEach(async () => {
  await renderApp({ children: [buildChild(), buildSibling()] });
  await saveFromTile('Weight (kg or g)', '5350');
});

it('shows the latest weight and its date', () => {
  expect(getTile()).toHaveTextContent(/5\.35 kg · 8 Jan$/);
});

it('keeps the weight when a later entry has none', async () => {
  await saveFromTile('Length (cm)', '58');

  expect(getTile()).toHaveTextContent(/5\.35 kg · 8 Jan$/);
});

it('invites a first weight after a switch to a child without one', async () => {
  await switchChild('Emil');

  expect(getTile()).toHaveTextContent(/Add weight$/);
});

import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildChild, buildSibling } from '../../../test/builders/buildChild';
import { renderApp } from '../../../test/renderApp';
import { advanceTime, confirmPicker, pressButton, switchChild } from '../../../test/userActions';

const SKILL = 'Smiles back at you';

let app;

beforeEach(async () => {
  app = await renderApp({ children: [buildChild(), buildSibling()] });
  await pressButton('Now: First smiles');
});

it('shows the five sections in order', () => {
  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);

  expect(headings).toEqual([
    'Milestone 2 of 14',
    'First smiles',
    'New skills',
    'Signs to look for',
    'Why more clingy or restless',
    'Calming tips',
    'When to seek advice',
  ]);
});

it('names the national health authorities as a source', () => {
  expect(screen.getByText(/Helsedirektoratet/)).toBeOnTheScreen();
});

describe('the page on whom to call', () => {
  beforeEach(() => pressButton(/^If it cannot wait/));

  it('dials the out-of-hours service', async () => {
    await pressButton('Call 116 117');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:116117');
  });

  it('gives the number when the device cannot call', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('Simulated failure'));

    await pressButton('Call 113');

    expect(screen.getByText(/Dial 113 on a phone/)).toBeOnTheScreen();
  });
});

it('says so when a skill cannot be marked', async () => {
  app.failDatabaseWrites();

  await pressButton(SKILL);

  expect(screen.getByText('That did not work. Please try again.')).toBeOnTheScreen();
});

describe('a skill marked as noticed', () => {
  const openSkillMenu = () => pressButton(new RegExp(`^${SKILL}, Noticed`));

  beforeEach(() => pressButton(SKILL));

  it('keeps its mark after a restart in another language', async () => {
    await app.services.settingsStorage.write('{"locale":"nb"}');
    await app.restartApp();

    await pressButton('Nå: De første smilene');

    expect(screen.getByText('Oppdaget 8. januar')).toBeOnTheScreen();
  });

  it('takes another date', async () => {
    await openSkillMenu();
    await pressButton('Change the date');

    await confirmPicker('2026-12-24T12:00');

    expect(screen.getByText('Noticed 24 December 2026')).toBeOnTheScreen();
  });

  it('loses its mark on undo', async () => {
    await pressButton('Undo');

    expect(screen.queryByText(/^Noticed/)).toBeNull();
  });

  it('loses its mark through its menu', async () => {
    await openSkillMenu();

    await pressButton('Remove the mark');

    expect(screen.queryByText(/^Noticed/)).toBeNull();
  });

  it('gets its date back through Undo', async () => {
    await openSkillMenu();
    await pressButton('Change the date');
    await confirmPicker('2027-01-02T12:00');
    await openSkillMenu();
    await pressButton('Remove the mark');
    await advanceTime(1000);

    await pressButton('Undo');

    expect(screen.getByText('Noticed 2 January')).toBeOnTheScreen();
  });

  it('starts a diary entry with the title and milestone filled in', async () => {
    await openSkillMenu();

    await pressButton('Write about it in the diary');

    expect(screen.getByDisplayValue(SKILL)).toBeOnTheScreen();
    expect(screen.getByText('First smiles')).toBeOnTheScreen();
  });

  it('is not marked for a sibling', async () => {
    await pressButton('Back');
    await switchChild('Emil');

    await pressButton(/^First smiles/);

    expect(screen.queryByText(/^Noticed/)).toBeNull();
  });
});

it('asks for the date of a skill from a period that ended long ago', async () => {
  await pressButton('Back');
  await switchChild('Emil');
  await pressButton(/^First smiles/);

  await pressButton(SKILL);
  await confirmPicker('2023-11-01T12:00');

  expect(screen.getByText('Noticed 1 November 2023')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { renderLogApp } from '../drivers/logDriver';
import { pickDate, pressButton, pressTab, typeText } from '../userActions';

const RUNNING_SLEEP = { start: '2027-01-08T11:30' };
const RUNNING_FEED = { start: '2027-01-08T11:45', kind: 'breast_l', isRunning: true };

async function renderFirstRunForm() {
  const app = await renderLogApp({ children: [] });
  await typeText('Name', 'Iver');
  await pickDate('Date of birth', '2026-12-01');
  return app;
}

async function renderEditChildForm() {
  const app = await renderLogApp();
  await pressTab('Settings');
  await pressButton(/^Nora, Born/);
  await typeText('Name', 'Nora Marie');
  return app;
}

const renderSleeps = (sleeps) => renderLogApp({ segment: 'Sleep', sleeps });
const renderFeeds = (feeds) => renderLogApp({ segment: 'Food', feeds });

describe.each([
  ['See the timeline', renderFirstRunForm, 'children', { name: 'Iver' }],
  ['Save', renderEditChildForm, 'children', { name: 'Nora Marie' }],
  ['Fell asleep', () => renderSleeps([]), 'sleepLogs', { end: null }],
  [
    'Woke up',
    () => renderSleeps([RUNNING_SLEEP]),
    'sleepLogs',
    { end: Date.parse('2027-01-08T12:00') },
  ],
  ['Left, Start timer', () => renderFeeds([]), 'feedLogs', { kind: 'breast_l', isRunning: 1 }],
  ['Switch side', () => renderFeeds([RUNNING_FEED]), 'feedLogs', { kind: 'breast_both' }],
  ['Stop', () => renderFeeds([RUNNING_FEED]), 'feedLogs', { durationMin: 15, isRunning: 0 }],
])('the button "%s"', (buttonLabel, renderButton, tableName, expectedRow) => {
  let app;
  const listRows = () => app.database.getAll(`SELECT * FROM ${tableName}`);

  beforeEach(async () => {
    app = await renderButton();
  });

  it('leaves one row after three fast taps', async () => {
    await pressButton(buttonLabel, { tapCount: 3 });

    expect(await listRows()).toMatchObject([expectedRow]);
  });

  it('reports a failed write', async () => {
    app.failDatabaseWrites();

    await pressButton(buttonLabel);

    expect(screen.getByText(/try again/i)).toBeOnTheScreen();
  });

  it('writes on a retry after a failed write', async () => {
    const restoreWrites = app.failDatabaseWrites();
    await pressButton(buttonLabel);
    restoreWrites();

    await pressButton(buttonLabel);

    expect(await listRows()).toMatchObject([expectedRow]);
  });
});

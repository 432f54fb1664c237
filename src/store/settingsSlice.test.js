import { DEFAULT_SETTINGS } from '../domain/settings';
import { readSettings } from './settingsSlice';

function readStoredText(text) {
  return readSettings({ read: async () => text });
}

it('starts with both reminder types off', async () => {
  expect(await readStoredText(null)).toEqual({
    activeChildId: null,
    theme: 'system',
    locale: 'system',
    milestoneReminders: false,
    milestoneLeadDays: 3,
    checkupReminders: false,
    checkupLeadDays: 2,
    reminderHour: 9,
    isReminderOfferDismissed: false,
  });
});

it.each(['{"theme":', '', '7', '[]', '"dark"'])(
  'falls back to the defaults for the stored text %j',
  async (text) => {
    expect(await readStoredText(text)).toEqual(DEFAULT_SETTINGS);
  },
);

it('falls back to the defaults when the read fails', async () => {
  const read = () => Promise.reject(new Error('Simulated failure'));

  expect(await readSettings({ read })).toEqual(DEFAULT_SETTINGS);
});

it.each([
  { reminderHour: 24 },
  { reminderHour: '8' },
  { checkupLeadDays: -1 },
  { milestoneLeadDays: 1.5 },
  { locale: 'sv' },
  { locale: null },
  { checkupReminders: 'yes' },
  { unknownKey: 1 },
])('discards only the invalid value %j', async (invalidSettings) => {
  const settings = await readStoredText(JSON.stringify({ theme: 'dark', ...invalidSettings }));

  expect(settings).toEqual({ ...DEFAULT_SETTINGS, theme: 'dark' });
});

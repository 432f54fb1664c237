import { formatDuration, formatStopwatch } from './formatDuration';
import { i18n } from './i18n';

it.each([
  ['en', 0, '0\u00a0min'],
  ['en', 48, '48\u00a0min'],
  ['en', 120, '2\u00a0h'],
  ['en', 474, '7\u00a0h 54\u00a0min'],
  ['nb', 474, '7\u00a0t 54\u00a0min'],
])('in %s, formats %i minutes as %s', async (language, minutes, expected) => {
  await i18n.changeLanguage(language);

  expect(formatDuration(minutes)).toBe(expected);
});

it.each([
  [2_528_900, '0:42:08'],
  [93_600_000, '26:00:00'],
  [-5000, '0:00:00'],
])('shows %i ms on the stopwatch as %s', (durationMs, expected) => {
  expect(formatStopwatch(durationMs)).toBe(expected);
});

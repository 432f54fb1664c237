import { getLocales } from 'expo-localization';

import { applyLocale } from './applyLocale';
import { i18n } from './i18n';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

it.each([
  ['system', 'nb', 'nb'],
  ['system', 'nn', 'nb'],
  ['system', 'no', 'nb'],
  ['system', 'sv', 'en'],
  ['system', null, 'en'],
  ['nb', 'en', 'nb'],
  ['en', 'nb', 'en'],
])('locale %s on a device in %s selects %s', (locale, languageCode, expectedLanguage) => {
  getLocales.mockReturnValue([{ languageCode }]);

  applyLocale(locale);

  expect(i18n.language).toBe(expectedLanguage);
});

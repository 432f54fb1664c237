import { getLocales } from 'expo-localization';

import { i18n } from './i18n';

const NORWEGIAN_LANGUAGE_CODES = ['nb', 'nn', 'no'];

function getDeviceLanguage() {
  return NORWEGIAN_LANGUAGE_CODES.includes(getLocales()[0].languageCode) ? 'nb' : 'en';
}

/** `locale` is 'system', 'nb' or 'en'. Takes effect synchronously, since resources are bundled. */
export function applyLocale(locale) {
  const language = locale === 'system' ? getDeviceLanguage() : locale;
  if (language !== i18n.language) {
    i18n.changeLanguage(language);
  }
}

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import en from './en.json';
import nb from './nb.json';

export const i18n = i18next;

i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, nb: { translation: nb } },
  lng: 'en',
  initAsync: false,
  // React Native renders text literally, and src/pdf escapes its own HTML.
  interpolation: { escapeValue: false },
});

/** Returns the current language's string from bundled content of the form `{ en, nb }`. */
export function localizeText(text) {
  return text[i18n.language];
}

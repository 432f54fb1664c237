import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import en from './en.json';
import nb from './nb.json';

const SOURCE_DIRECTORY = path.dirname(__dirname);
const PLURAL_SUFFIX_PATTERN = /_(zero|one|other)$/;

/** Matches a string or template literal that starts with a top-level translation key. */
const KEY_LITERAL_PATTERN = new RegExp(
  `['\`]((?:${Object.keys(en).join('|')})\\.[^'\`]+)['\`]`,
  'g',
);

function flattenTranslations(translations, prefix = '') {
  return Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenTranslations(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(translations) {
  return Object.fromEntries(
    flattenTranslations(translations).map(([key, text]) => [key, new Set(text.match(/{{\w+}}/g))]),
  );
}

/** Returns a pattern for each key literal in src/. An embedded expression matches any name. */
function listUsedKeyPatterns() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((fileName) => /(?<!\.test)\.js$/.test(fileName))
    .flatMap((fileName) => [
      ...readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8').matchAll(KEY_LITERAL_PATTERN),
    ])
    .map(([, literal]) => new RegExp(`^${literal.replace(/\$\{.*?\}/g, '\\w+')}$`));
}

const definedKeys = flattenTranslations(en).map(([key]) => key.replace(PLURAL_SUFFIX_PATTERN, ''));

it('has the same keys and placeholders in both languages', () => {
  expect(getPlaceholdersByKey(nb)).toEqual(getPlaceholdersByKey(en));
});

it('defines every key that the source uses', () => {
  const unmatchedPatterns = listUsedKeyPatterns().filter(
    (pattern) => !definedKeys.some((key) => pattern.test(key)),
  );

  expect(unmatchedPatterns).toEqual([]);
});

it('defines no key that the source does not use', () => {
  const patterns = listUsedKeyPatterns();

  expect(definedKeys.filter((key) => !patterns.some((pattern) => pattern.test(key)))).toEqual([]);
});

import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const ALARM_PATTERNS = {
  en: [
    /\b(alarm|warning|red flag|danger|critical|life-threatening)/i,
    /\b(death|deadly|fatal|die|dies|dying)\b/i,
    /\b(abnormal|disorder|developmental delay|falling behind)/i,
  ],
  nb: [
    /\b(alarm|advarsel|rød[te] flagg|farlig|fare\b|faresignal|faretegn|kritisk|livsfar|livstruende)/i,
    /død/i,
    /\b(unormal|utviklingsforstyrrelse|forsinket utvikling|ligger etter)/i,
  ],
};

// Norwegian forms compounds ("utviklingssprang"), so its pattern has no word boundary.
const LEAP_PATTERNS = {
  en: [/\b(leap|wonder week|regression)/i],
  nb: [/sprang|regresjon/i],
};

const fileNames = readdirSync(__dirname, { recursive: true }).filter((fileName) =>
  fileName.endsWith('.json'),
);

/** Returns every object nested in `value` that has an `en` or an `nb` key. */
function collectLocalizedTexts(value) {
  if (value === null || typeof value !== 'object') {
    return [];
  }
  if ('en' in value || 'nb' in value) {
    return [value];
  }
  return Object.values(value).flatMap(collectLocalizedTexts);
}

function filterByPatterns(texts, patterns) {
  return texts.filter((text) => patterns.some((pattern) => pattern.test(text)));
}

describe('collectLocalizedTexts', () => {
  it('finds a nested text that lacks one language', () => {
    const content = [{ id: 1, phoneNumber: null, skills: [{ text: { nb: 'Ler høyt' } }] }];

    expect(collectLocalizedTexts(content)).toEqual([{ nb: 'Ler høyt' }]);
  });
});

describe.each(fileNames)('%s', (fileName) => {
  const content = JSON.parse(readFileSync(join(__dirname, fileName), 'utf8'));
  const localizedTexts = collectLocalizedTexts(content);

  describe.each(['en', 'nb'])('in %s', (language) => {
    const texts = localizedTexts.map((localizedText) => localizedText[language]);

    it('has no missing or blank text', () => {
      expect(localizedTexts.filter((localizedText) => !localizedText[language]?.trim())).toEqual(
        [],
      );
    });

    it('uses no alarm words', () => {
      expect(filterByPatterns(texts, ALARM_PATTERNS[language])).toEqual([]);
    });

    it('mentions no leaps or regressions', () => {
      expect(filterByPatterns(texts, LEAP_PATTERNS[language])).toEqual([]);
    });
  });
});

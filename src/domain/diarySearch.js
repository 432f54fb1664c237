import { foldText } from '../utils/text';

/** Each term is one SQL condition, and SQLite limits the depth of an expression. */
const MAX_TERM_COUNT = 20;
const EXCERPT_WORD_COUNT = 40;
const WORDS_BEFORE_MATCH = 4;

/** Returns the folded words of `searchText`; none if it is blank. */
export function splitSearchTerms(searchText) {
  return foldText(searchText).split(' ').filter(Boolean).slice(0, MAX_TERM_COUNT);
}

/** Returns part of `body` on one line: its start, or from just before a word of `searchText`. */
export function getExcerpt(body, searchText = '') {
  const words = body.trim().split(/\s+/);
  const terms = splitSearchTerms(searchText);
  const matchIndex = words.findIndex((word) => terms.some((term) => foldText(word).includes(term)));
  const startIndex = Math.max(0, matchIndex - WORDS_BEFORE_MATCH);
  const endIndex = startIndex + EXCERPT_WORD_COUNT;

  const prefix = startIndex > 0 ? '… ' : '';
  const suffix = endIndex < words.length ? ' …' : '';
  return prefix + words.slice(startIndex, endIndex).join(' ') + suffix;
}

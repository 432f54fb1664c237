import { foldText } from './text';

/** Arabic, Persian and full-width keypads. In each block, the code point modulo 16 is the digit. */
const NON_ASCII_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;
/** The comma, and the decimal marks of those keypads. */
const DECIMAL_MARK_PATTERN = /[,\u066b\uff0c\uff0e]/g;
const DECIMAL_PATTERN = /^(\d*|\d{1,3}( \d{3})+)(\.\d*)?$/;

/**
 * Parses an unsigned number with a decimal comma or point, and optional spaces before groups of
 * three digits. Returns null if `text` is blank and NaN if it is invalid.
 */
export function parseDecimal(text) {
  const normalizedText = foldText(text)
    .replace(NON_ASCII_DIGIT_PATTERN, (digit) => digit.codePointAt(0) % 16)
    .replace(DECIMAL_MARK_PATTERN, '.');
  if (normalizedText === '') {
    return null;
  }
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText.replaceAll(' ', '')) : NaN;
}

/** Like `parseDecimal`, but any decimal mark gives NaN, so "1,000" is never read as 1. */
export function parseWholeNumber(text) {
  return text.replace(DECIMAL_MARK_PATTERN, '.').includes('.') ? NaN : parseDecimal(text);
}

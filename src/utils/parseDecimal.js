/** Zero-width characters and direction marks, which pasted text can contain. */
const INVISIBLE_PATTERN = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
/** Arabic, Persian and full-width keypads. In each block, the code point modulo 16 is the digit. */
const NON_ASCII_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;
/** The comma, and the decimal marks of those keypads. */
const DECIMAL_MARK_PATTERN = /[,\u066b\uff0c\uff0e]/g;
/** `\s` includes the no-break and thin spaces that separate thousands in formatted text. */
const DECIMAL_PATTERN = /^(\d*|\d{1,3}(\s\d{3})+)(\.\d*)?$/;

/**
 * Parses an unsigned number with a decimal comma or point, and optional spaces before groups of
 * three digits. Returns null if `text` is blank and NaN if it is invalid.
 */
export function parseDecimal(text) {
  const normalizedText = text
    .replace(INVISIBLE_PATTERN, '')
    .replace(NON_ASCII_DIGIT_PATTERN, (digit) => digit.codePointAt(0) % 16)
    .replace(DECIMAL_MARK_PATTERN, '.')
    .trim();
  if (normalizedText === '') {
    return null;
  }
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText.replace(/\s/g, '')) : NaN;
}

/** Zero-width characters and direction marks, which pasted text can contain. */
const INVISIBLE_PATTERN = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
/** `\s` includes the no-break and thin spaces that separate thousands in formatted text. */
const DECIMAL_PATTERN = /^(\d*|\d{1,3}(\s\d{3})+)([.,]\d*)?$/;

/**
 * Parses an unsigned number with a decimal comma or point, and optional spaces before groups of
 * three digits. Returns null if `text` is blank and NaN if it is invalid.
 */
export function parseDecimal(text) {
  const visibleText = text.replace(INVISIBLE_PATTERN, '').trim();
  if (visibleText === '') {
    return null;
  }
  if (!DECIMAL_PATTERN.test(visibleText)) {
    return NaN;
  }
  return Number(visibleText.replace(/\s/g, '').replace(',', '.'));
}

/** Soft hyphens, zero-width spaces, direction marks and attachment placeholders in pasted text. */
const INVISIBLE_PATTERN = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff\ufffc]/g;
/** Joiners and the emoji variation selector. They shape adjacent characters, so they are stored. */
const SHAPING_PATTERN = /\u200c|\u200d|\ufe0f/g;
/** The key that types one of these depends on the keyboard and its smart punctuation. */
const APOSTROPHE_PATTERN = /[‘’ʼ´`]/g;
const QUOTATION_MARK_PATTERN = /[“”„«»]/g;
const DASH_PATTERN = /[\u2010-\u2015]/g;

/** Counts code points, so an emoji outside the Basic Multilingual Plane counts as one. */
export function countCodePoints(text) {
  return [...text].length;
}

/** Returns `text` trimmed and in NFC, with single spaces and without invisible characters. */
export function toSingleLine(text) {
  return text.replace(INVISIBLE_PATTERN, '').normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Returns the form in which typed text is compared and searched. */
export function foldText(text) {
  return toSingleLine(text.replace(SHAPING_PATTERN, ''))
    .toLowerCase()
    .replace(APOSTROPHE_PATTERN, "'")
    .replace(QUOTATION_MARK_PATTERN, '"')
    .replace(DASH_PATTERN, '-');
}

/** Returns the trimmed `text`, or null if it is blank. */
export function trimToNull(text) {
  return text.trim() || null;
}

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinWithDot(parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the non-empty `parts` with a comma, at which a screen reader pauses. */
export function joinWithComma(parts) {
  return parts.filter(Boolean).join(', ');
}

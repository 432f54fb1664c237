/** Counts code points, so an emoji outside the Basic Multilingual Plane counts as one. */
export function countCodePoints(text) {
  return [...text].length;
}

/** Returns the form in which typed text is compared and searched: trimmed, NFC, lower case. */
export function foldText(text) {
  return text.trim().normalize('NFC').toLowerCase().replace(/\s+/g, ' ');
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

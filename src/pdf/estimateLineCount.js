import { sumNumbers } from '../utils/sumNumbers';
import { countCodePoints } from '../utils/text';

const CHARACTERS_PER_LINE = 80;

/** Estimates the lines that `text` fills on an A4 page. The documents run no script to measure it. */
export function estimateLineCount(text) {
  const lineLengths = text.split('\n').map(countCodePoints);
  return sumNumbers(lineLengths.map((length) => Math.ceil(length / CHARACTERS_PER_LINE)));
}

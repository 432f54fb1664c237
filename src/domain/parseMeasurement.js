import { parseDecimal } from '../utils/parseDecimal';
import { MEASURE_DEFINITIONS } from './growthMeasures';

const KG_PER_GRAM = 0.001;
const CM_PER_METRE = 100;
const CM_PER_MM = 0.1;

/** `factor` converts to the stored unit. Without a typed unit, each `isImplicit` one is tried. */
const WEIGHT_UNITS = [
  { names: ['kg', 'kilo', 'kilos', 'kilogram', 'kilograms'], factor: 1, isImplicit: true },
  { names: ['g', 'gr', 'gram', 'grams'], factor: KG_PER_GRAM, isImplicit: true },
];
const LENGTH_UNITS = [
  { names: ['cm', 'centimeter', 'centimetres'], factor: 1, isImplicit: true },
  { names: ['m', 'meter', 'metre', 'metres'], factor: CM_PER_METRE, isImplicit: true },
  { names: ['mm'], factor: CM_PER_MM, isImplicit: false },
];
const UNITS_BY_MEASURE = { weight: WEIGHT_UNITS, length: LENGTH_UNITS, head: LENGTH_UNITS };

/** The last word, with the full stop of an abbreviation. Spaces or invisible marks may follow. */
const UNIT_PATTERN = /([a-z]+)\.?(?=[^\w.,]*$)/;
/** In "3.485 g" and "3,485 g" the mark separates thousands. */
const GROUPED_GRAMS_PATTERN = /^(\s*\d{1,2})[.,](\d{3}\s*g)/;

function listCandidateUnits(measure, unitName) {
  return UNITS_BY_MEASURE[measure].filter(({ names, isImplicit }) =>
    unitName ? names.includes(unitName) : isImplicit,
  );
}

/**
 * Parses the text of a measurement field into `{ value, isConverted }` or `{ value, errorCode }`.
 * `value` is in kg or cm, or null if `text` is blank or invalid. `isConverted` is true if it differs
 * from the typed number. A number is valid in at most one unit, so the unit may be omitted.
 */
export function parseMeasurement(measure, text) {
  if (parseDecimal(text) === null) {
    return { value: null, isConverted: false };
  }
  const normalizedText = text.toLowerCase().replace(GROUPED_GRAMS_PATTERN, '$1$2');
  const typedNumber = parseDecimal(normalizedText.replace(UNIT_PATTERN, ''));
  const units = listCandidateUnits(measure, normalizedText.match(UNIT_PATTERN)?.[1]);
  if (!Number.isFinite(typedNumber) || units.length === 0) {
    return { value: null, errorCode: 'invalidFormat' };
  }

  const { minValue, maxValue, maxDecimalCount } = MEASURE_DEFINITIONS[measure];
  const value = units
    .map(({ factor }) => Number((typedNumber * factor).toFixed(maxDecimalCount)))
    .find((candidate) => candidate >= minValue && candidate <= maxValue);
  if (value === undefined) {
    return { value: null, errorCode: 'outOfRange' };
  }
  return { value, isConverted: value !== typedNumber };
}

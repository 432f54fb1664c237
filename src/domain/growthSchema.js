import { object, string } from 'yup';

import { parseDecimal } from '../utils/parseDecimal';
import { createRecordDateSchema } from './fieldSchemas';
import { MEASURES } from './growthMeasures';
import { parseMeasurement } from './parseMeasurement';

function createMeasurementSchema(measure) {
  return string().test('measurement', (text, { createError }) => {
    const { errorCode } = parseMeasurement(measure, text);
    return !errorCode || createError({ message: `growth.errors.${errorCode}.${measure}` });
  });
}

function hasAnyMeasurement(_, { parent }) {
  return MEASURES.some((measure) => parseDecimal(parent[measure]) !== null);
}

/** The form's values are `date` and the typed text of `weight`, `length` and `head`. */
export function createGrowthSchema({ birthDate, today, storedDate }) {
  return object({
    date: createRecordDateSchema({ birthDate, today, storedDate }),
    weight: createMeasurementSchema('weight').test(
      'anyMeasurement',
      'growth.errors.measurementRequired',
      hasAnyMeasurement,
    ),
    length: createMeasurementSchema('length'),
    head: createMeasurementSchema('head'),
  });
}

/** Converts valid form values to the properties of a growth entry. */
export function parseGrowthValues({ date, weight, length, head }) {
  return {
    date,
    weightKg: parseMeasurement('weight', weight).value,
    lengthCm: parseMeasurement('length', length).value,
    headCm: parseMeasurement('head', head).value,
  };
}

import { object, string } from 'yup';

import { parseDecimal } from '../utils/parseDecimal';
import { createRecordDateSchema } from './fieldSchemas';
import { parseMeasurement } from './parseMeasurement';

function createMeasurementSchema(measure) {
  return string().test('measurement', (text, { createError }) => {
    const { errorCode } = parseMeasurement(measure, text);
    return !errorCode || createError({ message: `growth.errors.${errorCode}.${measure}` });
  });
}

function hasAnyMeasurement(_, { parent }) {
  return [parent.weightText, parent.lengthText, parent.headText].some(
    (text) => parseDecimal(text) !== null,
  );
}

export function createGrowthSchema({ birthDate, today, storedDate }) {
  return object({
    date: createRecordDateSchema({ birthDate, today, storedDate }),
    weightText: createMeasurementSchema('weight').test(
      'anyMeasurement',
      'growth.errors.measurementRequired',
      hasAnyMeasurement,
    ),
    lengthText: createMeasurementSchema('length'),
    headText: createMeasurementSchema('head'),
  });
}

/** Converts valid form values to the properties of a growth entry. */
export function parseGrowthValues({ date, weightText, lengthText, headText }) {
  return {
    date,
    weightKg: parseMeasurement('weight', weightText).value,
    lengthCm: parseMeasurement('length', lengthText).value,
    headCm: parseMeasurement('head', headText).value,
  };
}

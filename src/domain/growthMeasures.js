export const MEASURES = ['weight', 'length', 'head'];

/** `fieldName` is the property of a growth entry. Limits are in `unit` and inclusive. */
export const MEASURE_DEFINITIONS = {
  weight: { fieldName: 'weightKg', unit: 'kg', minValue: 0.3, maxValue: 40, maxDecimalCount: 3 },
  length: { fieldName: 'lengthCm', unit: 'cm', minValue: 30, maxValue: 130, maxDecimalCount: 2 },
  head: { fieldName: 'headCm', unit: 'cm', minValue: 25, maxValue: 60, maxDecimalCount: 2 },
};

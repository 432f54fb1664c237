import { i18n } from './i18n';

/** "3.485" in English and "3,485" in Bokmål. Thousands are not grouped, so the mark is unambiguous. */
export function formatNumber(value, { minDecimalCount = 0, maxDecimalCount = 3 } = {}) {
  return value.toLocaleString(i18n.language, {
    minimumFractionDigits: minDecimalCount,
    maximumFractionDigits: maxDecimalCount,
    useGrouping: false,
  });
}

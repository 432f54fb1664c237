import { getAgeParts } from '../domain/age';
import { countDaysBetween } from '../utils/calendarDate';
import { i18n } from './i18n';

function formatUnit(unit, count) {
  return i18n.t(`age.${unit}`, { count });
}

/** "10 weeks, 0 days" before the first birthday and "1 year, 2 months" from then on. */
export function formatAge(birthDate, date) {
  const { years, months, weeks, days } = getAgeParts(birthDate, date);
  if (years) {
    return `${formatUnit('years', years)}, ${formatUnit('months', months)}`;
  }
  return `${formatUnit('weeks', weeks)}, ${formatUnit('days', days)}`;
}

/** "Newborn", "3 days old", "9 weeks old", "2 years old" or "1 year, 2 months old" */
export function formatAgeCaption(birthDate, date) {
  const { years, months, weeks, days } = getAgeParts(birthDate, date);
  if (years) {
    const age = months ? formatAge(birthDate, date) : formatUnit('years', years);
    return i18n.t('age.caption', { age });
  }
  if (weeks || days) {
    const age = weeks ? formatUnit('weeks', weeks) : formatUnit('days', days);
    return i18n.t('age.caption', { age });
  }
  return i18n.t('age.newborn');
}

/** "Corrected age: 7 weeks, 1 day", or the days left until `expectedBirthDate`. */
export function formatCorrectedAge(expectedBirthDate, date) {
  if (date < expectedBirthDate) {
    return i18n.t('age.untilDueDate', { count: countDaysBetween(date, expectedBirthDate) });
  }
  return i18n.t('age.corrected', { age: formatAge(expectedBirthDate, date) });
}

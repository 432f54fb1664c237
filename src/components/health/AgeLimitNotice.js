import { useTranslation } from 'react-i18next';

import { WARNING_ACCENT } from '../../constants/theme';
import { isAfterLastDate } from '../../domain/vaccination';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../i18n/formatDate';
import { Notice } from '../Notice';

/** For a `dose` whose last date has passed, or lies before its appointment. */
export function AgeLimitNotice({ dose }) {
  const { t } = useTranslation();
  const today = useToday();
  const date = formatDate(dose.lastDate, today);
  const message = isAfterLastDate(dose, today)
    ? t('health.ageLimit.expired', { date })
    : t('health.ageLimit.bookedTooLate', { date });

  return <Notice accent={WARNING_ACCENT} message={message} />;
}

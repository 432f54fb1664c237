import { useTranslation } from 'react-i18next';

import { MS_PER_MINUTE } from '../../constants/time';
import { useNow } from '../../hooks/useNow';
import { formatLastFeed } from '../../i18n/formatLog';
import { AppText } from '../AppText';

/** Renders nothing if `lastLog` is absent or 24 hours old. */
export function LastFeedText({ lastLog }) {
  const { t } = useTranslation();
  const description = formatLastFeed(lastLog, useNow(MS_PER_MINUTE));

  if (!description) {
    return null;
  }
  return (
    <AppText variant="label" color="textMuted">
      {t('food.lastFeed', { description })}
    </AppText>
  );
}

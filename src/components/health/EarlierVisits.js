import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { isOpen } from '../../domain/visits';
import { useCheckupActions } from '../../hooks/useCheckupActions';
import { formatVisitNames } from '../../i18n/formatVisit';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconBadge } from '../IconBadge';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { VisitRow } from './VisitRow';

export function EarlierVisits({ child, visits }) {
  const { t } = useTranslation();
  const { markEarlierVisitsDone } = useCheckupActions(child);
  const [isExpanded, setIsExpanded] = useState(false);
  const hasOpenVisits = visits.some(isOpen);
  const badge = hasOpenVisits
    ? { icon: 'history', accent: 'sleep' }
    : { icon: 'check', accent: 'growth' };

  return (
    <ListCard>
      <ListRow
        aria-expanded={isExpanded}
        leading={<IconBadge {...badge} />}
        title={t('health.earlier.title')}
        subtitle={formatVisitNames(visits)}
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        visits.map((visit) => (
          <VisitRow
            key={visit.id}
            child={child}
            visit={visit}
            accent="sleep"
            detail={isOpen(visit) && t('health.earlier.notMarked')}
          />
        ))}
      {hasOpenVisits && (
        <View style={styles.bulkAction}>
          <AppText variant="label" color="textMuted">
            {t('health.earlier.markHint')}
          </AppText>
          <Button
            variant="tonal"
            accent="growth"
            icon="check-all"
            label={t('health.earlier.markDone')}
            onPress={() => markEarlierVisitsDone(visits)}
          />
        </View>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  bulkAction: { gap: SPACING.md, paddingVertical: SPACING.md },
});

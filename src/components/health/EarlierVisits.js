import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { isOpen } from '../../domain/visits';
import { listOutstandingDoses } from '../../domain/visitSections';
import { useCheckupActions } from '../../hooks/useCheckupActions';
import { formatVisitNames } from '../../i18n/formatVisit';
import { localizeText } from '../../i18n/i18n';
import { joinWithDot } from '../../utils/text';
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

  function formatOpenItems(visit) {
    const doseLabels = listOutstandingDoses(visit).map((dose) => localizeText(dose.label));
    return visit.items.some(isOpen) && joinWithDot([...doseLabels, t('health.earlier.notMarked')]);
  }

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
            detail={formatOpenItems(visit)}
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

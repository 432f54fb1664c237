import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { localizeText } from '../../i18n/i18n';
import { AppText } from '../AppText';
import { BulletList } from '../BulletList';
import { SectionCard } from '../SectionCard';
import { Tag } from '../Tag';

/** What happens at the check-up: who attends, what is measured and what is talked about. */
export function VisitTopics({ visit }) {
  const { t } = useTranslation();
  const { hasDoctor, format, measures, topics } = visit.content;

  return (
    <SectionCard title={t('health.sections.topics')} icon="clipboard-text-outline" accent="primary">
      <View style={styles.tags}>
        <Tag label={hasDoctor ? t('health.withDoctor') : t('health.withNurse')} />
        {format && <Tag label={t(`health.formats.${format}`)} />}
      </View>
      <BulletList accent="primary" items={topics.map(localizeText)} />
      <View style={styles.tags}>
        <AppText variant="label" color="textMuted">
          {t('health.measured')}
        </AppText>
        {measures.map((measure) => (
          <Tag key={measure} accent="growth" label={t(`health.measures.${measure}`)} />
        ))}
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});

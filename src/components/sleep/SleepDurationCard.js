import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LOG_ICONS } from '../../constants/logIcons';
import { SPACING } from '../../constants/theme';
import { countMinutesBetween } from '../../domain/logTime';
import { formatDuration } from '../../i18n/formatDuration';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconBadge } from '../IconBadge';
import { StopwatchText } from '../log/StopwatchText';

/** The duration that the form's `values` give, so that a wrong date is noticed before saving. */
export function SleepDurationCard({ values: { start, end, isRunning }, children }) {
  const { t } = useTranslation();

  return (
    <Card>
      <View style={styles.row}>
        <IconBadge icon={LOG_ICONS.sleep} accent="sleep" size={52} />
        <View accessible style={styles.text}>
          <AppText variant="label" color="textMuted">
            {t('sleep.duration')}
          </AppText>
          {isRunning ? (
            <StopwatchText start={start} variant="display" color="sleep" />
          ) : (
            <AppText variant="display">
              {end > start ? formatDuration(countMinutesBetween(start, end)) : '–'}
            </AppText>
          )}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});

import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { formatDuration } from '../../i18n/formatDuration';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconBadge } from '../IconBadge';
import { StopwatchText } from './StopwatchText';

/**
 * The duration that a form's values give, so that a wrong date is noticed before saving: a
 * stopwatch from `timerStart`, or else `minutes`, or a dash if those are not positive.
 */
export function DurationCard({ icon, accent, label, timerStart, minutes, children }) {
  return (
    <Card>
      <View style={styles.row}>
        <IconBadge icon={icon} accent={accent} size={52} />
        <View accessible style={styles.text}>
          <AppText variant="label" color="textMuted">
            {label}
          </AppText>
          {timerStart ? (
            <StopwatchText start={timerStart} variant="display" color={accent} />
          ) : (
            <AppText variant="display">{minutes > 0 ? formatDuration(minutes) : '–'}</AppText>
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

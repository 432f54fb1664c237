import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { useSurfaceStyle } from '../../hooks/useSurfaceStyle';
import { useToday } from '../../hooks/useToday';
import { formatItemStatus } from '../../i18n/formatVisit';
import { localizeText } from '../../i18n/i18n';
import { AppText } from '../AppText';
import { DateTile } from './DateTile';

export function VisitIntro({ visit }) {
  const today = useToday();
  const surfaceStyle = useSurfaceStyle();

  return (
    <View style={styles.row}>
      <View style={[styles.tileFrame, surfaceStyle]}>
        <DateTile date={visit.date} accent={visit.state === 'done' ? 'growth' : 'primary'} />
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant="headline">
          {localizeText(visit.label)}
        </AppText>
        <AppText variant="label" color="textMuted">
          {formatItemStatus(visit, today)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  tileFrame: { padding: SPACING.xs, borderRadius: RADIUS.button },
  text: { flex: 1 },
});

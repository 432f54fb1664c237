import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { formatDateAs } from '../../i18n/formatDate';
import { AppText } from '../AppText';

/** The day and month of `date`, as decoration. The text beside it gives the date to screen readers. */
export function DateTile({ date, accent }) {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors[`${accent}Tint`] }]}>
      <AppText variant="heading" color={accent} isFixedSize>
        {formatDateAs(date, 'dayOfMonth')}
      </AppText>
      <AppText variant="caption" color={accent} isFixedSize>
        {formatDateAs(date, 'shortMonth')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 46,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
});

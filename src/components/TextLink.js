import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A left-aligned text action. `hasChevron` marks one that opens another screen. */
export function TextLink({ label, hasChevron = false, onPress, style }) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.link, style]}>
      <AppText variant="labelStrong" color="primary" style={styles.label}>
        {label}
      </AppText>
      {hasChevron && <Icon name="chevron-right" color="primary" size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingVertical: SPACING.md,
  },
  label: { flexShrink: 1 },
});

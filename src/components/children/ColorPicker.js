import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, SWATCHES } from '../../constants/theme';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

/** Selects a swatch by name. Tapping the selected one clears the selection. */
export function ColorPicker({ label, value, onChange }) {
  const { t } = useTranslation();

  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {Object.entries(SWATCHES).map(([name, backgroundColor]) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={t(`child.colors.${name}`)}
          aria-checked={name === value}
          onPress={() => onChange(name === value ? null : name)}
          style={[styles.swatch, { backgroundColor }]}
        >
          {name === value && <Icon name="check" color="onSwatch" />}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  swatch: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});

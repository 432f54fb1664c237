import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useFieldStyle } from '../../hooks/useFieldStyle';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

/** Looks like a field and opens a picker. `placeholder` shows while `text` is empty. */
export function PickerButton({ label, icon, text, placeholder, hasError, onPress }) {
  const fieldStyle = useFieldStyle({ hasError });

  return (
    <Touchable
      aria-label={`${label}: ${text || placeholder}`}
      onPress={onPress}
      style={[fieldStyle, styles.button]}
    >
      <Icon name={icon} color="primary" size={20} />
      <AppText variant="input" color={text ? 'text' : 'textMuted'} style={styles.text}>
        {text || placeholder}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minWidth: '47%',
    maxWidth: '100%',
  },
  text: { flexShrink: 1 },
});

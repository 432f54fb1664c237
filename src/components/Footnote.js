import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/theme';
import { AppText } from './AppText';

/** Secondary text on the gradient, below a card. */
export function Footnote({ text }) {
  return (
    <AppText variant="label" color="textMuted" style={styles.text}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: SPACING.xs },
});

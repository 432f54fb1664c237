import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { useSurfaceStyle } from '../hooks/useSurfaceStyle';
import { Touchable } from './Touchable';

/** With `onPress` the whole card is a button. `borderAccent` outlines it in that theme colour. */
export function Card({ borderAccent, style, ...containerProps }) {
  const { colors } = useTheme();
  const surfaceStyle = useSurfaceStyle();
  const borderStyle = borderAccent && { borderWidth: 2, borderColor: colors[borderAccent] };
  const Container = containerProps.onPress ? Touchable : View;

  return <Container style={[styles.card, surfaceStyle, borderStyle, style]} {...containerProps} />;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card },
});

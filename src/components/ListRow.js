import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { joinWithComma } from '../utils/text';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/**
 * Everything but `control` is part of the pressable area. `control` is a separate control
 * after it, because a screen reader cannot reach one button inside another.
 */
export function ListRow({
  leading,
  title,
  titleVariant = 'bodyStrong',
  titleColor,
  subtitle,
  value,
  trailing,
  trailingIcon,
  trailingIconColor = 'textMuted',
  control,
  children,
  ...containerProps
}) {
  const Container = containerProps.onPress ? Touchable : View;
  const label = containerProps.onPress && joinWithComma([title, subtitle, value]);

  return (
    <View style={styles.row}>
      <Container aria-label={label} style={styles.content} {...containerProps}>
        {leading}
        <View style={styles.textColumns}>
          <View style={styles.mainColumn}>
            <AppText variant={titleVariant} color={titleColor}>
              {title}
            </AppText>
            {Boolean(subtitle) && (
              <AppText variant="label" color="textMuted">
                {subtitle}
              </AppText>
            )}
            {children}
          </View>
          {Boolean(value) && <AppText color="textMuted">{value}</AppText>}
        </View>
        {trailing}
        {trailingIcon && <Icon name={trailingIcon} color={trailingIconColor} />}
      </Container>
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingVertical: 10,
  },
  textColumns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  mainColumn: { flexShrink: 1 },
});

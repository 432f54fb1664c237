import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { useActiveChild } from '../../hooks/useChildren';
import { useSurfaceStyle } from '../../hooks/useSurfaceStyle';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { ChildAvatar } from './ChildAvatar';
import { ChildSwitcherSheet } from './ChildSwitcherSheet';

/** `isCompact` leaves out the name, for a header without room for it. */
export function ChildSwitcher({ isCompact }) {
  const { t } = useTranslation();
  const child = useActiveChild();
  const surfaceStyle = useSurfaceStyle();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={t('child.switch', { name: child.name })}
        onPress={() => setIsOpen(true)}
        style={[styles.pill, surfaceStyle]}
      >
        <ChildAvatar child={child} size={34} />
        {!isCompact && (
          <AppText variant="bodyStrong" isFixedSize numberOfLines={1} style={styles.name}>
            {child.name}
          </AppText>
        )}
        <Icon name="chevron-down" color="textMuted" size={20} />
      </Touchable>
      {isOpen && <ChildSwitcherSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: 190,
    paddingLeft: 5,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  name: { flexShrink: 1, marginLeft: SPACING.xs },
});

import { StyleSheet } from 'react-native';

import { listTwins } from '../domain/twins';
import { useActiveChild, useChildren } from '../hooks/useChildren';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { AppText } from './AppText';
import { ChildSwitcher } from './children/ChildSwitcher';
import { TwinButton } from './children/TwinButton';
import { HeaderBar } from './HeaderBar';

const MAX_SHORT_TITLE_LENGTH = 10;

/** The header of a tab. `actions` are up to two raised IconButtons before the child switcher. */
export function TabHeader({ title, actions }) {
  const isNarrow = useIsNarrowScreen();
  const twins = listTwins(useActiveChild(), useChildren());

  // Actions or a long title take one slot, and each twin another. The switcher reaches the rest.
  const slotCount = isNarrow ? 1 : 2;
  const usedSlotCount = actions || title.length > MAX_SHORT_TITLE_LENGTH ? 1 : 0;
  const visibleTwins = twins.slice(0, slotCount - usedSlotCount);
  const isCompact = (isNarrow && Boolean(actions)) || usedSlotCount + visibleTwins.length > 1;

  return (
    <HeaderBar>
      <AppText role="heading" variant="title" isFixedSize style={styles.title}>
        {title}
      </AppText>
      {actions}
      {visibleTwins.map((twin) => (
        <TwinButton key={twin.id} twin={twin} />
      ))}
      <ChildSwitcher isCompact={isCompact} />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1, flexShrink: 0 },
});

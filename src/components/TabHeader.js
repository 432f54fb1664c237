import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from './AppText';
import { ChildSwitcher } from './children/ChildSwitcher';
import { HeaderBar } from './HeaderBar';

const NARROW_SCREEN_WIDTH = 380;

/** The header of a tab. `actions` are raised IconButtons before the child switcher. */
export function TabHeader({ title, actions }) {
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;

  return (
    <HeaderBar>
      <AppText role="heading" variant="title" isFixedSize style={styles.title}>
        {title}
      </AppText>
      {actions}
      <ChildSwitcher isCompact={isNarrow && Boolean(actions)} />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1, flexShrink: 0 },
});

import { Platform, View } from 'react-native';

/** iOS ignores the roles tab and tablist. VoiceOver announces tabs inside a view with this trait. */
const ROLE_PROPS = Platform.select({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' },
});

/** The parent of controls with the role tab. */
export function TabList(viewProps) {
  return <View collapsable={false} {...ROLE_PROPS} {...viewProps} />;
}

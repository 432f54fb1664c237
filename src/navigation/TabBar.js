import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { TabList } from '../components/TabList';
import { Touchable } from '../components/Touchable';
import { ROUTES } from '../constants/routes';
import { RADIUS, SPACING } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';

const TABS = {
  [ROUTES.timeline]: { icon: 'flag-variant-outline', labelKey: 'tabs.timeline' },
  [ROUTES.log]: { icon: 'clipboard-text-outline', labelKey: 'tabs.log' },
  [ROUTES.diary]: { icon: 'book-heart-outline', labelKey: 'tabs.diary' },
  [ROUTES.health]: { icon: 'stethoscope', labelKey: 'tabs.health' },
  [ROUTES.settings]: { icon: 'cog-outline', labelKey: 'tabs.settings' },
};

function TabButton({ icon, labelKey, isSelected, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const color = isSelected ? 'diary' : 'textMuted';
  const backgroundColor = isSelected ? colors.diaryTint : colors.surface;

  return (
    <Touchable
      role="tab"
      aria-label={t(labelKey)}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.indicator, { backgroundColor }]}>
        <Icon name={icon} color={color} size={24} />
      </View>
      <AppText variant={isSelected ? 'captionStrong' : 'caption'} color={color} isFixedSize>
        {t(labelKey)}
      </AppText>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }) {
  const { colors } = useTheme();

  return (
    <TabList
      style={[styles.bar, { backgroundColor: colors.surface, paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          {...TABS[route.name]}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(route.name, route.params)}
        />
      ))}
    </TabList>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: SPACING.xs },
  tab: { flexGrow: 1, alignItems: 'center', paddingVertical: SPACING.sm },
  indicator: {
    alignItems: 'center',
    width: 54,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
  },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LOG_ICONS } from '../../constants/logIcons';
import { RADIUS } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useUpdateSettings } from '../../hooks/useSettings';
import { useSurfaceStyle } from '../../hooks/useSurfaceStyle';
import { useGetFeedStatusQuery } from '../../store/feedEndpoints';
import { useGetSleepStatusQuery } from '../../store/sleepEndpoints';
import { joinWithComma } from '../../utils/text';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { ChildAvatar } from './ChildAvatar';

function TimerBadge({ icon, accent, style }) {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: colors[accent], borderColor: colors.surface };

  return (
    <View style={[styles.badge, colorStyle, style]}>
      <Icon name={icon} color="onPrimary" size={13} />
    </View>
  );
}

/** Switches to `twin` in one tap. A badge shows each of the twin's running timers. */
export function TwinButton({ twin }) {
  const { t } = useTranslation();
  const surfaceStyle = useSurfaceStyle();
  const updateSettings = useUpdateSettings();
  const isAsleep = Boolean(useGetSleepStatusQuery(twin.id).currentData?.runningLog);
  const isFeeding = Boolean(useGetFeedStatusQuery(twin.id).currentData?.runningLog);
  const labelParts = [
    t('log.twin.switchTo', { name: twin.name }),
    isAsleep && t('log.twin.asleep'),
    isFeeding && t('log.twin.feeding'),
  ];

  return (
    <Touchable
      aria-label={joinWithComma(labelParts)}
      onPress={() => updateSettings({ activeChildId: twin.id })}
      style={[styles.button, surfaceStyle]}
    >
      <ChildAvatar child={twin} size={34} />
      {isAsleep && <TimerBadge icon={LOG_ICONS.sleep} accent="sleep" style={styles.topBadge} />}
      {isFeeding && <TimerBadge icon={LOG_ICONS.breast} accent="food" style={styles.bottomBadge} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  badge: { position: 'absolute', right: -5, padding: 2, borderWidth: 2, borderRadius: RADIUS.pill },
  topBadge: { top: -4 },
  bottomBadge: { bottom: -4 },
});

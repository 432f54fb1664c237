import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LOG_ICONS } from '../../constants/logIcons';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { getFeedType, suggestBreastKind } from '../../domain/feedLog';
import { formatAmount } from '../../i18n/formatLog';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

function QuickFeedButton({ kind, caption, isSuggested, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t(`food.shortKinds.${kind}`);
  const borderColor = isSuggested ? colors.food : colors.foodTint;

  return (
    <Touchable
      aria-label={`${label}, ${caption}`}
      onPress={onPress}
      style={[styles.button, { borderColor, backgroundColor: colors.foodTint }]}
    >
      <View style={kind === 'breast_r' && styles.mirrored}>
        <Icon name={LOG_ICONS[getFeedType(kind)]} color="food" size={28} />
      </View>
      <AppText variant="bodyStrong">{label}</AppText>
      <AppText variant={isSuggested ? 'captionStrong' : 'caption'} color="food" align="center">
        {caption}
      </AppText>
    </Touchable>
  );
}

/** Left, Right and Bottle. `actions` come from `useFeedActions`; `onChoose` runs before each. */
export function QuickFeedButtons({ status, actions, onChoose }) {
  const { t } = useTranslation();
  const suggestedKind = suggestBreastKind(status.lastBreastKind);
  const [lastAmountMl = null] = status.recentAmountsMl;
  const repeatCaption = lastAmountMl ? formatAmount(lastAmountMl) : t('log.now');

  function chooseBreast(kind) {
    onChoose?.();
    actions.startTimer(kind);
  }

  function chooseBottle() {
    onChoose?.();
    if (status.hasBottleLogs) {
      actions.logBottle(lastAmountMl);
    } else if (!actions.isRepeatedTap()) {
      actions.openForm({ kind: 'bottle' });
    }
  }

  return (
    <View style={styles.row}>
      {['breast_l', 'breast_r'].map((kind) => (
        <QuickFeedButton
          key={kind}
          kind={kind}
          caption={t(kind === suggestedKind ? 'food.suggested' : 'food.startTimer')}
          isSuggested={kind === suggestedKind}
          onPress={() => chooseBreast(kind)}
        />
      ))}
      <QuickFeedButton
        kind="bottle"
        caption={status.hasBottleLogs ? repeatCaption : t('food.chooseAmount')}
        onPress={chooseBottle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderRadius: RADIUS.button,
  },
  mirrored: { transform: [{ scaleX: -1 }] },
});

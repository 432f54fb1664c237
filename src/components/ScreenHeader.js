import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/theme';
import { useCloseScreen } from '../hooks/useCloseScreen';
import { AppText } from './AppText';
import { HeaderBar } from './HeaderBar';
import { IconButton } from './IconButton';

/** The header of a stack screen. `actions` are raised IconButtons on the right. */
export function ScreenHeader({ title, actions }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();

  return (
    <HeaderBar>
      <IconButton isRaised icon="arrow-left" label={t('common.back')} onPress={closeScreen} />
      <AppText role="heading" variant="headline" isFixedSize numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      {actions}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, marginLeft: SPACING.xs },
});

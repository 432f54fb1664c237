import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { HeaderBar } from './HeaderBar';
import { IconButton } from './IconButton';

/** The header of a stack screen. `actions` are raised IconButtons on the right. */
export function ScreenHeader({ title, actions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A closing screen stays mounted during its transition, where a second tap would close another.
  const closeScreen = () => navigation.isFocused() && navigation.goBack();

  return (
    <HeaderBar>
      <IconButton isRaised icon="arrow-left" label={t('common.back')} onPress={closeScreen} />
      <AppText role="heading" variant="headline" numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      {actions}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, marginLeft: SPACING.xs },
});

import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { useSurfaceStyle } from '../../hooks/useSurfaceStyle';
import { TextBox } from '../form/TextBox';
import { HeaderBar } from '../HeaderBar';
import { IconButton } from '../IconButton';

/** Replaces the tab's header during a search. Android's back button calls `onClose`. */
export function SearchHeader({ searchText, onChange, onClose }) {
  const { t } = useTranslation();
  const surfaceStyle = useSurfaceStyle();

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );

  return (
    <HeaderBar>
      <TextBox
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        label={t('diary.search')}
        placeholder={t('diary.search')}
        value={searchText}
        onChangeText={onChange}
        style={[styles.input, surfaceStyle]}
      />
      <IconButton isRaised icon="close" label={t('diary.closeSearch')} onPress={onClose} />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.overlay,
  },
});

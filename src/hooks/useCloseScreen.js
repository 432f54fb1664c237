import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/**
 * Returns `closeScreen()`, which does nothing unless the screen is focused. A closing screen
 * stays mounted during its transition, where a second tap would otherwise close another screen.
 */
export function useCloseScreen() {
  const navigation = useNavigation();

  return useCallback(() => {
    if (navigation.isFocused() && navigation.canGoBack()) {
      navigation.goBack();
    }
  }, [navigation]);
}

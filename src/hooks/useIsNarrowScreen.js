import { useWindowDimensions } from 'react-native';

const NARROW_SCREEN_WIDTH = 380;

export function useIsNarrowScreen() {
  return useWindowDimensions().width < NARROW_SCREEN_WIDTH;
}

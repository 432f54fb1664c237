import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { ThemeContext } from '../../context/ThemeContext';
import { ZoomArea } from './ZoomArea';

it.each([
  [2, [{ translateX: 100 }, { translateY: -50 }, { scale: 2 }]],
  [9, [{ translateX: 300 }, { translateY: -150 }, { scale: 4 }]],
])('keeps the focal point still in a pinch of scale %i on Android', (scale, expectedTransform) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  render(
    <ThemeContext value={{ isMotionReduced: false }}>
      <ZoomArea width={400} height={600} />
    </ThemeContext>,
  );
  const { onStart, onUpdate } = getByGestureTestId('photo-pinch').handlers;

  act(() => {
    onStart({ focalX: 100, focalY: 350 });
    onUpdate({ scale });
  });

  expect(screen.getByTestId('zoomed-content')).toHaveStyle({ transform: expectedTransform });
});

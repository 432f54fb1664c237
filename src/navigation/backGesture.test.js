import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';
import { PanGestureHandler, State } from 'react-native-gesture-handler';

import { buildChild } from '../../test/builders/buildChild';
import { renderApp } from '../../test/renderApp';
import { pressButton, typeText, waitForIdle } from '../../test/userActions';

function swipeBack() {
  const { enabled, onHandlerStateChange } = screen
    .UNSAFE_getAllByType(PanGestureHandler)
    .at(-1).props;
  if (enabled) {
    onHandlerStateChange({ nativeEvent: { state: State.END, translationX: 600, velocityX: 500 } });
  }
}

/** Swipes on iOS, and presses the back button on Android. */
async function performBackGesture() {
  act(() => (Platform.OS === 'ios' ? swipeBack() : DeviceEventEmitter.emit('hardwareBackPress')));
  await waitForIdle();
}

describe.each([false, true])('with reduced motion set to %s', (isMotionReduced) => {
  beforeEach(async () => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(isMotionReduced);
    await renderApp({ children: [buildChild()] });
    await pressButton(/^Switch child/);
    await pressButton('Add child');
  });

  it('the back gesture closes an unchanged form', async () => {
    await performBackGesture();

    expect(screen.getByRole('heading', { name: 'Timeline' })).toBeOnTheScreen();
  });

  it('the back gesture keeps the input of a changed form', async () => {
    await typeText('Name', 'Emil');

    await performBackGesture();
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Emil');
  });
});

import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard } from 'react-native';

import { renderApp } from '../../test/renderApp';
import { confirmPicker, pressButton } from '../../test/userActions';

function showKeyboard() {
  Keyboard.dismiss.mockClear();
  act(() => DeviceEventEmitter.emit('keyboardWillShow', {}));
}

beforeEach(async () => {
  await renderApp();
  jest.spyOn(Keyboard, 'dismiss').mockClear();
  await pressButton(/^Date of birth:/);
});

it('closes the keyboard when a picker opens', () => {
  expect(Keyboard.dismiss).toHaveBeenCalledTimes(1);
});

it('closes a keyboard that would open over the picker', () => {
  showKeyboard();

  expect(Keyboard.dismiss).toHaveBeenCalledTimes(1);
});

it('lets the keyboard open after the picker has closed', async () => {
  await confirmPicker('2026-12-01T12:00');

  showKeyboard();

  expect(Keyboard.dismiss).not.toHaveBeenCalled();
});

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';

import { COLORS } from '../../constants/theme';
import { ThemeContext } from '../../context/ThemeContext';
import { applyLocale } from '../../i18n/applyLocale';
import { ScrollArea } from '../ScrollArea';
import { TextBox } from './TextBox';

const THEME = { colors: COLORS.light, isMotionReduced: false };

const getInput = () => screen.getByLabelText('Note');
const getScrollView = () => screen.UNSAFE_getByType(ScrollView);
const listScrollOffsets = () => ScrollView.prototype.scrollTo.mock.calls.map(([{ y }]) => y);

function setInputLayout({ top, height }) {
  TextInput.prototype.measureLayout.mockImplementation((ancestor, onSuccess) =>
    onSuccess(0, top, 300, height),
  );
  fireEvent(getInput(), 'layout', { nativeEvent: { layout: { height } } });
}

function setViewportHeight(height) {
  fireEvent(getScrollView(), 'layout', { nativeEvent: { layout: { height } } });
}

/** The input spans 400 to 500 points of a viewport that is 600 points high. */
function renderFocusedInput(locale = 'en') {
  applyLocale(locale);
  ScrollView.prototype.scrollTo.mockClear();
  render(
    <ThemeContext value={THEME}>
      <ScrollArea>
        <TextBox multiline label="Note" />
      </ScrollArea>
    </ThemeContext>,
  );
  setViewportHeight(600);
  setInputLayout({ top: 400, height: 100 });
  fireEvent(getInput(), 'focus');
}

it('does not scroll while the focused input is visible', () => {
  renderFocusedInput();

  expect(listScrollOffsets()).toEqual([]);
});

it('scrolls the focused input into view when the keyboard shortens the viewport', () => {
  renderFocusedInput();

  setViewportHeight(300);

  expect(listScrollOffsets()).toEqual([216]);
});

it.each([
  [50, [216, 216]],
  [216, [216]],
])('at offset %i after the keyboard has opened, has requested the offsets %j', (y, expected) => {
  renderFocusedInput();
  setViewportHeight(300);
  fireEvent.scroll(getScrollView(), { nativeEvent: { contentOffset: { x: 0, y } } });

  act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));

  expect(listScrollOffsets()).toEqual(expected);
});

it('follows a focused input that grows past the viewport', () => {
  renderFocusedInput();

  setInputLayout({ top: 400, height: 220 });

  expect(listScrollOffsets()).toEqual([36]);
});

it('does not scroll to an input that has lost focus', () => {
  renderFocusedInput();
  fireEvent(getInput(), 'blur');

  setViewportHeight(300);

  expect(listScrollOffsets()).toEqual([]);
});

it('translates the button above the numeric keypad', () => {
  renderFocusedInput('nb');

  expect(getInput()).toHaveProp('inputAccessoryViewButtonLabel', 'Ferdig');
});

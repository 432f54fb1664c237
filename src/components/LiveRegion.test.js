import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { LiveRegion } from './LiveRegion';

it.each([
  ['ios', '3 days before', ['3 days before']],
  ['ios', '2 days before', []],
  ['ios', null, []],
  ['android', '3 days before', []],
])('on %s, a change from "2 days before" to %j announces %j', (platform, message, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  AccessibilityInfo.announceForAccessibility.mockClear();
  render(<LiveRegion message="2 days before" />);

  screen.rerender(<LiveRegion message={message} />);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual(expected);
});

import failOnConsole from 'jest-fail-on-console';

import { logError } from '../src/utils/logError';

// Tests of failure paths assert on this mock instead of printing.
jest.mock('../src/utils/logError');

beforeEach(() => {
  jest.setSystemTime(new Date('2027-01-08T12:00'));
  logError.mockClear();
});

failOnConsole({
  // The stack navigator takes a deprecated path only because Jest reports React Native version 1000.
  silenceMessage: (message) => message.includes('InteractionManager has been deprecated'),
});

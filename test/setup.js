import { format } from 'node:util';
import { configure } from '@testing-library/react-native';
import { Platform } from 'react-native';

jest.mock('../src/config/locale', () => ({ LOCALE: 'en-GB' }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset reports version 1000, for which Paper logs false `shadowOffset` errors.
Object.assign(Platform.constants.reactNativeVersion, { major: 0, minor: 86 });

configure({ asyncUtilTimeout: 10000 });

// A test that causes a message on purpose mocks `console.warn` or `logError`.
let unexpectedMessages;

beforeEach(() => {
  unexpectedMessages = [];
  for (const level of ['error', 'warn']) {
    console[level] = (...values) => unexpectedMessages.push(format(...values));
  }
});

afterEach(() => {
  if (unexpectedMessages.length > 0) {
    throw new Error(
      `Unexpected console output:\n${unexpectedMessages.join('\n')}`,
    );
  }
});

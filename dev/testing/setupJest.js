import { timeoutManager } from '@tanstack/react-query';
import { cleanupAsync, configure } from '@testing-library/react-native/pure';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('@gorhom/bottom-sheet', () => require('./bottomSheetMock'));
jest.mock('../../src/features/dashboard/screens/DashboardScreen', () =>
  require('./deferredDashboard'),
);

// Jest resolves its CommonJS build, whose gestures Babel cannot turn into worklets. The end-to-end
// tests swipe the real component.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () => 'ReanimatedSwipeable');

// The in-memory API shares the test's thread, which Babel can block for longer than a request's
// timeout during a first render. The app would then be offline.
jest.mock('axios', () => {
  const axios = jest.requireActual('axios');
  return { ...axios, create: (config) => axios.create({ ...config, timeout: 0 }) };
});

// React's development build captures a stack for each element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;

// The preset makes this a mock function, which records each of React's calls.
performance.now = Date.now;

// A wait ends when its condition holds. The default of 1 s is less than one render on a busy CPU.
configure({ asyncUtilTimeout: 30_000 });

// The query persister throttles with a timer that cannot be cancelled. Unreferenced, it lets a
// worker exit after its last test.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (timer) => clearInterval(timer),
});

// Testing Library's own cleanup yields to the event loop before it unmounts. A response or a timer
// in that gap would update the app outside act().
afterEach(() => cleanupAsync());

import { cleanupAsync } from '@testing-library/react-native/pure';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => require('./bottomSheetMock'));

// Testing Library's own cleanup yields to the event loop before it unmounts. A response or a timer
// in that gap would update the app outside act().
afterEach(() => cleanupAsync());

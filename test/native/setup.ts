import { setUpTempDirectory } from '../support/tempDirectory';
import { assertNoWarnings, recordWarning } from './warnings';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  // No gesture moves a swiped row here, so its animated style would keep its button untouchable.
  useAnimatedStyle: () => ({}),
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

console.warn = recordWarning;
console.error = recordWarning;
afterEach(assertNoWarnings);

export const resolveTempPath = setUpTempDirectory();

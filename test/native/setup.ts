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

// As on a phone, a native component is only its name. The preset's own mocks create six mock
// functions for each instance, which would be a quarter of the time of mounting a screen.
jest.mock('react-native/Libraries/NativeComponent/NativeComponentRegistry', () => ({
  get: (name) => name,
}));
// These stay class components, because Animated looks up their instances.
jest.mock('react-native/Libraries/ReactNative/requireNativeComponent', () => {
  const { Component, createElement } = jest.requireActual('react');
  const createNativeComponent = (name) =>
    class NativeComponent extends Component {
      setNativeProps() {}

      render() {
        return createElement(name, this.props);
      }
    };
  return { __esModule: true, default: createNativeComponent };
});

console.warn = recordWarning;
console.error = recordWarning;
afterEach(assertNoWarnings);

export const resolveTempPath = setUpTempDirectory();

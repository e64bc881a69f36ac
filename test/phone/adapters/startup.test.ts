import { AppRegistry } from 'react-native';

const mockEvaluatedPackages = [];

const DEFERRED_PACKAGES = [
  '@shopify/react-native-skia',
  '@wuba/react-native-echarts/skiaChart',
  'echarts/core',
  'expo-document-picker',
  'expo-print',
  'expo-sharing',
];

// These packages require their native modules on import.
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@op-engineering/op-sqlite', () => ({}));

beforeAll(() => {
  for (const name of DEFERRED_PACKAGES) {
    jest.doMock(name, () => {
      mockEvaluatedPackages.push(name);
      return {};
    });
  }
  jest.requireActual('../../../index');
});

test('the phone entry registers the root component', () => {
  expect(AppRegistry.getAppKeys()).toContain('main');
});

test('the phone entry evaluates no screen that needs a tap to open', () => {
  const screenNames = Object.keys(require.cache).flatMap(
    (filePath) => /src.screens.+?(\w+)Screens?\.tsx$/.exec(filePath)?.[1] ?? [],
  );
  expect(screenNames.sort()).toEqual(['Crash', 'Locked', 'StartFailure', 'Today']);
});

test('the phone entry evaluates no chart, print, share or file picker package', () => {
  expect(mockEvaluatedPackages).toEqual([]);
});

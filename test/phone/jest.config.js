const path = require('node:path');

const { INJECTED_GLOBALS } = require('../injectedGlobals');

const rootDir = path.resolve(__dirname, '../..');

/** These packages publish only ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES =
  'react-native|@react-native|@react-navigation|standard-navigation|expo|@expo|@shopify|@wuba|@op-engineering|burnt|lucide|echarts|zrender|kysely|p-limit|yocto-queue|hono|yoga-layout';

function defineExpoProject(displayName, platform, options) {
  const transformer = [require.resolve('./transformer'), { platform }];
  return {
    displayName,
    rootDir,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/phone'],
    transform: { '\\.[jt]sx?$': transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES})`],
    clearMocks: true,
    ...options,
  };
}

const defineAdapterProject = (platform) =>
  defineExpoProject(platform, platform, {
    testMatch: [`<rootDir>/test/phone/adapters/+([a-zA-Z])?(.${platform}).test.ts?(x)`],
    setupFiles: ['<rootDir>/test/phone/adapters/setup.ts'],
  });

const defineNativeProject = (platform) =>
  defineExpoProject(`native-${platform}`, platform, {
    roots: ['<rootDir>/test/native'],
    testMatch: ['<rootDir>/test/native/*.test.ts'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/native/setup.ts'],
    fakeTimers: {
      enableGlobally: true,
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'Intl'],
    },
    globals: { __DEV__: true },
    sandboxInjectedGlobals: [...INJECTED_GLOBALS, '__DEV__'],
  });

module.exports = {
  rootDir,
  // Only ends a test that hangs: a busy machine may be ten times slower than an idle one.
  testTimeout: 600_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1GB',
  testSequencer: '<rootDir>/test/sequencer.js',
  projects: [
    {
      displayName: 'config',
      rootDir,
      roots: ['<rootDir>/test/phone/config'],
      transform: { '\\.ts$': '@swc/jest' },
    },
    defineAdapterProject('ios'),
    defineAdapterProject('android'),
    defineNativeProject('ios'),
    defineNativeProject('android'),
    defineExpoProject('chart', 'ios', {
      testMatch: ['<rootDir>/test/phone/chart/*.test.tsx'],
      testEnvironment: '<rootDir>/test/phone/chart/environment.js',
      setupFiles: [
        '@shopify/react-native-skia/jestSetup.js',
        'react-native-gesture-handler/jestSetup.js',
      ],
    }),
  ],
};

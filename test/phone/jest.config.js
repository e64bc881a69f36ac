const path = require('node:path');

const rootDir = path.resolve(__dirname, '../..');

/** These packages publish only ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES =
  'react-native|@react-native|@react-navigation|standard-navigation|expo|@expo|@shopify|@wuba|@op-engineering|burnt|lucide|echarts|zrender|kysely|p-limit|yocto-queue|hono';

function defineExpoProject(displayName, platform, options) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName,
    rootDir,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/phone'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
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

module.exports = {
  rootDir,
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'config',
      rootDir,
      roots: ['<rootDir>/test/phone/config'],
      transform: { '\\.ts$': '@swc/jest' },
    },
    defineAdapterProject('ios'),
    defineAdapterProject('android'),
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

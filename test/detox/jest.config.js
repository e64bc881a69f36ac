module.exports = {
  testMatch: ['<rootDir>/acceptance.detox.ts'],
  testEnvironment: 'detox/runners/jest/testEnvironment',
  globalSetup: 'detox/runners/jest/globalSetup',
  globalTeardown: 'detox/runners/jest/globalTeardown',
  reporters: ['detox/runners/jest/reporter'],
  transform: { '\\.ts$': '@swc/jest' },
  testTimeout: 300_000,
};

const { INJECTED_GLOBALS } = require('./test/injectedGlobals');
const phoneConfig = require('./test/phone/jest.config');

const nodeProject = {
  displayName: 'node',
  roots: ['<rootDir>/test', '<rootDir>/src'],
  testMatch: ['<rootDir>/test/**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/(phone|native)/'],
  transform: { '\\.[jt]s$': '@swc/jest' },
  transformIgnorePatterns: [
    '/node_modules/(?!(kysely|p-limit|yocto-queue|echarts|zrender|hono|fast-check)/)',
  ],
  sandboxInjectedGlobals: INJECTED_GLOBALS,
};

module.exports = { ...phoneConfig, projects: [nodeProject, ...phoneConfig.projects] };

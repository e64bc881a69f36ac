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
  // Looking up a global is slow in Jest's sandbox, and Kysely does it for every query node.
  sandboxInjectedGlobals: ['Array', 'Math', 'Number', 'Object', 'String'],
};

module.exports = { ...phoneConfig, projects: [nodeProject, ...phoneConfig.projects] };

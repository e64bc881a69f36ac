module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      roots: ['<rootDir>/test', '<rootDir>/src'],
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/phone/'],
      transform: { '\\.[jt]s$': '@swc/jest' },
      transformIgnorePatterns: [
        '/node_modules/(?!(kysely|p-limit|yocto-queue|echarts|zrender|hono|fast-check)/)',
      ],
    },
  ],
};

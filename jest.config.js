const ES_MODULES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  'expo.*',
  '@expo.*',
  '@react-navigation',
  '@shopify',
  '@reduxjs',
  'immer',
  'react-redux',
  'nativewind',
  'adhan',
  'make-plural',
];
const common = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULES.join('|')})/)`],
};

/** The real app and its phone adapters, over the doubles in test/phone/__mocks__. */
const phone = (platform) => ({
  ...common,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.phone.test.{ts,tsx}'],
  moduleNameMapper: { ...common.moduleNameMapper, '\\.css$': '<rootDir>/test/phone/noStyles.js' },
  setupFilesAfterEnv: ['<rootDir>/test/phone/setup.ts'],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...common,
      displayName: 'rules',
      roots: ['<rootDir>/src', '<rootDir>/test/rules'],
      testMatch: ['**/*.test.ts', '!**/*.phone.test.ts'],
      transform: {
        '\\.[jt]s$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
      },
      setupFilesAfterEnv: ['<rootDir>/test/rules/setup.ts'],
    },
    phone('ios'),
    phone('android'),
  ],
  collectCoverageFrom: ['src/{core,domain}/**/*.ts', '!**/__tests__/**', '!src/core/strings/**'],
  coverageReporters: ['text-summary'],
  coverageThreshold: { global: { lines: 90, branches: 80 } },
};

const expo = require('jest-expo/jest-preset');
const { STYLESHEET } = require('./tests/ios/support/jest/compile-styles.cjs');

const untranspiled = [
  '(jest-)?react-native.*',
  '@react-native.*',
  'expo.*',
  '@expo.*',
  '@react-navigation/.*',
  '@gorhom/.*',
  '@shopify/flash-list',
  'react-freeze',
  'standard-navigation',
  'uniwind',
  'p-queue',
  'p-timeout',
];

const shared = {
  testMatch: ['**/*.test.{ts,tsx}'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@modules/(.*)$': '<rootDir>/modules/$1',
    '^@tests/(.*)$': '<rootDir>/tests/$1',
  },
  transformIgnorePatterns: [`node_modules/(?!(${untranspiled.join('|')})/)`],
};

const unit = {
  ...shared,
  displayName: 'unit',
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/modules', '<rootDir>/tests'],
  testPathIgnorePatterns: ['<rootDir>/tests/ios/'],
  setupFiles: ['<rootDir>/tests/support/jest-setup.ts'],
};

const support = '<rootDir>/tests/ios/support/jest';
const [, expoBabel] = expo.transform['\\.[jt]sx?$'];

function asInTheBundle(caller) {
  const presets = [require.resolve('./tests/ios/support/jest/babel-preset.cjs')];
  return ['babel-jest', { ...expoBabel, presets, caller: { ...expoBabel.caller, engine: 'hermes', ...caller } }];
}

const ios = {
  ...expo,
  ...shared,
  displayName: 'ios',
  roots: ['<rootDir>/tests/ios'],
  globalSetup: `${support}/compile-styles.cjs`,
  testEnvironment: `${support}/environment.cjs`,
  resolver: `${support}/resolver.cjs`,
  setupFilesAfterEnv: [`${support}/setup.ts`],
  moduleNameMapper: { '/global\\.css$': STYLESHEET, ...shared.moduleNameMapper },
  transform: {
    '/node_modules/.*\\.[jt]sx?$': asInTheBundle({ isNodeModule: true }),
    '/src/(?!.*/tests/).*\\.tsx?$': asInTheBundle({ supportsReactCompiler: true }),
    ...expo.transform,
  },
};

module.exports = { projects: [unit, ios] };

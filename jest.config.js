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

const SCRIPTS = '\\.[jt]sx?$';
const [, expoBabel] = expo.transform[SCRIPTS];
const babel = { ...expoBabel, caller: { ...expoBabel.caller, engine: 'hermes' } };
const support = '<rootDir>/tests/ios/support/jest';

// The app's own code is compiled as for a release: by React Compiler too.
const appBabel = {
  ...babel,
  caller: { ...babel.caller, supportsReactCompiler: true },
  plugins: [require.resolve('./tests/ios/support/jest/import-as-require.cjs')],
};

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
  transform: { '^(?!.*node_modules).*/src/.*\\.tsx?$': ['babel-jest', appBabel], ...expo.transform, [SCRIPTS]: ['babel-jest', babel] },
};

module.exports = { projects: [unit, ios] };

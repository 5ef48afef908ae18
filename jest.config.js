const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@?firebase(?!-)',
  '@shopify/flash-list',
  'standard-navigation',
  'p-map',
  'uuid',
];
const transformIgnorePatterns = [
  `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
  '/node_modules/react-native-reanimated/plugin/',
  '/node_modules/@react-native/babel-preset/',
];

// Expo's fetch needs its native module; React Native's runs on XMLHttpRequest.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

function createNodeProject(displayName, pattern, setupFiles = []) {
  return {
    displayName,
    testMatch: [`<rootDir>/${pattern}/**/*.test.ts`],
    transform: { '\\.[jt]sx?$': '@swc/jest' },
    transformIgnorePatterns: ['/node_modules/(?!p-map)'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    setupFiles,
  };
}

function createPhoneProject(displayName, preset, pattern, setupFilesAfterEnv = []) {
  const { watchPlugins: _watchPlugins, ...settings } = preset;
  return {
    ...settings,
    displayName,
    testMatch: [`<rootDir>/${pattern}/**/*.test.{ts,tsx}`],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [...preset.setupFiles, '<rootDir>/tests/support/setupNativeModules.ts'],
    setupFilesAfterEnv,
  };
}

const transactionSetup = '<rootDir>/tests/support/setupEmulatorTransactions.ts';
const handlerSetup = ['<rootDir>/tests/support/setupHandlerProject.ts', transactionSetup];
const acceptanceSetup = ['<rootDir>/tests/support/setupAcceptance.ts', transactionSetup];

module.exports = {
  projects: [
    createNodeProject('domain', 'domain/src'),
    createPhoneProject('app', getIOSPreset(), 'src'),
    createNodeProject('rules', 'tests/rules'),
    createNodeProject('functions', '{functions/src,tests/functions,tests/faults}', handlerSetup),
    createPhoneProject('ios', getIOSPreset(), 'tests/acceptance', acceptanceSetup),
    createPhoneProject('android', getAndroidPreset(), 'tests/acceptance', acceptanceSetup),
  ],
  // A query in a transaction locks its whole collection on the emulator, so concurrent test files
  // abort each other's transactions.
  maxWorkers: 1,
  // With a cold cache, a platform's first test also transforms the whole app.
  testTimeout: 300_000,
  workerIdleMemoryLimit: '1500MB',
  // Firestore's SDK keeps timers alive after terminate().
  forceExit: true,
};

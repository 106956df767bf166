/** Every test runs as on iOS, and those of code that differs by platform as on Android too. */

const ON_ANDROID_TOO = [
  'App',
  'components/**/*',
  'hooks/reminders/**/*',
  'screens/{lock,shell}/**/*',
  'screens/settings/ReminderSettings',
  'screens/sheets',
  'services/**/*',
];

// Packages that ship only ES modules, or syntax that Node cannot run.
const UNBUILT = ['react-native', '@react-native', 'expo', '@expo', '@react-navigation', 'uuid'];

const project = (platform, tests) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: tests.map((pattern) => `<rootDir>/${pattern}.test.{js,jsx}`),
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transform: { '\\.[jt]sx?$': ['<rootDir>/testing/transformer.cjs', { platform }] },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNBUILT.join('|')}|standard-navigation|recyclerlistview)`,
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  projects: [project('ios', ['**/*']), project('android', ON_ANDROID_TOO)],
  // With no cache, a test also pays for compiling the screens that it loads.
  testTimeout: 120_000,
};

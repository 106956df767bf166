/** Every test runs twice, as on iOS and as on Android. */

// Packages that ship only ES modules, or syntax that Node cannot run.
const UNBUILT = ['react-native', '@react-native', 'expo', '@expo', '@react-navigation', 'uuid'];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.{js,jsx}'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        caller: { name: 'metro', bundler: 'metro', platform },
        presets: ['babel-preset-expo'],
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNBUILT.join('|')}|standard-navigation|recyclerlistview)`,
    '/node_modules/@react-native/babel-preset/',
  ],
});

// With no cache, a test also pays for compiling the screens that it loads.
module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000 };

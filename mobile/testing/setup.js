/** Stand-ins for the native modules that Jest cannot run. */
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => ({ execAsync: async () => {} }),
}));
jest.mock('expo-sqlite/kv-store', () => require('@react-native-async-storage/async-storage'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('expo-crypto', () => ({
  getRandomBytes: (count) => new Uint8Array(require('node:crypto').randomBytes(count)),
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);

// Jest's frames are timers, which a test would race.
jest.mock('@/components/AfterFirstFrame', () => ({ AfterFirstFrame: ({ children }) => children }));

// A toast that slides would go on rendering after its test has ended.
require('react-native').AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);

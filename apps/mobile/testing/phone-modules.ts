// The browser tests draw the `.web` twins. A test that imports this before the app draws what a
// phone does, with the real navigator, on real SQLite.

jest.mock('@/lib/auth/auth-api', () => ({
  authApi: jest.requireActual('@/testing/fake-auth-api').fakeAuthApi().api,
}));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  useBottomSheetGestureHandlers: () => ({
    handlePanGestureHandler: {
      handleOnStart() {},
      handleOnChange() {},
      handleOnEnd() {},
      handleOnFinalize() {},
    },
  }),
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('react-native-maps', () => ({}));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
}));

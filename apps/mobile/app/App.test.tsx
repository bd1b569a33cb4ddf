import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { closeLocker } from '@/lib/auth/locker';
import { gps } from '@/testing/doubles/expo-location';
import { RIGHT_CODE } from '@/testing/fake-auth-api';
import { OWNER } from '@/testing/records';

import { App } from './App';

// The browser tests draw the `.web` twins. This draws what a phone does, on real SQLite.

jest.mock('@/lib/auth/auth-api', () => ({
  authApi: jest.requireActual('@/testing/fake-auth-api').fakeAuthApi().api,
}));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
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
  isLoaded: () => true,
}));

const PATIENT = { timeout: 20_000 };
const button = (name) => screen.findByRole('button', { name }, PATIENT);
const shows = async (text) => expect(await screen.findByText(text, {}, PATIENT)).toBeTruthy();

async function tap(...names) {
  for (const name of names) {
    const control = await button(name);
    await act(async () => fireEvent.press(control));
  }
}

const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label, {}, PATIENT), text);

// So that the query cache's and the position search's timers end with the test.
beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => closeLocker(OWNER.email));

test('an owner signs in, walks, and logs with the phone’s own controls', async () => {
  const backHandlers = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    backHandlers.push(handler);
    return { remove: () => backHandlers.splice(backHandlers.indexOf(handler), 1) };
  });
  const pressBack = () => act(async () => [...backHandlers].reverse().some((handler) => handler()));

  render(<App />);
  await tap('Get started');
  await type('E-mail', OWNER.email);
  await tap('Send code');
  await type('6-digit code', RIGHT_CODE);
  await tap('Sign in');
  await type('Name', 'Biscuit');
  await tap('Save');
  await shows(/^No logs yet/);

  await tap('Log reaction');
  await tap(/^Score 6:/);
  fireEvent(screen.getByLabelText('Reactivity score'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
  await tap(/^When/, /^Date/);
  const picker = screen.UNSAFE_getByType('DateTimePicker');
  expect(picker.props.timeZoneName).toBe('UTC');
  await act(async () => picker.props.onValueChange({}, new Date('2025-03-10T12:00:00Z')));
  if (Platform.OS === 'ios') await tap('Done');
  await tap('10 min', 'Save');
  await shows('Saved: Dog, score 5');
  await shows(/Nothing has been logged since 10 Mar 2025/);
  expect(gps.timesAsked).toBe(0);

  await tap('Start walk', 'Reaction!');
  expect([gps.timesAsked, gps.task !== null]).toEqual([1, true]);
  await pressBack();
  expect(screen.queryByLabelText('Reactivity score')).toBeNull();

  await tap('End walk');
  await type('Note', 'Unsaved');
  await pressBack();
  await tap('Keep editing', 'Save');
  await shows('Walk saved');
  expect(gps.task).toBeNull();
}, 180_000);

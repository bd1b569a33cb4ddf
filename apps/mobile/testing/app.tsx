import './phone-modules';

import { act, cleanup, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus, BackHandler } from 'react-native';

import { closeLocker } from '../lib/auth/locker';
import { useSessionStore } from '../stores/session-store';
import { RIGHT_CODE } from './fake-auth-api';
import { OWNER } from './records';

export const PATIENT = { timeout: 20_000 };

export const button = (name: string | RegExp) => screen.findByRole('button', { name }, PATIENT);

export const shows = async (text: string | RegExp) =>
  expect(await screen.findAllByText(text, {}, PATIENT)).not.toEqual([]);

export async function tap(...names: (string | RegExp)[]) {
  for (const name of names) {
    const control = await button(name);
    await act(async () => fireEvent.press(control));
  }
}

export const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label, {}, PATIENT), text);

/** From a fresh install to the first-dog step. */
export async function signInAsOwner() {
  await tap('Get started');
  await type('E-mail', OWNER.email);
  await tap('Send code');
  await type('6-digit code', RIGHT_CODE);
  await tap('Sign in');
}

function listenersOf<Listener>(emitter: object, event: string): Listener[] {
  const listeners: Listener[] = [];
  Object.assign(emitter, {
    addEventListener(name: string, listener: Listener) {
      if (name !== event) return { remove() {} };
      listeners.push(listener);
      return { remove: () => listeners.splice(listeners.indexOf(listener), 1) };
    },
  });
  return listeners;
}

const backListeners = listenersOf<() => boolean>(BackHandler, 'hardwareBackPress');
const stateListeners = listenersOf<(state: AppStateStatus) => void>(AppState, 'change');

/** As Android: the latest listener is asked first, and if none takes the press the app closes. */
export async function pressBack(): Promise<'stayed' | 'left the app'> {
  let taken = false;
  await act(async () => void (taken = [...backListeners].reverse().some((listener) => listener())));
  return taken ? 'stayed' : 'left the app';
}

const becomes = (currentState: AppStateStatus) =>
  act(async () => {
    Object.assign(AppState, { currentState });
    for (const listener of [...stateListeners]) listener(currentState);
  });

/** The app is in the background, with its timers stopped, until that time. */
export async function pocketUntil(time: string) {
  await becomes('background');
  jest.setSystemTime(new Date(time));
  await becomes('active');
}

// So that the query cache's and the position search's timers end with the test.
beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(async () => {
  cleanup();
  await closeLocker(OWNER.email);
  useSessionStore.setState(useSessionStore.getInitialState(), true);
});

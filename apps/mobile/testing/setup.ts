import { rmSync } from 'node:fs';

import { emptySandbox, sandbox } from './doubles/expo-file-system';
import { resetGps } from './doubles/expo-location';
import { keychain } from './doubles/expo-secure-store';

jest.mock('expo-crypto', () => jest.requireActual('./doubles/expo-crypto'));
jest.mock('expo-file-system', () => jest.requireActual('./doubles/expo-file-system'));
jest.mock('expo-localization', () => jest.requireActual('./doubles/expo-localization'));
jest.mock('expo-location', () => jest.requireActual('./doubles/expo-location'));
jest.mock('expo-secure-store', () => jest.requireActual('./doubles/expo-secure-store'));
jest.mock('expo-sqlite', () => jest.requireActual('./doubles/expo-sqlite'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// Each test starts on a phone with a fresh install.
beforeEach(() => {
  emptySandbox();
  resetGps();
  keychain.items.clear();
  keychain.locked = false;
});

afterAll(() => rmSync(sandbox, { recursive: true }));

import { NativeModules } from 'react-native';

import { defaultAddress } from './default-address';

// A development build's config is the embedded one, which has no `hostUri`.
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));

const loadedFrom = (scriptURL) =>
  jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({ scriptURL });

afterEach(() => {
  globalThis.__DEV__ = true;
});

test.each([
  [
    'http://192.168.1.20:8081/.expo/.virtual-metro-entry.bundle?dev=true',
    'http://192.168.1.20:3000',
  ],
  ['http://laptop.test/index.bundle?platform=ios', 'http://laptop.test:3000'],
  ['http://[fe80::1]:8081/index.bundle', 'http://[fe80::1]:3000'],
  ['file:///var/containers/App.app/main.jsbundle', null],
  ['assets://index.android.bundle', null],
])('code loaded from %s signs in at %s', (scriptURL, address) => {
  loadedFrom(scriptURL);
  expect(defaultAddress('3000')).toBe(address);
});

test('a release has no default', () => {
  loadedFrom('http://192.168.1.20:8081/index.bundle');
  globalThis.__DEV__ = false;
  expect(defaultAddress('3000')).toBeNull();
});

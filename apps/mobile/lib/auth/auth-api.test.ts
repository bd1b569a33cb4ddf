import Constants from 'expo-constants';
import { NativeModules } from 'react-native';

import { NOW } from '@/testing/records';

import { authApi } from './auth-api';
import { serviceAddress } from './service-address';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));

function build({ apiUrl, release = false }) {
  Constants.expoConfig = { extra: { apiUrl, apiPort: '3000' } };
  globalThis.__DEV__ = !release;
}

const replyWith = (status, body = '', headers = {}) =>
  (globalThis.fetch = jest.fn(async () => ({
    status,
    ok: status < 300,
    text: async () => body,
    headers: { get: (name) => headers[name] },
  })));

beforeEach(() => build({ apiUrl: 'https://sign-in.example.com/' }));
afterEach(() => {
  jest.useRealTimers();
  globalThis.__DEV__ = true;
});

describe('the service address', () => {
  test('is Metro’s host in development', () => {
    build({});
    const scriptURL = 'http://laptop.test:8081/index.bundle';
    jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({ scriptURL });
    expect(serviceAddress()).toBe('http://laptop.test:3000');
  });

  test.each([
    'https://example.com',
    'http://localhost:3000',
    'http://127.0.0.1',
    'http://[::1]:80',
  ])('may be %s in a release', (apiUrl) => {
    build({ apiUrl, release: true });
    expect(serviceAddress()).toBe(apiUrl);
  });

  test.each([
    undefined,
    'http://example.com',
    'http://localhost.example.com',
    'http://localhost@example.com',
  ])('may not be %s in a release, and nothing is sent', async (apiUrl) => {
    build({ apiUrl, release: true });
    const fetch = replyWith(204);
    await expect(authApi.requestCode('a@example.com')).rejects.toMatchObject({
      code: 'serviceAddress',
    });
    expect(fetch).not.toHaveBeenCalled();
  });
});

test('a right code gives the token', async () => {
  const reply = { token: 't', user: { id: 'u', email: 'a@example.com', createdAt: NOW } };
  const fetch = replyWith(200, JSON.stringify(reply));
  expect(await authApi.verify('a@example.com', '123456')).toEqual(reply);
  expect(fetch.mock.calls[0][0]).toBe('https://sign-in.example.com/auth/verify');
});

test.each([
  [401, '{"error":"invalid_code"}', { code: 'invalidCode' }],
  [401, '<html>Staff only</html>', { code: 'serviceUnavailable' }],
  [429, '', { code: 'rateLimited', figures: { count: 3 } }],
  [503, '', { code: 'serviceUnavailable' }],
  [200, '<html>Accept the Wi-Fi terms</html>', { code: 'offline' }],
])('a %i reply to a code is told apart', async (status, body, failure) => {
  replyWith(status, body, { 'Retry-After': '130' });
  await expect(authApi.verify('a@example.com', '123456')).rejects.toMatchObject(failure);
});

test('an address that takes no mail is not blamed on the service', async () => {
  replyWith(422, '{"error":"undeliverable"}');
  await expect(authApi.requestCode('a@example.com')).rejects.toMatchObject({
    code: 'undeliverable',
  });
});

test('a deletion is told apart from a token that the server does not know', async () => {
  replyWith(204);
  expect(await authApi.deleteAccount('token')).toBe('deleted');
  replyWith(401, '{"error":"invalid_token"}');
  expect(await authApi.deleteAccount('token')).toBe('unknownToken');
});

test.each([
  [200, '<html>Accept the Wi-Fi terms</html>', 'offline'],
  [200, '', 'offline'],
  [511, '<html>Accept the Wi-Fi terms</html>', 'offline'],
  [401, '<html>Staff only</html>', 'serviceUnavailable'],
])('a stranger’s %i %j is no sent code and no deletion', async (status, body, code) => {
  replyWith(status, body);
  await expect(authApi.requestCode('a@example.com')).rejects.toMatchObject({ code });
  await expect(authApi.deleteAccount('token')).rejects.toMatchObject({ code });
});

test('a silent server counts as offline after 10 seconds', async () => {
  jest.useFakeTimers();
  globalThis.fetch = (_, { signal }) =>
    new Promise((_, reject) => signal.addEventListener('abort', reject));
  const failed = jest.fn();
  authApi.requestCode('a@example.com').catch(failed);

  await jest.advanceTimersByTimeAsync(9_999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed).toHaveBeenCalledWith(expect.objectContaining({ code: 'offline' }));
});

import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { emptySandbox, filesHolding, sandbox } from '@/testing/doubles/expo-file-system';
import { keychain } from '@/testing/doubles/expo-secure-store';
import { fakeAuthApi, RIGHT_CODE } from '@/testing/fake-auth-api';
import { aDog } from '@/testing/records';

import { listDogs, saveDog } from '../db/dogs';
import { closeLocker } from './locker';
import { lockAccount, resumeSession, unlockWithCode } from './session';

const EMAIL = 'owner@example.com';

async function signInWithDog(api = fakeAuthApi().api) {
  const { db } = await unlockWithCode(api, EMAIL, RIGHT_CODE);
  await saveDog(db, aDog());
}
const quitApp = () => closeLocker(EMAIL);

afterEach(quitApp);

test('a launch opens the log without the network', async () => {
  const { api, server } = fakeAuthApi();
  await signInWithDog(api);
  await quitApp();
  server.timesOut = true;

  expect(await listDogs((await resumeSession()).db)).toEqual([aDog()]);
});

test('a wrong code or a silent server opens nothing', async () => {
  const { api, server } = fakeAuthApi();
  await expect(unlockWithCode(api, EMAIL, '654321')).rejects.toMatchObject({ code: 'invalidCode' });
  server.timesOut = true;
  await expect(unlockWithCode(api, EMAIL, RIGHT_CODE)).rejects.toMatchObject({ code: 'offline' });

  expect(await resumeSession()).toBeNull();
  expect(filesHolding()).toEqual([]);
});

test('the log belongs to the address, whatever id the server gives it', async () => {
  const { api } = fakeAuthApi();
  await signInWithDog(api);
  await lockAccount(EMAIL);
  expect(await resumeSession()).toBeNull();

  const { db } = await unlockWithCode(api, EMAIL, RIGHT_CODE);
  await saveDog(db, aDog({ id: 'second' }));
  expect(await listDogs(db)).toHaveLength(2);
});

test('a token that outlived an uninstall is discarded', async () => {
  await signInWithDog();
  await quitApp();
  emptySandbox();

  expect(await resumeSession()).toBeNull();
  expect(keychain.items.size).toBe(0);
});

test('a keychain that cannot be read is not a sign-out', async () => {
  await signInWithDog();
  keychain.locked = true;
  await expect(resumeSession()).rejects.toThrow('User interaction');

  keychain.locked = false;
  expect((await resumeSession()).email).toBe(EMAIL);
});

test('a damaged log is an error, and is left as it is', async () => {
  await signInWithDog();
  await quitApp();
  const file = path.join(sandbox, filesHolding('Biscuit')[0]);
  const damaged = readFileSync(file).fill(7, 0, 100);
  writeFileSync(file, damaged);

  await expect(resumeSession()).rejects.toThrow('not a database');
  expect(readFileSync(file).equals(damaged)).toBe(true);
  expect(keychain.items.has('session')).toBe(true);
});

import { exportBytes, unzip } from '@/testing/archives';
import { openTestDb } from '@/testing/records';

import { selectErrors, setDiagnostics } from '../db/error-log';
import { Failure } from '../errors';
import { openPhotoStore } from '../photos/photo-store';
import { keepErrors } from './keep-errors';
import { noteError } from './report-error';
import { reportUncaughtErrors } from './uncaught';

async function lockerAt(diagnostics = true) {
  const { db } = await openTestDb();
  await setDiagnostics(db, diagnostics);
  keepErrors(db);
  const messages = async () => (await db.read(selectErrors)).map(({ message }) => message);
  return { db, photos: openPhotoStore('account'), messages };
}

test('with diagnostics off, nothing is kept or exported', async () => {
  const locker = await lockerAt(false);
  await noteError(new Error('Oops'));
  expect(await locker.messages()).toEqual([]);
  expect(Object.keys(await unzip(await exportBytes(locker)))).not.toContain('error-log.csv');
});

test('unexpected errors are exported, until diagnostics is switched off', async () => {
  const locker = await lockerAt();
  await noteError(new Failure('offline'));
  await noteError(new TypeError('Oops'));
  expect(await locker.messages()).toEqual([expect.stringMatching(/^TypeError\n/)]);
  expect((await unzip(await exportBytes(locker)))['error-log.csv']).toContain(
    'keep-errors.test.ts',
  );

  await setDiagnostics(locker.db, false);
  await setDiagnostics(locker.db, true);
  expect(await locker.messages()).toEqual([]);
});

test('only the latest 200 are kept', async () => {
  const locker = await lockerAt();
  await noteError(new RangeError('First'));
  for (let count = 0; count < 200; count++) await noteError('later');
  expect(await locker.messages()).toEqual(Array(200).fill('Thrown string'));
});

test('an error that cannot be noted causes no other', async () => {
  await (await lockerAt()).db.close();
  await expect(noteError(new Error('Oops'))).resolves.toBeUndefined();
});

test('an uncaught error is noted before the usual handler ends the app', async () => {
  const locker = await lockerAt();
  const handled = new Promise((resolve) => ErrorUtils.setGlobalHandler((...args) => resolve(args)));
  reportUncaughtErrors();
  const error = new RangeError('Oops');
  ErrorUtils.getGlobalHandler()(error, true);
  expect(await handled).toEqual([error, true]);
  expect(await locker.messages()).toEqual([expect.stringMatching(/^RangeError/)]);
});

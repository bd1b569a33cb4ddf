import { exportBytes, unzip } from '@/testing/archives';
import { openTestLog } from '@/testing/records';

import { selectErrors, setDiagnostics } from '../db/error-log';
import { Failure } from '../errors';
import { openPhotoStore } from '../photos/photo-store';
import { keepErrorLog } from './keep-error-log';
import { noteError } from './report-error';
import { reportUncaughtErrors } from './uncaught';

async function openLog(diagnostics = true) {
  const { db } = await openTestLog();
  await setDiagnostics(db, diagnostics);
  keepErrorLog(db);
  const messages = async () => (await db.read(selectErrors)).map(({ message }) => message);
  return { db, photos: openPhotoStore('account'), messages };
}

test('with diagnostics off, nothing is kept or exported', async () => {
  const log = await openLog(false);
  await noteError(new Error('Oops'));
  expect(await log.messages()).toEqual([]);
  expect(Object.keys(await unzip(await exportBytes(log)))).not.toContain('error-log.csv');
});

test('unexpected errors are exported, until diagnostics is switched off', async () => {
  const log = await openLog();
  await noteError(new Failure('offline'));
  await noteError(new TypeError('Oops'));
  expect(await log.messages()).toEqual([expect.stringMatching(/^TypeError\n/)]);
  expect((await unzip(await exportBytes(log)))['error-log.csv']).toContain(
    'keep-error-log.test.ts',
  );

  await setDiagnostics(log.db, false);
  await setDiagnostics(log.db, true);
  expect(await log.messages()).toEqual([]);
});

test('only the latest 200 are kept', async () => {
  const log = await openLog();
  await noteError(new RangeError('First'));
  for (let count = 0; count < 200; count++) await noteError('later');
  expect(await log.messages()).toEqual(Array(200).fill('Thrown string'));
});

test('an error that cannot be noted causes no other', async () => {
  await (await openLog()).db.close();
  await expect(noteError(new Error('Oops'))).resolves.toBeUndefined();
});

test('an uncaught error is noted before the usual handler ends the app', async () => {
  const log = await openLog();
  const handled = new Promise((resolve) => ErrorUtils.setGlobalHandler((...args) => resolve(args)));
  reportUncaughtErrors();
  const error = new RangeError('Oops');
  ErrorUtils.getGlobalHandler()(error, true);
  expect(await handled).toEqual([error, true]);
  expect(await log.messages()).toEqual([expect.stringMatching(/^RangeError/)]);
});

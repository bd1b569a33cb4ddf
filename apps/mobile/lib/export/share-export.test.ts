import { truncateSync } from 'node:fs';

import { MINUTE } from '@rdt/core';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { openTestLocker, restore, unzip } from '@/testing/archives';
import { filesHolding } from '@/testing/doubles/expo-file-system';
import { aDog, aReaction, NOW } from '@/testing/records';

import { putOffBackupReminder, readBackupReminder } from '../db/backup-reminder';
import { addReaction } from '../db/reactions';
import { readUser } from '../db/users';
import { pickExports } from './pick-exports';
import { prepareExport, saveExport, shareExport } from './share-export';
import { discardLeftovers, discardTransferFiles } from './transfer-files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

async function logMore(locker, reactions) {
  for (let made = 0; made < reactions; made++) await addReaction(locker.db, aReaction());
  return locker;
}

const dbOf = async (reactions) => logMore(await openTestLocker('account', [aDog()]), reactions);

const share = async (locker) => shareExport(locker, await prepareExport(locker, NOW), NOW);
const save = async (locker) => saveExport(locker, await prepareExport(locker, NOW), NOW);
const sharedBytes = () => new File(shareAsync.mock.lastCall[0]).bytes();

afterEach(() => {
  discardTransferFiles();
  jest.useRealTimers();
});

/** Picks a file as the phone does, copying it on the way. */
function pick(bytes, size = bytes.length) {
  const folders = [new Directory(Paths.cache, 'DocumentPicker')];
  if (Platform.OS === 'ios') folders.push(new Directory(Paths.document, '../tmp/app.id-Inbox'));
  for (const folder of folders) {
    folder.create({ intermediates: true });
    new File(folder, 'copy.zip').write(bytes);
  }
  const copy = new File(folders[0], 'copy.zip');
  truncateSync(copy.path, size);
  const assets = [{ name: 'My file', uri: copy.uri }];
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets });
  return pickExports();
}

test('the zip goes to the share sheet, and restores on another phone, leaving no copy', async () => {
  const locker = await dbOf(3);
  await share(locker);
  await share(locker);

  expect(shareAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/^file:.*\/reactive-dog-tracker-2026-06-15\.zip$/),
    expect.objectContaining({ mimeType: 'application/zip' }),
  );
  const bytes = await sharedBytes();
  expect((await unzip(bytes))['reactions.csv'].trim().split('\r\n')).toHaveLength(1 + 3);
  expect(await readUser(locker.db)).toMatchObject({ lastExportAt: NOW });

  expect((await restore(await dbOf(0), ...(await pick(bytes)))).counts.reactions).toBe(3);
  discardTransferFiles();
  expect(filesHolding()).toEqual([]);
});

test('a cancelled picker gives no files', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pickExports()).toEqual([]);
});

test('a full disk is an error, and leaves no half zip', async () => {
  const locker = await dbOf(3);
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });
  await expect(share(locker)).rejects.toThrow('No space');
  expect(filesHolding()).toEqual([]);
});

test('an export that could not be shared does not count as made', async () => {
  const locker = await dbOf(3);
  shareAsync.mockRejectedValueOnce(new Error('Another share request is being processed now.'));
  await expect(share(locker)).rejects.toThrow('Another share');
  expect(await readUser(locker.db)).toMatchObject({ lastExportAt: null });
});

test('a shared zip outlasts a tidy-up and the next export, and goes after ten minutes', async () => {
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['setImmediate', 'nextTick'] });
  const locker = await dbOf(3);
  shareAsync.mockImplementationOnce(async () => discardLeftovers());
  await share(locker);
  const [first] = filesHolding();
  await prepareExport(locker, NOW);
  jest.advanceTimersByTime(9 * MINUTE);
  discardLeftovers();
  expect(filesHolding()).toEqual([first]);

  await share(locker);
  expect(filesHolding()).toHaveLength(2);
  jest.advanceTimersByTime(MINUTE);
  expect(filesHolding()).toEqual([expect.not.stringContaining(first)]);
});

test('saving to a folder replaces no earlier export, and leaves no copy', async () => {
  const locker = await dbOf(3);
  for (let times = 0; times < 3; times++) {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockImplementationOnce(async () => {
      discardLeftovers();
      return Paths.document;
    });
    expect(await save(locker)).toBe(true);
  }
  expect(filesHolding().sort()).toEqual(
    [' (2)', ' (3)', ''].map((copy) => `documents/reactive-dog-tracker-2026-06-15${copy}.zip`),
  );
  const [saved] = Paths.document.list();
  expect(
    (await restore(await dbOf(0), ...(await pick(await saved.bytes())))).counts.reactions,
  ).toBe(3);
  expect(await readUser(locker.db)).toMatchObject({ lastExportAt: NOW });
});

test('choosing no folder is no export, and no error', async () => {
  const locker = await dbOf(3);
  expect(await save(locker)).toBe(false);
  expect(filesHolding()).toEqual([]);
  expect(await readUser(locker.db)).toMatchObject({ lastExportAt: null });
});

test('a 500 MB video is refused without being read', async () => {
  const bytes = jest.spyOn(File.prototype, 'bytes').mockClear();
  const video = await pick(Buffer.from('\0\0\0 ftypisom'), 500e6);
  await expect(restore(await dbOf(0), ...video)).rejects.toMatchObject({ problem: 'foreign' });
  expect(bytes).not.toHaveBeenCalled();
});

test.each([
  ['an export, which may have been cancelled', share, true],
  ['it is dismissed', ({ db }) => putOffBackupReminder(db), false],
])('the reminder comes at the 100th log, and 100 after %s', async (_, settle, hasExported) => {
  const locker = await dbOf(99);
  const dueAfter = async (logs) => readBackupReminder((await logMore(locker, logs)).db);
  expect(await dueAfter(0)).toBeNull();
  expect(await dueAfter(1)).toEqual({ hasExported: false });
  await settle(locker);
  expect(await dueAfter(99)).toBeNull();
  expect(await dueAfter(1)).toEqual({ hasExported });
});

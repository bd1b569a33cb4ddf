import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { restore, unzip } from '@/testing/archives';
import { filesHolding } from '@/testing/doubles/expo-file-system';
import { aReaction, NOW, openTestDb } from '@/testing/records';

import { isExportOverdue } from '../db/export';
import { addReaction } from '../db/reactions';
import { readUser, updateSettings } from '../db/users';
import { openPhotoStore } from '../photos/photo-store';
import { pickExports } from './pick-exports';
import { prepareExport, shareExport } from './share-export';
import { discardTransferFiles } from './transfer-files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

async function dbOf(reactions) {
  const locker = { ...(await openTestDb()), photos: openPhotoStore('account') };
  for (let made = 0; made < reactions; made++) await addReaction(locker.db, aReaction());
  return locker;
}

const share = async (locker) => shareExport(locker, await prepareExport(locker, NOW), NOW);
const sharedBytes = () => new File(shareAsync.mock.lastCall[0]).bytes();

/** Picks a file as the phone does, copying it on the way. */
function pick(bytes) {
  const folders = [new Directory(Paths.cache, 'DocumentPicker')];
  if (Platform.OS === 'ios') folders.push(new Directory(Paths.document, '../tmp/app.id-Inbox'));
  for (const folder of folders) {
    folder.create({ intermediates: true });
    new File(folder, 'copy.zip').write(bytes);
  }
  const assets = [{ name: 'My export.zip', uri: new File(folders[0], 'copy.zip').uri }];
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

test.each([
  ['an export', share],
  ['it is dismissed', ({ db }) => updateSettings(db, { exportReminderDismissed: true })],
])('the reminder is due from the 100th reaction until %s', async (_, settle) => {
  const locker = await dbOf(99);
  expect(await isExportOverdue(locker.db)).toBe(false);
  await addReaction(locker.db, aReaction());
  expect(await isExportOverdue(locker.db)).toBe(true);
  await settle(locker);
  expect(await isExportOverdue(locker.db)).toBe(false);
});

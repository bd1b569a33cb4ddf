import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { filesHolding } from '@/testing/doubles/expo-file-system';
import { aDog, openTestDb } from '@/testing/records';

import { openPhotoStore } from './photo-store';
import { pickPhoto } from './pick-photo';
import { sweepPhotos } from './sweep-photos';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const bytesOf = (text) => new Uint8Array(Buffer.from(text));

function cached(name, content) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return { uri: file.uri, base64: Buffer.from(content).toString('base64') };
}

test('a picked photo is encoded anew, and no copy stays in the cache', async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [cached('picked.jpg', 'with GPS tags')] });
  const image = { saveAsync: async () => cached('encoded.jpg', 'small') };
  const resize = jest.fn(() => ({ renderAsync: async () => image }));
  ImageManipulator.manipulate.mockReturnValue({ resize });

  expect(await pickPhoto()).toEqual(bytesOf('small'));
  expect(resize).toHaveBeenCalledWith({ width: 512 });
  expect(filesHolding()).toEqual([]);
});

test('a file that is no photo is refused in the app’s own words, and leaves no copy', async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [cached('notes.jpg', 'text')] });
  // In a browser, the library rejects with its canvas.
  ImageManipulator.manipulate.mockReturnValue({
    resize: () => ({ renderAsync: () => Promise.reject({ nodeName: 'CANVAS' }) }),
  });
  await expect(pickPhoto()).rejects.toMatchObject({ code: 'notAPhoto' });
  expect(filesHolding()).toEqual([]);
});

test('cancelling the picker picks nothing', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickPhoto()).toBeNull();
});

test('a sweep keeps the photos that dogs have, and leaves other accounts alone', async () => {
  const photos = openPhotoStore('mine');
  const kept = await photos.add(bytesOf('kept'));
  const stray = await photos.add(bytesOf('stray'));
  await openPhotoStore('theirs').add(bytesOf('theirs'));
  const { db } = await openTestDb({ dogs: [aDog({ photoUri: kept })] });

  await sweepPhotos({ db, photos });

  expect(kept).not.toContain('/');
  expect([await photos.read(kept), await photos.read(stray)]).toEqual([bytesOf('kept'), null]);
  expect(filesHolding('theirs')).toHaveLength(1);
});

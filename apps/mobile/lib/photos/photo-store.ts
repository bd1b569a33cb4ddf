import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoStore } from './types';

/** Photos go by file name alone, because the app's folder moves with each update. */
export function openPhotoStore(accountKey: string): PhotoStore {
  const folder = new Directory(Paths.document, 'photos', accountKey);
  return {
    async add(jpeg) {
      const name = `${randomUUID()}.jpg`;
      folder.create({ intermediates: true, idempotent: true });
      new File(folder, name).write(jpeg);
      return name;
    },
    uriOf: (name) => new File(folder, name).uri,
    async read(name) {
      const file = new File(folder, name);
      return file.exists ? file.bytes() : null;
    },
    async keepOnly(names) {
      if (!folder.exists) return;
      if (names.length === 0) return folder.delete();
      for (const file of folder.list()) if (!names.includes(file.name)) file.delete();
    },
  };
}

import { fromByteArray, toByteArray } from 'base64-js';

import type { PhotoStore } from './types';

const PREFIX = 'data:image/jpeg;base64,';

/** A browser has no folder for them, so a photo's name is the photo itself, as a data URL. */
export const openPhotoStore = (): PhotoStore => ({
  add: async (jpeg) => PREFIX + fromByteArray(jpeg),
  uriOf: (name) => name,
  read: async (name) => toByteArray(name.slice(PREFIX.length)),
  keepOnly: async () => undefined,
});

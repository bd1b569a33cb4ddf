import { toByteArray } from 'base64-js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { discardCopy } from './discard-copy';

const PHOTO_WIDTH = 512;

/**
 * Lets the owner choose a photo, and returns it as a small JPEG, or null if they cancel.
 * Encoding it anew drops its GPS tags.
 */
export async function pickPhoto(): Promise<Uint8Array | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: true,
    aspect: [1, 1],
  });
  const picked = assets?.[0];
  if (!picked) return null;
  try {
    const resizing = ImageManipulator.manipulate(picked.uri).resize({ width: PHOTO_WIDTH });
    const image = await resizing.renderAsync();
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8, base64: true });
    discardCopy(saved.uri);
    return toByteArray(saved.base64 ?? '');
  } finally {
    discardCopy(picked.uri);
  }
}

import { toByteArray } from 'base64-js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { diskFaultOf, Failure } from '../errors';
import { discardCopy } from './discard-copy';

const PHOTO_WIDTH = 512;

/** Encoding a photo anew drops its GPS tags. */
async function shrink(uri: string): Promise<Uint8Array> {
  try {
    const resizing = ImageManipulator.manipulate(uri).resize({ width: PHOTO_WIDTH });
    const image = await resizing.renderAsync();
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8, base64: true });
    discardCopy(saved.uri);
    return toByteArray(saved.base64 ?? '');
  } finally {
    discardCopy(uri);
  }
}

/** Lets the owner choose a photo, and returns it as a small JPEG, or null if they cancel. */
export async function pickPhoto(): Promise<Uint8Array | null> {
  try {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsEditing: true,
      aspect: [1, 1],
    });
    return assets?.[0] ? await shrink(assets[0].uri) : null;
  } catch (error) {
    throw diskFaultOf(error) ? error : new Failure('notAPhoto');
  }
}

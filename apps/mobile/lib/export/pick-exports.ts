import type { Source } from '@rdt/archive';
import { getDocumentAsync } from 'expo-document-picker';

import { sourceOf } from './transfer-files';

/** Lets the owner choose files. None means that they cancelled. */
export async function pickExports(): Promise<Source[]> {
  // Of any type, since file providers disagree about what a zip or a JSON file is.
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
  return (assets ?? []).map(sourceOf);
}

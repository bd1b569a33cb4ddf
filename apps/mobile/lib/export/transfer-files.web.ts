import type { Source } from '@rdt/archive';
import type { DocumentPickerAsset } from 'expo-document-picker';

export function sourceOf({ name, uri, file }: DocumentPickerAsset): Source {
  URL.revokeObjectURL(uri);
  if (!file) throw new Error(`The browser gave no file for ${name}`);
  return { name, size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) };
}

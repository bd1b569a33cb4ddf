import type { Source } from '@rdt/archive';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

export function sourceOf({ name, uri }: DocumentPickerAsset): Source {
  const file = new File(uri);
  return { name, size: file.size, read: () => file.bytes() };
}

import { File } from 'expo-file-system';

/** Removes a copy that a picker or encoder left in the app's cache. */
export function discardCopy(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

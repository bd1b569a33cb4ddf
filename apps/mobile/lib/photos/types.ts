/** One account's photos. A dog's `photoUri` holds the name that `add` returned. */
export interface PhotoStore {
  add(jpeg: Uint8Array): Promise<string>;
  /** An address that an image view can show. */
  uriOf(name: string): string;
  read(name: string): Promise<Uint8Array | null>;
  keepOnly(names: readonly string[]): Promise<void>;
}

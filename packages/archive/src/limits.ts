export const MEGABYTE = 1024 * 1024;

/** In bytes, unpacked. Restore refuses more, and export stays within them. */
export interface Limits {
  /** One JSON file or photo, which has to fit in memory. */
  file: number;
  /** Everything in one zip. */
  zip: number;
}

export const LIMITS: Limits = { file: 64 * MEGABYTE, zip: 512 * MEGABYTE };

import { readFile } from 'node:fs/promises';

import JSZip from 'jszip';

import type { Owner } from './owner';

/** Taps an export button, and returns the zip with the text of each file in it. */
export async function downloadExport(owner: Owner, button = 'Export all data') {
  const [download] = await Promise.all([owner.page.waitForEvent('download'), owner.tap(button)]);
  const buffer = await readFile(await download.path());
  const files: Record<string, string> = {};
  for (const entry of Object.values((await JSZip.loadAsync(buffer)).files)) {
    files[entry.name] = await entry.async('string');
  }
  return { name: download.suggestedFilename(), buffer, files };
}

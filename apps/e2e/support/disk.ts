import type { Page } from '@playwright/test';

/** Makes every write of the browser's SQLite fail, or work again. */
export async function setDiskFull(page: Page, full: boolean) {
  await page.workers()[0]?.evaluate((isFull) => {
    const { prototype } = Reflect.get(globalThis, 'FileSystemSyncAccessHandle');
    prototype.workingWrite ??= prototype.write;
    // A short write is how a full disk shows.
    prototype.write = isFull ? () => 0 : prototype.workingWrite;
  }, full);
}

import { expect, type Page } from '@playwright/test';

/** Makes every write of the browser's SQLite fail, or work again. */
export async function setDiskFull(page: Page, full: boolean) {
  await page.workers()[0]?.evaluate((isFull) => {
    const { prototype } = Reflect.get(globalThis, 'FileSystemSyncAccessHandle');
    prototype.workingWrite ??= prototype.write;
    // A short write is how a full disk shows.
    prototype.write = isFull ? () => 0 : prototype.workingWrite;
  }, full);
}

/** What expo-sqlite puts before a database, in the file that holds it. */
const SLOT_HEADER = 4096;

/**
 * Closes the app, zeroes part of its largest database, and opens the app again. The part is some
 * bytes from the start, or each page that holds a text.
 */
export async function zeroOnDisk(page: Page, part: number | string) {
  const app = page.url();
  await page.goto(new URL('/health', app).href);
  const zero = () =>
    page.evaluate(
      async ({ part, skip }) => {
        const root = await Reflect.get(globalThis, 'navigator').storage.getDirectory();
        const slots = [];
        for await (const slot of (await root.getDirectoryHandle('expo-sqlite')).values()) {
          slots.push({ slot, bytes: new Uint8Array(await (await slot.getFile()).arrayBuffer()) });
        }
        const { slot, bytes } = slots.sort(
          (one, other) => other.bytes.length - one.bytes.length,
        )[0];
        const database = bytes.subarray(skip);
        const size = database[16] * 256;
        if (typeof part === 'number') database.fill(0, 0, part);
        else {
          for (let at = 0; at < database.length; at += size) {
            const onePage = database.subarray(at, at + size);
            if (new TextDecoder().decode(onePage).includes(part)) onePage.fill(0);
          }
        }
        const writable = await slot.createWritable();
        await writable.write(bytes);
        await writable.close();
      },
      { part, skip: SLOT_HEADER },
    );
  // The app's worker takes a moment to let go of the files.
  await expect(zero).toPass();
  await page.goto(app);
}

/** How many of the site's stored files hold the text. */
export const countFilesHolding = (page: Page, text: string): Promise<number> =>
  page.evaluate(async (wanted) => {
    const root = await Reflect.get(globalThis, 'navigator').storage.getDirectory();
    let count = 0;
    for await (const slot of (await root.getDirectoryHandle('expo-sqlite')).values()) {
      if ((await (await slot.getFile()).text()).includes(wanted)) count++;
    }
    return count;
  }, text);

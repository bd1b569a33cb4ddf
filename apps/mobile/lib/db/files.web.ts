/// <reference lib="dom.asynciterable" />
import { randomUUID } from 'expo-crypto';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { Failure } from '../errors';
import type { Connection } from './connection';

// expo-sqlite keeps each database, journal and temporary file in a slot: a file in its folder, with
// a header that names what it holds. It makes six, and counts them once, when it starts.
const SLOT_HEADER = 4096;
const DATABASES_PER_VISIT = 12;
const SLOTS_FOR_WRITING = 3;

/** Long enough for the page before a reload to let go. */
const LOCK_WAIT_MS = 2000;

const folder = async (name: 'expo-sqlite' | 'damaged') =>
  (await navigator.storage.getDirectory()).getDirectoryHandle(name, { create: true });

async function filesIn(directory: FileSystemDirectoryHandle): Promise<File[]> {
  const files = [];
  for await (const entry of directory.values()) {
    if (entry instanceof FileSystemFileHandle) files.push(entry.getFile());
  }
  return Promise.all(files);
}

async function addSlots(): Promise<void> {
  const slots = await folder('expo-sqlite');
  const free = (await filesIn(slots)).filter(({ size }) => size <= SLOT_HEADER);
  const lacking = { length: DATABASES_PER_VISIT + SLOTS_FOR_WRITING - free.length };
  await Promise.all(Array.from(lacking, () => slots.getFileHandle(randomUUID(), { create: true })));
}

/** The browser gives the storage to one tab. This one keeps the lock until it closes. */
function lockStorage(): Promise<void> {
  return new Promise((resolve, reject) => {
    const holdForever = () => new Promise(() => resolve());
    navigator.locks
      .request('log-storage', { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, holdForever)
      .catch(() => reject(new Failure('otherTab')));
  });
}

let claimed: Promise<void> | undefined;

/** Must come before any call of expo-sqlite. */
async function claimStorage(): Promise<void> {
  if (!claimed) await lockStorage();
  await (claimed ??= addSlots());
}

const opened = new Set<string>();

export async function connectTo(name: string): Promise<Connection> {
  await claimStorage();
  if (!opened.has(name) && opened.size >= DATABASES_PER_VISIT) throw new Failure('reloadPage');
  opened.add(name);
  return openDatabaseAsync(name);
}

export async function readDatabaseFile(name: string): Promise<Uint8Array> {
  for (const slot of await filesIn(await folder('expo-sqlite'))) {
    if (!(await slot.slice(0, SLOT_HEADER).text()).startsWith(`/${name}\0`)) continue;
    return new Uint8Array(await slot.slice(SLOT_HEADER).arrayBuffer());
  }
  throw new Error('No slot holds the database');
}

export const isSetAside = async (name: string): Promise<boolean> =>
  (await filesIn(await folder('damaged'))).some((mark) => mark.name === name);

export async function setAside(name: string): Promise<void> {
  await (await folder('damaged')).getFileHandle(name, { create: true });
}

export async function deleteDatabaseFiles(name: string): Promise<void> {
  await claimStorage();
  for (const suffix of ['-journal', '']) await deleteDatabaseAsync(name + suffix);
  if (await isSetAside(name)) await (await folder('damaged')).removeEntry(name);
}

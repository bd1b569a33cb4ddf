import { cpSync } from 'node:fs';
import path from 'node:path';

import { Paths } from '../doubles/expo-file-system';
import records from './records.json';

// `documents` is a phone's folder as release 1 left it when killed on a walk, with its last writes
// still in the write-ahead log. `records.json` is what that release read back. Neither ever changes.

// A reminder that was dismissed becomes one that is put off, and every other field stays.
const { exportReminderDismissed, ...user } = records.user;
export const RELEASE_1 = {
  ...records,
  user: { ...user, ...(exportReminderDismissed && { logsUntilReminder: 100 }) },
};

/** Puts those files on the test's phone. They belong to `RELEASE_1.user.email`. */
export const installRelease1 = (): void =>
  cpSync(path.join(__dirname, 'documents'), Paths.document.path, { recursive: true });

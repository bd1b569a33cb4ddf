import type { Database } from '../db/database';
import { storeError } from '../db/error-log';
import { phoneStamp } from '../time/phone-clock';
import { outlineError } from './outline-error';
import { noteErrorsWith } from './report-error';

/** Sends unexpected errors to this account's error log, which takes them if diagnostics is on. */
export const keepErrors = (db: Database): void =>
  noteErrorsWith(async (error) =>
    storeError(db, { occurredAt: phoneStamp(), message: outlineError(error) }),
  );

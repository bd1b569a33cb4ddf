import { FIRST_TABLES } from './0001-first-tables';
import { EVENTS_AND_PRACTICE } from './0002-events-and-practice';

/** In order: a file at `user_version` N has the first N. A released one never changes. */
export const MIGRATIONS: readonly string[] = [FIRST_TABLES, EVENTS_AND_PRACTICE];

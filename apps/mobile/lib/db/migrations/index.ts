import { FIRST_TABLES } from './0001-first-tables';

/** In order: a file at `user_version` N has the first N. A released one never changes. */
export const MIGRATIONS: readonly string[] = [FIRST_TABLES];

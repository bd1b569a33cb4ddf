import { CREATE_LOG } from './0001-create-log';

/** In order: a file at `user_version` N has the first N. A released one never changes. */
export const MIGRATIONS: readonly string[] = [CREATE_LOG];

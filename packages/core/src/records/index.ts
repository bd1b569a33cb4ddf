export * from './dog';
export * from './export-file';
export type { Rule } from './fields';
export * from './log-filter';
export * from './past';
export * from './reaction';
export * from './user';
export * from './walk';

export * from './samples';
export * from './simulate-history';

export * from './samples';
export * from './simulate-records';

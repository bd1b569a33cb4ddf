export * from './guidance';
export type { MedianRecovery } from './median-recovery';
export type { RecoverySummary } from './recovery-summary';
export type { RecoveryWeek } from './recovery-trend';
export * from './timer';

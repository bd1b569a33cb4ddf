export * from './advice';
export type { StripDay } from './day-strip';
export * from './home';
export * from './main-triggers';
export type { Lesson } from './next-time';
export type { Status } from './status';
export { type AboveMedianTip, type GeneralTip, homeTips, type RestTip, type Tip } from './tips';

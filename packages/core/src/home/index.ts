export * from './advice';
export type { StripDay } from './day-strip';
export * from './home';
export * from './main-triggers';
export type { Lesson } from './next-time';
export { type News, weeksSoFar } from './news';
export { type Bite, BITE_DAYS, type Status } from './status';

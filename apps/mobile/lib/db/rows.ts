import { type Dog, instantOf, type Reaction, readStamp, toLog, type Walk } from '@rdt/core';
import { getTableColumns, sql } from 'drizzle-orm';

import { dogs, reactions, users, walks } from './tables';

// A row is its record plus the derived columns that lists and statistics search by.

const STILL_RUNNING = Number.MAX_SAFE_INTEGER;

function omit<Columns extends object, Key extends keyof Columns>(columns: Columns, keys: Key[]) {
  const kept = Object.entries(columns).filter(([key]) => !keys.includes(key as Key));
  return Object.fromEntries(kept) as Omit<Columns, Key>;
}

export const dogColumns = omit(getTableColumns(dogs), ['userId']);
export const walkColumns = omit(getTableColumns(walks), ['at', 'until', 'day']);
export const reactionColumns = omit(getTableColumns(reactions), [
  'at',
  'day',
  'hour',
  'detailKey',
  'timerOff',
]);

export const dogRow = (dog: Dog) => ({ ...dog, userId: sql`(SELECT id FROM ${users})` });

export function walkRow(walk: Walk) {
  const { at, day } = readStamp(walk.startedAt);
  const end = walk.endedAt === null ? at : instantOf(walk.endedAt);
  return { ...walk, at, day, until: walk.state === 'active' ? STILL_RUNNING : end };
}

export function reactionRow(reaction: Reaction) {
  const { at, day, hour, detailKey } = toLog(reaction);
  return { ...reaction, at, day, hour, detailKey };
}

import type { SqlValue } from '../connection';

/** A query of a damaged file. It gives null for what cannot be read. */
export type Attempt = (source: string, params?: SqlValue[]) => Promise<SqlValue[][] | null>;

/** Up to `limit` rows in order of a whole-number key, from `from` on. Each starts with its key. */
type Read = (from: number, limit: number) => ReturnType<Attempt>;

type Keep = (rows: SqlValue[][]) => Promise<void>;

const MOST_ROWS = 200;

/** Reads up to the end, and returns null, or up to a damaged page, and returns the key there. */
async function readUpToDamage(read: Read, keep: Keep, from: number): Promise<number | null> {
  for (let limit = MOST_ROWS; from < Number.MAX_SAFE_INTEGER;) {
    const rows = await read(from, limit);
    if (!rows && limit === 1) return from;
    if (rows) {
      await keep(rows.map((row) => row.slice(1)));
      if (rows.length < limit) return null;
      from = Math.max(from, Number(rows.at(-1)?.[0])) + 1;
    }
    limit = rows ? Math.min(limit * 2, MOST_ROWS) : 1;
  }
  return null;
}

/** The first key past the damage. It looks in growing strides, then goes back over the last one. */
async function keyAfterDamage(read: Read, start: number): Promise<number | null> {
  for (let damaged = start; damaged < Number.MAX_SAFE_INTEGER;) {
    const next = damaged + 1 + Math.floor((damaged - start) / 8);
    if (await read(next, 1)) return next === damaged + 1 ? next : keyAfterDamage(read, damaged);
    damaged = next;
  }
  return null;
}

/** Hands every readable row of a table to `keep`, and says whether that was all of them. */
export async function readTable(attempt: Attempt, table: string, columns: string, keep: Keep) {
  const read: Read = (from, limit) =>
    attempt(`SELECT rowid, ${columns} FROM ${table} WHERE rowid >= ? ORDER BY rowid LIMIT ?`, [
      from,
      limit,
    ]);
  let stuck = await readUpToDamage(read, keep, 0);
  const whole = stuck === null;
  while (stuck !== null) {
    const next = await keyAfterDamage(read, stuck);
    stuck = next === null ? null : await readUpToDamage(read, keep, next);
  }
  return whole;
}

/** The same for one walk's route. Its keys are too far apart to search, so it is read from both ends. */
export async function readRouteOf(attempt: Attempt, walkId: SqlValue, columns: string, keep: Keep) {
  const fromEnd = (key: string, order: string) =>
    readUpToDamage(
      (from, limit) =>
        attempt(
          `SELECT ${key}, ${columns} FROM routePoints WHERE walkId = ? AND ${order} LIMIT ?`,
          [walkId, from, limit],
        ),
      keep,
      Number.MIN_SAFE_INTEGER,
    );
  if ((await fromEnd('at', 'at >= ? ORDER BY at')) === null) return true;
  await fromEnd('-at', 'at <= -? ORDER BY at DESC');
  return false;
}

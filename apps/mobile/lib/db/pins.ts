import { type Category, horizonOf } from '@rdt/core';
import { sql } from 'drizzle-orm';

import type { Pin } from '../map/markers';
import type { Database } from './database';
import { reactionsByKind, type Search } from './filter-sql';

type PinRow = [id: string, at: number, category: Category, score: number, lat: number, lng: number];

/** A pin for each matching reaction that has a place, and the number of those that have none. */
export const readPins = (db: Database, search: Search) =>
  db.read(async (tx): Promise<{ pins: Pin[]; unlocated: number }> => {
    // One JSON text crosses from SQLite several times faster than thousands of rows.
    const [count, json] = await tx.get<[number, string]>(sql`
      SELECT count(*), json_group_array(json_array(id, at, triggerCategory, score, lat, lng))
        FILTER (WHERE lat IS NOT NULL AND lng IS NOT NULL)
      ${reactionsByKind(search, { latest: horizonOf(search.now) })}`);
    const pins = (JSON.parse(json) as PinRow[]).map((row) => ({
      id: row[0],
      at: row[1],
      category: row[2],
      score: row[3],
      lat: row[4],
      lng: row[5],
    }));
    return { pins, unlocated: count - pins.length };
  });

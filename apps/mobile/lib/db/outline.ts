import {
  CATEGORIES,
  type Category,
  CHANGE_WINDOW_DAYS,
  type Clock,
  datedEvents,
  type Day,
  type DogEvent,
  ENOUGH_REACTIONS,
  type Extent,
  horizonOf,
  type Outline,
} from '@rdt/core';
import { getTableColumns } from 'drizzle-orm';

import type { Tx } from './database';
import { events } from './tables';

/** The `+` keeps SQLite on the indexes by day. */
const SO_FAR = 'dogId = asked.dog AND +at <= asked.horizon';

/** An `Extent` as JSON. Each end is found by walking an index from there, until enough are seen. */
const extentOf = (logs: string) => `json_object(
  'opening', (SELECT day FROM reactions AS opener WHERE ${logs} AND NOT isPractice
    AND (SELECT day FROM reactions WHERE ${logs} AND NOT isPractice AND day >= opener.day
      ORDER BY day LIMIT 1 OFFSET ${ENOUGH_REACTIONS - 1}) < day + ${CHANGE_WINDOW_DAYS}
    ORDER BY day LIMIT 1),
  'latestDays', json((SELECT json_group_array(day) FROM
    (SELECT day FROM reactions WHERE ${logs} ORDER BY day DESC LIMIT ${ENOUGH_REACTIONS}))))`;

const EVENT_FIELDS = Object.keys(getTableColumns(events)).map((name) => `'${name}', ${name}`);

// A fixed text: the query builder would take longer to put it together than SQLite to run it.
const OUTLINE = `SELECT
    (SELECT day FROM reactions WHERE ${SO_FAR} ORDER BY day LIMIT 1),
    (SELECT day FROM walks WHERE ${SO_FAR} ORDER BY day LIMIT 1),
    (SELECT day FROM walks WHERE ${SO_FAR} ORDER BY day DESC LIMIT 1),
    ${extentOf(SO_FAR)},
    (SELECT json_group_object(category.value,
        ${extentOf(`${SO_FAR} AND triggerCategory = category.value`)})
      FROM json_each(asked.categories) AS category),
    (SELECT json_group_array(json_object(${EVENT_FIELDS.join()}))
      FROM events WHERE dogId = asked.dog)
  FROM (SELECT ? AS dog, ? AS horizon, ? AS categories) AS asked`;

type OutlineRow = [Day | null, Day | null, Day | null, string, string, string];

/** Where the dog's history begins and ends, overall and for each category, and its events. */
export async function selectOutline(tx: Tx, dogId: string, clock: Clock): Promise<Outline> {
  const [row] = await tx.plain(OUTLINE, [dogId, horizonOf(clock.at), JSON.stringify(CATEGORIES)]);
  const [firstLog, firstWalk, lastWalk, ofAll, ofCategories, itsEvents] = row as OutlineRow;
  const all = JSON.parse(ofAll) as Extent;
  const days = [firstLog, firstWalk, lastWalk, ...all.latestDays].filter((day) => day !== null);
  return {
    firstDay: days.length > 0 ? Math.min(...days) : null,
    lastDay: days.length > 0 ? Math.max(...days) : null,
    enoughData: all.latestDays.length >= ENOUGH_REACTIONS,
    everWalked: firstWalk !== null,
    extents: { all, ...(JSON.parse(ofCategories) as Record<Category, Extent>) },
    events: datedEvents(JSON.parse(itsEvents) as DogEvent[], clock),
  };
}

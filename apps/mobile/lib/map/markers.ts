import {
  type Category,
  instantOf,
  type Position,
  type Reaction,
  SCORE_BANDS,
  scoreBand,
} from '@rdt/core';
import Supercluster from 'supercluster';

import { offsetFrom, type Point, worldWidth } from './camera';

/** The little of a reaction that the map needs until it is tapped. */
export interface Pin extends Position {
  id: string;
  at: number;
  category: Category;
  score: number;
}

/** One pin, or several that would cover each other. */
export interface Marker extends Position {
  key: string;
  pins: [Pin, ...Pin[]];
}

/** In points: pins nearer to each other than this become one marker. */
export const CLUSTER_RADIUS = 52;
const CELL = CLUSTER_RADIUS / 2;

export const pinsOf = (reactions: readonly Reaction[]): Pin[] =>
  reactions.flatMap(({ id, occurredAt, triggerCategory: category, score, lat, lng }) =>
    lat === null || lng === null
      ? []
      : { id, at: instantOf(occurredAt), category, score, lat, lng },
  );

/** How many of the pins have each colour, hardest first. Colours that none has are left out. */
export function mixOf(pins: readonly Pin[]) {
  const counts = { calm: 0, moderate: 0, high: 0 };
  for (const { score } of pins) counts[scoreBand(score)]++;
  const mix = SCORE_BANDS.map((band) => ({ band, count: counts[band] }));
  return mix.filter(({ count }) => count > 0).reverse();
}

/** So that one hard reaction among hundreds of calm ones still shows. */
const LEAST_SHARE = 0.06;

/** Each colour's part of a ring, as shares of the whole way round. */
export function ringOf(mix: ReturnType<typeof mixOf>) {
  const total = mix.reduce((sum, { count }) => sum + count, 0);
  const free = 1 - LEAST_SHARE * mix.length;
  let end = 0;
  return mix.map(({ band, count }) => {
    const share = LEAST_SHARE + (free * count) / total;
    end += share;
    return { band, start: end - share, share };
  });
}

/** The part of the world, at one zoom, within `reach` points of a point. */
export interface Area extends Point {
  zoom: number;
  reach: Point;
}

/** One cheap pass that leaves the clustering a few hundred cells, however many pins there are. */
function cellsIn(pins: readonly Pin[], area: Area): Marker['pins'][] {
  const offsetOf = offsetFrom(area, worldWidth(area.zoom));
  const cells = new Map<number, Marker['pins']>();
  for (const pin of pins) {
    const { x, y } = offsetOf(pin);
    if (Math.abs(x) > area.reach.x || Math.abs(y) > area.reach.y) continue;
    // Counted from the world's corner, so that the cells stay put as the area moves.
    const key = Math.floor((area.x + x) / CELL) * 2 ** 24 + Math.floor((area.y + y) / CELL);
    const cell = cells.get(key);
    if (cell) cell.push(pin);
    else cells.set(key, [pin]);
  }
  return [...cells.values()];
}

/** A marker stands on the first of its pins, around which the others were gathered. */
export function markersIn(pins: readonly Pin[], area: Area): Marker[] {
  type Group = { cells: Marker['pins'][] };
  const index = new Supercluster<Group, Group>({
    // One level as large as the world is now. A tree of them all costs twenty times as much.
    maxZoom: 0,
    extent: worldWidth(area.zoom),
    radius: CLUSTER_RADIUS,
    reduce: (group, other) => (group.cells = group.cells.concat(other.cells)),
  }).load(
    cellsIn(pins, area).map((cell) => ({
      type: 'Feature',
      properties: { cells: [cell] },
      geometry: { type: 'Point', coordinates: [cell[0].lng, cell[0].lat] },
    })),
  );
  return index.getClusters([-180, -90, 180, 90], 0).map(({ properties }) => {
    const gathered = ([] as Pin[]).concat(...properties.cells) as Marker['pins'];
    const { id, lat, lng } = gathered[0];
    return { key: `${id} ${gathered.length}`, lat, lng, pins: gathered };
  });
}

import { HOUR, SECOND } from './stamp';

export interface Position {
  lat: number;
  lng: number;
}

export interface TimedPosition extends Position {
  at: number;
}

/** What the phone's location service reports. */
export interface Fix extends TimedPosition {
  /** In metres. */
  accuracy: number | null;
}

/** A walk that runs longer than this was forgotten, and is completed for the owner. */
export const LONGEST_WALK = 6 * HOUR;
/** A reaction takes a fix from this near to the press, before or after. */
export const FIX_WINDOW = 30 * SECOND;
export const WORST_ACCURACY_METRES = 100;

const SAMPLE_INTERVAL = 10 * SECOND;
const SAMPLE_METRES = 15;
const EARTH_RADIUS_METRES = 6_371_000;

const radians = (degrees: number) => (degrees * Math.PI) / 180;

export function metresBetween(a: Position, b: Position): number {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.sqrt(haversine));
}

/** A receiver with no fix yet may report (0, 0). */
const isTrustworthy = ({ lat, lng, accuracy }: Fix): boolean =>
  Math.abs(lat) <= 90 &&
  Math.abs(lng) <= 180 &&
  (lat !== 0 || lng !== 0) &&
  accuracy !== null &&
  accuracy >= 0 &&
  accuracy <= WORST_ACCURACY_METRES;

export const locatesPress = (fix: Fix, pressedAt: number): boolean =>
  isTrustworthy(fix) && Math.abs(fix.at - pressedAt) <= FIX_WINDOW;

/**
 * Which of the fixes to add to a walk's route: one every 10 s or 15 m, by their own timestamps.
 * Batches come late, unsorted and overlapping, so `stored` holds the points around them.
 */
export function samplesToAdd(
  fixes: readonly Fix[],
  stored: readonly TimedPosition[],
  walkStart: number,
): TimedPosition[] {
  const usable = fixes.filter(
    (fix) => isTrustworthy(fix) && fix.at >= walkStart && fix.at <= walkStart + LONGEST_WALK,
  );
  const isStored = new Set(stored);
  const added: TimedPosition[] = [];
  let last: TimedPosition | undefined;
  for (const point of [...stored, ...usable].sort((a, b) => a.at - b.at)) {
    if (!isStored.has(point)) {
      const isDue =
        !last ||
        point.at - last.at >= SAMPLE_INTERVAL ||
        (point.at > last.at && metresBetween(last, point) >= SAMPLE_METRES);
      if (!isDue) continue;
      added.push(point);
    }
    last = point;
  }
  return added;
}

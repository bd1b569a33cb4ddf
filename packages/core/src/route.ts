import { HOUR, MINUTE, SECOND } from './stamp';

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
/** Two clocks that differ by less than this are taken to agree. */
export const CLOCK_SLACK = MINUTE;
/** This many fixes that agree with each other outvote fewer points that lie elsewhere. */
export const QUORUM = 3;

const SAMPLE_INTERVAL = 10 * SECOND;
const SAMPLE_METRES = 15;
const EARTH_RADIUS_METRES = 6_371_000;
// In metres a second.
const SPRINTING = 10;
const DRIVING = 50;
/** Allows for the error of the point that a fix is compared with. */
const DRIFT_METRES = 50;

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

/** Whether someone at `point` could also have been at the fix. */
export const isWithinReach = (point: TimedPosition, fix: Fix, speed = SPRINTING): boolean =>
  metresBetween(point, fix) <=
  DRIFT_METRES + (fix.accuracy ?? 0) + (speed * Math.abs(fix.at - point.at)) / SECOND;

/** A receiver may keep its own time. Fixes that it dates in the future are moved to the present. */
export function onPhoneClock(fixes: readonly Fix[], now: number): Fix[] {
  const lead = fixes.reduce((most, { at }) => Math.max(most, at - now), 0);
  return fixes.map((fix) =>
    lead > CLOCK_SLACK && fix.at > now ? { ...fix, at: fix.at - lead } : fix,
  );
}

const isDue = (last: TimedPosition | undefined, fix: Fix): boolean =>
  !last ||
  fix.at - last.at >= SAMPLE_INTERVAL ||
  (fix.at > last.at && metresBetween(last, fix) >= SAMPLE_METRES);

/** How many of the route's last points were the wild ones, now that a quorum starts at `fix`. */
function countOutvoted(route: readonly TimedPosition[], fix: Fix): number {
  const newestFirst = route.slice(-QUORUM).reverse();
  const sound = newestFirst.findIndex((point) => isWithinReach(point, fix));
  if (sound >= 0) return sound;
  return route.length < QUORUM ? route.length : 0;
}

export interface RouteChange {
  added: TimedPosition[];
  /** Stored points that later fixes have shown to be wrong. */
  removed: TimedPosition[];
  /** The newest fix that was believed, whether or not a point was due. */
  latest: Fix | null;
  /** Fixes too far off to have walked to. Given again with the next batch, they may gain a quorum. */
  doubted: Fix[];
}

/**
 * What the fixes do to a walk's route: a point every 10 s or 15 m, by their own timestamps.
 * Batches come late, unsorted and overlapping, so `stored` holds the points among them, in order,
 * and `QUORUM` more before those.
 */
export function extendRoute(
  stored: readonly TimedPosition[],
  fixes: readonly Fix[],
  walkStart: number,
): RouteChange {
  const usable = fixes.filter((fix) => {
    const next = stored.find(({ at }) => at >= fix.at);
    const isOnWalk = fix.at >= walkStart && fix.at <= walkStart + LONGEST_WALK;
    return isOnWalk && isTrustworthy(fix) && (!next || isWithinReach(next, fix));
  });
  const steps = [
    ...stored.map((point) => ({ point, fix: null })),
    ...usable.map((fix) => ({ point: fix, fix })),
  ].sort((a, b) => a.point.at - b.point.at);

  const route: TimedPosition[] = [];
  // A first fix is often one from just before the start: too early for the route, but not for a pin.
  const isEarly = (fix: Fix) => fix.at < walkStart && locatesPress(fix, walkStart);
  let latest = (stored.length === 0 && fixes.find(isEarly)) || null;
  let doubted: Fix[] = [];
  function believe(fix: Fix) {
    if (isDue(route.at(-1), fix)) route.push(fix);
    latest = fix;
    doubted = [];
  }

  for (const { point, fix } of steps) {
    const [last, previous] = [route.at(-1), doubted.at(-1)];
    if (!fix) route.push(point);
    else if (!last || isWithinReach(last, fix)) believe(fix);
    else if (!previous || !isWithinReach(previous, fix, DRIVING)) doubted = [fix];
    else if (fix.at > previous.at) doubted.push(fix);

    if (doubted[0] && doubted.length === QUORUM) {
      route.length -= countOutvoted(route, doubted[0]);
      doubted.forEach(believe);
    }
  }
  const added = route.filter((point) => !stored.includes(point));
  return { added, removed: stored.filter((point) => !route.includes(point)), latest, doubted };
}

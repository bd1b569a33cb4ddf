import { HOUR, MINUTE } from '@rdt/core';

import type { Profile } from './profile';
import type { Random } from './random';

/** A walk as it happened, before anyone wrote it down. */
export interface Outing {
  id: string;
  start: number;
  end: number;
  /** Whether the owner bothers with "Stayed calm" on this walk. */
  tapsCalm: boolean;
  positionAt: (at: number) => { lat: number; lng: number };
}

const FIRST_HOUR = 7;
const LAST_HOUR = 17.5;
const METRES_A_MINUTE = 55;
const METRES_A_DEGREE = 111_320;

const sixDecimals = (degrees: number) => Math.round(degrees * 1e6) / 1e6;

/** An uneven loop that starts and ends at `from`, as a position for each fraction of the way. */
function loop(random: Random, from: Profile['start'], metres: number) {
  const bearing = random.pick([0.4, 2.3, 4.4]) + random.normal(0.15);
  const bends = 2 + random.below(4);
  const radius = metres / (2 * Math.PI) / METRES_A_DEGREE;
  return (fraction: number) => {
    const turned = 2 * Math.PI * fraction;
    const reach = 1 + 0.15 * Math.sin(bends * turned);
    const north = radius * (Math.cos(bearing) - reach * Math.cos(bearing + turned));
    const east = radius * (Math.sin(bearing) - reach * Math.sin(bearing + turned));
    return {
      lat: sixDecimals(from.lat + north),
      lng: sixDecimals(from.lng + east / Math.cos((from.lat * Math.PI) / 180)),
    };
  };
}

/** The walk in one of a day's `slots`, which are spread from morning to evening and never overlap. */
export function planOuting(
  random: Random,
  profile: Profile,
  { id, midnight, slot, slots }: { id: string; midnight: number; slot: number; slots: number },
): Outing {
  const spacing = ((LAST_HOUR - FIRST_HOUR) * HOUR) / Math.max(1, slots - 1);
  const room = Math.min(spacing, 2 * HOUR);
  const wholeMinutes = (time: number) => Math.floor(time / MINUTE) * MINUTE;
  const start =
    midnight + wholeMinutes(FIRST_HOUR * HOUR + slot * spacing + random.between(0, 0.55) * room);
  const length = Math.max(MINUTE, wholeMinutes(random.between(0.17, 0.42) * room));
  const path = loop(random, profile.start, (length / MINUTE) * METRES_A_MINUTE);
  return {
    id,
    start,
    end: start + length,
    tapsCalm: random.chance(0.35),
    positionAt: (at) => path((at - start) / length),
  };
}

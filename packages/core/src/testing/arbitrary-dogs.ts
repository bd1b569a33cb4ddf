import fc from 'fast-check';

import { clockAt } from '../calendar';
import { CATEGORIES } from '../categories';
import { DISTANCES } from '../distances';
import { within } from '../insights/span';
import { DAY, instantOf, MINUTE, stampAt } from '../stamp';
import { event, reaction, walk } from './example-logs';

export const RUNS = { seed: 20261129, numRuns: 120 };

const offset = fc.constantFrom(-720, -480, -210, 0, 60, 345, 840);
const minutesBack = fc.oneof(
  ...[1, 30, 60, 100, 400].map((days) => fc.noBias(fc.nat((days * DAY) / MINUTE))),
);

const entry = fc.record({
  back: minutesBack,
  offset,
  score: fc.noBias(fc.integer({ min: 1, max: 7 })),
  followUp: fc.option(fc.nat(70), { freq: 2 }),
  fields: fc.record({
    triggerCategory: fc.constantFrom('dog', 'dog', 'dog', ...CATEGORIES),
    triggerDetail: fc.constantFrom(
      null,
      'Off lead',
      ' off  LEAD',
      'Large',
      'Large, off lead',
      ',',
      '__proto__',
    ),
    distanceBand: fc.constantFrom(...DISTANCES),
    scoreSource: fc.constantFrom('chosen', 'chosen', 'chosen', 'chosen', 'preset', 'calmTap'),
    recoveryMinutes: fc.option(fc.constantFrom(0, 5, 10, 25, 60, 61, 240), { freq: 2 }),
    isPractice: fc.constantFrom(false, false, false, false, true),
    walkId: fc.constantFrom(null, 'walk'),
  }),
});

/** Records from any time zone, up to a present in any other. Near triggers score higher. */
export const anyDog = fc
  .record({
    now: fc.noBias(fc.nat((400 * DAY) / MINUTE)),
    offset,
    firstWeekday: fc.constantFrom(0, 1, 6),
    weeks: fc.constantFrom(4, 12, 52),
    entries: fc.oneof(
      fc.array(entry, { maxLength: 8 }),
      fc.array(entry, { maxLength: 120, size: 'max' }),
    ),
    events: fc.array(fc.nat(150), { maxLength: 2 }),
    walks: fc.array(fc.record({ back: minutesBack, offset }), { maxLength: 30, size: 'max' }),
  })
  .map((dog) => {
    const now = instantOf('2026-01-01T00:00:00Z') + dog.now * MINUTE;
    const stamp = ({ back, offset }) => stampAt(now - Math.max(0, back) * MINUTE, offset);
    return {
      now: stampAt(now, dog.offset),
      clock: clockAt(stampAt(now, dog.offset), dog.firstWeekday),
      weeks: dog.weeks,
      events: dog.events.map((days) =>
        event(0, { date: stamp({ back: (days * DAY) / MINUTE, offset: 0 }).slice(0, 10) }),
      ),
      walks: dog.walks.map((time) => walk(stamp(time))),
      reactions: dog.entries.flatMap(({ score, followUp, fields, ...time }) => {
        const near = fields.distanceBand === 'lt5' ? 3 : 0;
        const first = reaction(stamp(time), score + near, fields);
        if (followUp === null) return [first];
        const later = stamp({ ...time, back: time.back - followUp });
        return [first, reaction(later, score + 3, { triggerDetail: fields.triggerDetail })];
      }),
    };
  });

/** What a loader supplies when asked for these spans. */
export function loadedFor(timeline, clock, spans) {
  const read = (items) => {
    const kept = new Set(spans.flatMap((span) => within(items, span, clock)));
    return items.filter((item) => kept.has(item));
  };
  return { ...timeline, logs: read(timeline.logs), walks: read(timeline.walks) };
}

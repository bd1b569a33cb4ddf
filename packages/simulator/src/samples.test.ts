import {
  behavioursFor,
  clockAt,
  computeInsights,
  exportFileSchema,
  instantOf,
  isUnfinished,
  progressOf,
  situationKey,
  summariseHome,
  timelineOf,
} from '@rdt/core';
import { describe, expect, test } from 'vitest';

import { SAMPLE_NAMES, sampleDog } from './samples';

const STORIES = {
  'dog-reactive': { verdict: 'improving', patterns: ['detail:dog:offlead', 'distance:5to15'] },
  'people-reactive': {
    verdict: 'steady',
    patterns: ['detail:person:reachingout', 'timeOfDay:evening'],
  },
  'noise-reactive': { verdict: 'worsening', patterns: ['detail:noise:fireworks'] },
  'unpredictable-reactive': { verdict: 'improving', patterns: ['stacking'] },
  mixed: { verdict: 'steady', patterns: ['detail:vehicle:skateboard', 'distance:5to15'] },
  'two-years': { verdict: 'steady', patterns: ['detail:dog:offlead'] },
};

describe.each([
  '2026-11-23T00:00:00+01:00',
  '2027-03-04T08:05:00-08:00',
  '2027-07-11T23:59:00+05:45',
])('at %s', (now) => {
  const files = Object.fromEntries(SAMPLE_NAMES.map((name) => [name, sampleDog(name, now)]));

  test.each(SAMPLE_NAMES)('the %s dog is a valid export that ends by then', (name) => {
    const file = files[name];
    expect(exportFileSchema.parse(file)).toEqual(file);
    const stamps = JSON.stringify(file).match(/\d{4}-\d\d-\d\dT[^"]+/g);
    expect(stamps.filter((stamp) => instantOf(stamp) > instantOf(now))).toEqual([]);
    expect(file.reactions.filter(isUnfinished)).toHaveLength(2);
    expect(file.walks.length === 0).toBe(name === 'noise-reactive');

    for (const { occurredAt, walkId, behaviours, triggerCategory } of file.reactions) {
      const walk = file.walks.find((w) => w.startedAt <= occurredAt && occurredAt <= w.endedAt);
      expect(walkId).toBe(walk?.id ?? null);
      expect(behavioursFor(triggerCategory)).toEqual(expect.arrayContaining(behaviours));
    }
  });

  test.each(SAMPLE_NAMES)('the %s dog shows its progress and its planted patterns', (name) => {
    const records = timelineOf(files[name], clockAt(now));
    const { change, patterns } = computeInsights(records, clockAt(now), 12);
    expect(change.verdict.kind).toBe(STORIES[name].verdict);
    expect(patterns.map(({ situation }) => situationKey(situation))).toEqual(
      expect.arrayContaining(STORIES[name].patterns),
    );
    const { status } = summariseHome(records, clockAt(now), { recovering: false });
    expect(status.kind === 'rest').toBe(name === 'noise-reactive');
  });

  test('Bramble has clearly changed, Juno has with dogs, and Maple has since the start', () => {
    const of = (name) => progressOf(timelineOf(files[name], clockAt(now)), clockAt(now));
    const cards = [
      of('dog-reactive').change,
      of('mixed').categoryChanges[0],
      of('two-years').longView,
    ];
    for (const { verdict } of cards)
      expect(verdict).toMatchObject({ kind: 'improving', strength: 'clear' });
  });

  test('between them they hold events, practice, several details, a snap and a bite', () => {
    const reactions = Object.values(files).flatMap((file) => file.reactions);
    expect(files['two-years'].events.map(({ kind }) => kind)).toContain('medication');
    expect(reactions.some(({ isPractice }) => isPractice)).toBe(true);
    expect(reactions.map(({ triggerDetail }) => triggerDetail)).toContain('Off lead, Large');
    expect(reactions.flatMap(({ behaviours }) => behaviours)).toEqual(
      expect.arrayContaining(['snap', 'bite']),
    );
  });
});

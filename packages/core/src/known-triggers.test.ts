import { expect, test } from 'vitest';

import { distinctDetails } from './details';
import { knownDetails, likelyCategories, readKnownTrigger } from './known-triggers';

test.each([
  ['noise', { category: 'noise', detail: null }],
  ['vehicle:skateboards', { category: 'vehicle', detail: 'skateboards' }],
  ['Noise : alarm at 7:30', { category: 'noise', detail: 'alarm at 7:30' }],
  ['Umbrellas', { category: 'other', detail: 'Umbrellas' }],
])('reads %s', (entry, trigger) => {
  expect(readKnownTrigger(entry)).toEqual(trigger);
});

test('custom entries are offered under their own category', () => {
  expect(knownDetails(['vehicle', 'vehicle:Trams', 'noise:Drills'], 'vehicle')).toEqual(['Trams']);
});

test('the likeliest category is the commonest lately, else the first known, else Dog', () => {
  expect(likelyCategories(['person'], ['noise', 'person'])).toEqual(['person', 'noise']);
  expect(likelyCategories([], ['vehicle:Trams', 'noise'])).toEqual(['vehicle', 'noise']);
  expect(likelyCategories([], [])).toEqual(['dog']);
});

test('details that differ only in case or spacing are one', () => {
  expect(distinctDetails(['Off lead', ' off  LEAD', 'Door bell', 'doorbell'])).toEqual([
    'Off lead',
    'Door bell',
  ]);
});

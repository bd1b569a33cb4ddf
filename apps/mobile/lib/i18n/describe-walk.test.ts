import { asCalmTap } from '@rdt/core';

import { aReaction } from '@/testing/records';

import { describeOutcome, joinNames } from './describe-walk';

test.each([
  [0, [], 'No reactions logged'],
  [2, [], '2 calm moments, no reactions'],
  [3, [4, 2], '3 calm moments, nothing above 4'],
  [0, [1, 6], '2 reactions, nothing above 6'],
  [0, [7], '1 reaction, scored 7'],
  [1, [3, 9], '1 calm moment and 2 reactions, up to 9'],
])('%i calm taps and scores %j come to “%s”', (calmTaps, scores, outcome) => {
  const taps = Array.from({ length: calmTaps }, () => asCalmTap(aReaction()));
  expect(describeOutcome([...taps, ...scores.map((score) => aReaction({ score }))])).toBe(outcome);
});

test('names are listed as they are spoken', () => {
  const dogs = ['Biscuit', 'Pip', 'Rex'].map((name) => ({ name }));
  expect([1, 2, 3].map((count) => joinNames(dogs.slice(0, count)))).toEqual([
    'Biscuit',
    'Biscuit and Pip',
    'Biscuit, Pip and Rex',
  ]);
});

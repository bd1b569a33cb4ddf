import { aReaction } from '@/testing/records';

import { describeOutcome, joinNames } from './describe-walk';

test.each([
  [0, [], 'No reactions logged'],
  [2, [], '2 calm moments, no reactions'],
  [3, [4, 2], '3 calm moments, nothing above 4'],
  [0, [1, 6], 'Nothing above 6'],
  [0, [7], 'Highest score 7'],
  [1, [3, 9], '1 calm moment, and a highest score of 9'],
])('%i calm taps and scores %j come to “%s”', (calmTaps, scores, outcome) => {
  const taps = Array.from({ length: calmTaps }, () =>
    aReaction({ score: 1, scoreSource: 'calmTap' }),
  );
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

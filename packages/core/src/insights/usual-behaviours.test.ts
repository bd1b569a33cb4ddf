import { expect, test } from 'vitest';

import { usualBehaviours } from './usual-behaviours';

test('counts each behaviour once a reaction, among the reactions that name any', () => {
  expect(usualBehaviours([['pull', 'bark', 'bark'], [], ['hide', 'bark']])).toEqual([
    { behaviour: 'bark', count: 2, share: 1 },
    { behaviour: 'hide', count: 1, share: 0.5 },
    { behaviour: 'pull', count: 1, share: 0.5 },
  ]);
});

import { expect, test } from 'vitest';

import { hasDetail, toggleDetail } from './details';

test.each([
  [null, 'Off lead', 'Off lead'],
  ['Off lead', 'Large', 'Off lead, Large'],
  ['A husky, ', 'Large', 'A husky, Large'],
  ['off  LEAD,Large', 'Off lead', 'Large'],
  ['Large', 'Large', null],
])('%j with %j tapped is %j', (text, detail, result) => {
  expect(toggleDetail(text, detail)).toBe(result);
});

test('a detail is not found inside a longer one', () => {
  expect(hasDetail('Caravan, Large', 'Car')).toBe(false);
  expect(hasDetail('Caravan, Large', 'large')).toBe(true);
});

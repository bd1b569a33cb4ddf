import { expect, test } from 'vitest';

import { clock, daysAgo, reaction, timeline } from '../testing/example-logs';
import { busiestHour } from './hours';
import { computeInsights } from './insights';

test.each([
  [[8, 17, 17], 17],
  [[8, 8, 17, 17], undefined],
  [[], undefined],
])('of logs at %j, the busiest hour is %s', (hours, busiest) => {
  const logs = hours.map((hour) => reaction(daysAgo(1, hour), 5));
  expect(busiestHour(computeInsights(timeline(logs), clock, 12).hours)?.hour).toBe(busiest);
});

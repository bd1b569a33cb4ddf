import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { jsonLines, workplace } from './testing/run-command';

test('writes six dogs up to the present, which the insights command reads', () => {
  const { folder, run } = workplace();
  expect(run('sample').status).toBe(0);
  const files = readdirSync(join(folder, 'samples')).map((name) => join('samples', name));
  const reports = jsonLines(run('insights', ...files).stdout);

  expect(new Set(reports.map(({ dogId }) => dogId)).size).toBe(6);
  for (const { week, change } of reports) {
    expect(week.reactions).toBeGreaterThan(0);
    expect(change).not.toBeNull();
  }
  expect(reports.find(({ dogId }) => dogId === 'sample-two-years')).toMatchObject({
    longView: 'improving',
    longViewIsClear: true,
    categories: [{ category: 'dog', longView: 'improving' }, { category: 'vehicle' }],
    events: [0, 1, 2, 3].map((index) => ({
      id: `sample-two-years-event-${index}`,
      change: expect.any(String),
      changeIsClear: expect.any(Boolean),
    })),
    practice: { count: expect.any(Number), distance: '5to15' },
  });
  expect(reports.flatMap(({ patterns }) => patterns)).toContainEqual({
    kind: 'stacking',
    inside: { count: expect.any(Number), averageScore: expect.any(Number) },
    outside: { count: expect.any(Number), averageScore: expect.any(Number) },
  });
});

test('creates the folder that it is given', () => {
  const { folder, run } = workplace();
  run('sample', 'my dogs/simulated');
  expect(readdirSync(join(folder, 'my dogs/simulated'))).toHaveLength(6);
});

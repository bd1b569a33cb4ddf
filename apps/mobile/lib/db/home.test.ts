import { clockAt, DAY, instantOf, stampAt } from '@rdt/core';

import { aReaction, NOW, openTestDb } from '@/testing/records';

import { loadHome, unfinishedPage, walksSince } from './home';
import { addReaction } from './reactions';
import { walkRow } from './rows';
import { walks } from './tables';

const clock = clockAt(NOW);
const daysAgo = (days) => stampAt(instantOf(NOW) - days * DAY, 120);

async function logOf(reactions, wonWalks = []) {
  const { db } = await openTestDb();
  for (const [days, fields] of reactions) {
    await addReaction(db, aReaction({ occurredAt: daysAgo(days), ...fields }));
  }
  for (const days of wonWalks) {
    const at = daysAgo(days);
    const walk = { id: `${days}`, dogId: 'dog', startedAt: at, endedAt: at, updatedAt: at };
    await db.write((tx) =>
      tx.insert(walks).values(walkRow({ ...walk, state: 'completed', isWin: true })),
    );
  }
  return db;
}

test.each([
  [0, ['growl', 'bite'], 'bite'],
  [2, ['bite'], 'bite'],
  [3, ['bite'], 'change'],
  [1, ['snap'], 'change'],
  [1, ['nearly a "bite"'], 'change'],
])('%i days after %j, the status is %s', async (days, behaviours, kind) => {
  const db = await logOf([[days, { behaviours }]]);
  expect((await loadHome(db, 'dog', clock)).status.kind).toBe(kind);
});

test('the timer still runs under a bite', async () => {
  const db = await logOf([[0, { behaviours: ['bite'] }]]);
  expect(await loadHome(db, 'dog', clock)).toMatchObject({ recovering: true });
});

test('nothing dated in the future reaches Home', async () => {
  const ahead = [-365, { behaviours: ['bite'], scoreSource: 'preset' }];
  const db = await logOf([[1, { score: 2, detailPending: true }], ahead], [8, 6, -365]);
  const home = await loadHome(db, 'dog', clock);
  expect(home).toMatchObject({
    status: { kind: 'change' },
    recovering: false,
    week: { count: 1, walks: 1 },
    unfinished: 1,
    win: { id: '6' },
  });
  expect(await walksSince(db, 'dog', home.week.selection.from, clock)).toMatchObject([{ id: '6' }]);
  expect((await unfinishedPage(db, 'dog', clock.at, {})).entries).toMatchObject([{ score: 2 }]);
});

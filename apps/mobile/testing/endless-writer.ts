// Writes to a log file until it is killed, and prints the id of each save once it is acknowledged.
import { randomUUID } from 'node:crypto';
import { writeSync } from 'node:fs';

import { addReaction } from '../lib/db/reactions';
import { recordFixes } from '../lib/db/routes';
import { endWalk, startWalk } from '../lib/db/walks';
import { aReaction, keepSheetDraft, NOW, openTestDb } from './records';

const LATER = '2026-06-15T12:04:00+02:00';
const BATCH = Array.from({ length: 20 }, (_, index) => ({
  at: Date.parse(NOW) + index * 10_000,
  lat: 51.5,
  lng: -0.12,
  accuracy: 5,
}));

async function writeUntilKilled(path: string) {
  const { db } = await openTestDb({ path });
  // Bounded, in case the test that started it dies first.
  for (let round = 0; round < 10_000; round++) {
    const reaction = aReaction({ id: randomUUID(), note: 'n'.repeat(2000) });
    await keepSheetDraft(db, reaction);
    await addReaction(db, reaction);
    writeSync(1, `${reaction.id}\n`);
    const walk = await startWalk(db, { id: randomUUID(), dogId: 'dog', now: NOW });
    await recordFixes(db, BATCH, LATER);
    await endWalk(db, walk, LATER);
  }
}

void writeUntilKilled(process.argv[2] ?? '');

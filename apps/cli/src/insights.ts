import { parseArgs } from 'node:util';

import { clockAt, groupBy, timelineOf } from '@rdt/core';

import { fromCaller, readNow, runCommand } from './command';
import { readRecords } from './read-exports';
import { reportOf } from './report';

const USAGE = 'Usage: npm run -s insights -- [--now 2026-11-29T20:00:00+01:00] FILE...';

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { now: { type: 'string' }, help: { type: 'boolean', short: 'h' } },
    allowPositionals: true,
  });
  if (values.help) return console.log(USAGE);
  if (positionals.length === 0) throw new Error(`Name at least one export file. ${USAGE}`);

  const clock = clockAt(readNow(values.now));
  const records = await readRecords(positionals.map(fromCaller));
  const reactions = groupBy(records.reactions, ({ dogId }) => dogId);
  const walks = groupBy(records.walks, ({ dogId }) => dogId);
  const events = groupBy(records.events, ({ dogId }) => dogId);
  for (const { id } of records.dogs) {
    const own = {
      reactions: reactions.get(id) ?? [],
      walks: walks.get(id) ?? [],
      events: events.get(id) ?? [],
    };
    const timeline = timelineOf(own, clock);
    console.log(JSON.stringify(reportOf(id, timeline, clock)));
  }
});

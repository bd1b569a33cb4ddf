import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { SAMPLE_NAMES, sampleDog } from '@rdt/simulator';

import { fromCaller, readNow, runCommand } from './command';

const USAGE = 'Usage: npm run sample -- [--now 2026-11-29T20:00:00+01:00] [FOLDER]';

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { now: { type: 'string' }, help: { type: 'boolean', short: 'h' } },
    allowPositionals: true,
  });
  if (values.help) return console.log(USAGE);
  if (positionals.length > 1) throw new Error(`Name at most one folder. ${USAGE}`);

  const now = readNow(values.now);
  const folder = fromCaller(positionals[0] ?? 'samples');
  await mkdir(folder, { recursive: true });
  for (const name of SAMPLE_NAMES) {
    const file = sampleDog(name, now);
    const path = join(folder, `${name}.json`);
    await writeFile(path, JSON.stringify(file));
    const { dogs, reactions, walks, events } = file;
    const counts = `${reactions.length} logs, ${walks.length} walks, ${events.length} events`;
    console.log(`${path}: ${dogs[0]?.name}, ${counts}`);
  }
  console.log('Load one in the app with "Restore from export".');
});

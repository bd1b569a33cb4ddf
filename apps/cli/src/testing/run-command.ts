import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { onTestFinished } from 'vitest';

/** An empty folder, and a way to run a command as npm does when it is called from there. */
export function workplace() {
  const folder = mkdtempSync(join(tmpdir(), 'rdt-cli-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const run = (command, ...args) => {
    const script = fileURLToPath(new URL(`../${command}.ts`, import.meta.url));
    const env = { ...process.env, INIT_CWD: folder };
    return spawnSync(process.execPath, ['--import', 'tsx', script, ...args], {
      env,
      encoding: 'utf8',
    });
  };
  return { folder, run };
}

export const jsonLines = (output) =>
  output
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));

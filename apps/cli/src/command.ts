import { resolve } from 'node:path';

import { exportFileSchema, type Stamp, stampAt } from '@rdt/core';

/** npm runs a script at the project's root, and names the folder it was called from in INIT_CWD. */
export const fromCaller = (path: string): string => resolve(process.env.INIT_CWD ?? '.', path);

const stampSchema = exportFileSchema.shape.reactions.element.shape.occurredAt;

/** The time given with `--now`, or else the present in this computer's time zone. */
export function readNow(given: string | undefined): Stamp {
  if (given === undefined) return stampAt(Date.now(), -new Date().getTimezoneOffset());
  const withSeconds = given
    .trim()
    .toUpperCase()
    .replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00');
  const { data, error } = stampSchema.safeParse(withSeconds);
  if (error) throw new Error(`--now ${given}: ${error.issues[0]?.message}`);
  return data;
}

/** Runs a command. A failure is one line on standard error, and exit code 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}

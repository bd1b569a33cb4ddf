import type { Reaction } from '@rdt/core';

import { downloadExport } from './exports';
import type { Owner } from './owner';

/** The logs as the export has them, oldest first. From a screen with the menu; it ends on Settings. */
export async function savedLogs(owner: Owner): Promise<Reaction[]> {
  await owner.open('Settings');
  const { files } = await downloadExport(owner);
  const { reactions } = JSON.parse(files['log-001.json'] ?? '') as { reactions: Reaction[] };
  return reactions.sort((a, b) => Date.parse(a.occurredAt) - Date.parse(b.occurredAt));
}

import { perKind, type RecordCounts } from '@rdt/core';

import type { ArchiveError } from './archive-error';
import { countCsvRows } from './csv';
import { folderOf, lastName, nameBefore, partNumber } from './file-names';
import type { ParsedFile } from './parse-file';
import { SHARED_OUT } from './parts';
import type { JsonSource } from './unpack';

/** What belongs to the exports that were read, but was not in the files. */
export interface Shortfall {
  records: RecordCounts;
  /** Files that are known by their numbers to be missing, where the records cannot be counted. */
  files: string[];
  damaged: ArchiveError[];
}

type Totals = Partial<RecordCounts>;

/** Version 1 names no totals, but the CSV files of its zip have a row for each record in that zip. */
async function totalsBeside(file: JsonSource): Promise<Totals> {
  const totals: Totals = {};
  for (const kind of SHARED_OUT) {
    const csv = await file.readBeside(`${kind}.csv`).catch(() => null);
    if (csv) totals[kind] = countCsvRows(csv);
  }
  return totals;
}

/** Adds up the parts of each export as they are read, to see in the end whether all were there. */
export function startTally() {
  const exports = new Map<string, { totals: Totals; parts: Map<number, RecordCounts> }>();
  const names = new Set<string>();
  const expected = new Set<string>();

  function expectEarlier(name: string) {
    for (let earlier = nameBefore(name); earlier; earlier = nameBefore(earlier)) {
      expected.add(earlier);
    }
  }

  async function add(file: JsonSource, parsed: ParsedFile) {
    names.add(lastName(file.name)).add(lastName(file.zip ?? ''));
    const part = parsed.part ?? partNumber(file.name);
    if (part === undefined) return;
    // Two exports with the same totals are, as far as their parts go, one.
    const key = JSON.stringify(parsed.totals ?? [file.zip, folderOf(file.name)]);
    const { totals, parts } = exports.get(key) ?? {
      totals: parsed.totals ?? (await totalsBeside(file)),
      parts: new Map<number, RecordCounts>(),
    };
    exports.set(key, {
      totals,
      parts: parts.set(
        part,
        perKind((kind) => parsed[kind].length),
      ),
    });
    if (!parsed.totals) expectEarlier(file.zip ?? '');
    if (Object.keys(totals).length === 0) expectEarlier(file.name);
  }

  /** Null if nothing is missing. */
  function shortfall(damaged: ArchiveError[]): Shortfall | null {
    const records = perKind(() => 0);
    for (const { totals, parts } of exports.values()) {
      for (const kind of SHARED_OUT) {
        const found = [...parts.values()].reduce((sum, counts) => sum + counts[kind], 0);
        records[kind] += Math.max(0, (totals[kind] ?? 0) - found);
      }
    }
    const files = [...expected].filter((name) => !names.has(name)).sort();
    const isWhole = [...Object.values(records), files.length, damaged.length].every((n) => n === 0);
    return isWhole ? null : { records, files, damaged };
  }

  return { add, shortfall };
}

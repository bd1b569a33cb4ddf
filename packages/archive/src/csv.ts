import { type RecordKind, schemaOfKind } from '@rdt/core';
import Papa from 'papaparse';

/** Without this mark, Excel reads UTF-8 as the computer's old code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';

/** Papa's own pattern misses a formula that has a line break in it, or a space before it. */
const STARTS_A_FORMULA = /^(\s*[=+\-@]|[\t\r])/;

export const columnsOf = (kind: RecordKind): string[] =>
  Object.keys(schemaOfKind(kind).shape).filter((field) => field !== 'route');

export const csvHeader = (columns: readonly string[]): string =>
  BYTE_ORDER_MARK + columns.join() + LINE_END;

/** Text that a spreadsheet would run as a formula gets an apostrophe before it. */
export function csvRows(
  columns: readonly string[],
  rows: readonly Record<string, unknown>[],
): string {
  if (rows.length === 0) return '';
  const cells = rows.map((row) =>
    columns.map((column) => {
      const value = row[column];
      return Array.isArray(value) ? value.join('; ') : value;
    }),
  );
  return Papa.unparse(cells, { escapeFormulae: STARTS_A_FORMULA, newline: LINE_END }) + LINE_END;
}

/** Without its header. */
export function countCsvRows(csv: Uint8Array): number {
  let rows = -1;
  Papa.parse(new TextDecoder().decode(csv), { skipEmptyLines: 'greedy', step: () => rows++ });
  return rows;
}

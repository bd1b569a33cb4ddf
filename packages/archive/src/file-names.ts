export const partName = (number: number): string => `log-${String(number).padStart(3, '0')}.json`;

/** The number of the part that a file is named as, if it is. */
export const partNumber = (path: string): number | undefined =>
  Number(/(?:^|\/)log-(\d{3,4})\.json$/i.exec(path)?.[1]) || undefined;

/** `number` counts the zips of one export. */
export const zipName = (date: string, number: number): string =>
  `reactive-dog-tracker-${date}${number > 1 ? `-part-${number}` : ''}.zip`;

export const isNamedAsExport = (path: string): boolean =>
  partNumber(path) !== undefined || /reactive-dog-tracker-[^/]*\.zip$/.test(path);

/** With its last slash. */
export const folderOf = (path: string): string => path.replace(/[^/]*$/, '');

export const lastName = (path: string): string => path.slice(folderOf(path).length);

/** The file that the export wrote just before one of this name, if it wrote any. */
export function nameBefore(path: string): string | undefined {
  const part = partNumber(path) ?? 1;
  if (part > 1) return partName(part - 1);
  const [, date, zip] = /reactive-dog-tracker-([\d-]+)-part-(\d+)\.zip$/.exec(path) ?? [];
  return date && zipName(date, Number(zip) - 1);
}

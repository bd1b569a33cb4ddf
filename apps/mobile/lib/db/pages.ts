export const PAGE_SIZE = 40;

/** The entries below `after`: all down to `through` itself or, without that, one page of them. */
export interface PageBounds<Cursor> {
  after?: Cursor;
  through?: Cursor;
}

export interface Page<Entry, Cursor> {
  entries: Entry[];
  /** Where the next page starts, if an open-ended one was cut short. */
  next: Cursor | null;
}

/** A page of a list that is known in full. Its cursors count the entries above them. */
export function pageOfList<Entry>(
  list: readonly Entry[],
  { after = 0, through }: PageBounds<number>,
): Page<Entry, number> {
  const end = through ?? after + PAGE_SIZE;
  return { entries: list.slice(after, end), next: end < list.length ? end : null };
}

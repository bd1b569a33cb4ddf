/** Details that differ only in letter case or spacing share a key, and are the same detail. */
export const detailKey = (detail: string): string =>
  detail.normalize('NFC').toLowerCase().replace(/\s+/g, '');

/** The details in their given order, each under its first spelling only. */
export function distinctDetails(details: readonly string[]): string[] {
  const spellings = new Map<string, string>();
  for (const detail of details) {
    const key = detailKey(detail);
    if (!spellings.has(key)) spellings.set(key, detail);
  }
  return [...spellings.values()];
}

/** The details in a reaction's one text, where commas part them. */
export const splitDetails = (text: string | null): string[] =>
  distinctDetails(
    (text ?? '')
      .split(',')
      .map((detail) => detail.trim())
      .filter(Boolean),
  );

export const hasDetail = (text: string | null, detail: string): boolean =>
  splitDetails(text).some((each) => detailKey(each) === detailKey(detail));

/** The text with the detail added at its end, or taken out if it was there. */
export function toggleDetail(text: string | null, detail: string): string | null {
  const others = splitDetails(text).filter((each) => detailKey(each) !== detailKey(detail));
  return (hasDetail(text, detail) ? others : [...others, detail]).join(', ') || null;
}

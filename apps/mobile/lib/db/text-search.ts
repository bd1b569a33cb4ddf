import { type SQL, sql } from 'drizzle-orm';

// SQLite knows no accents, and letter case only in ASCII. So the words are spelled out for it, and
// it reads the records themselves: there is no index in which deleted text could live on.

/** Written as two letters wherever they are missing from the keyboard. */
const LIGATURES = { ß: 'ss', ẞ: 'ss', æ: 'ae', Æ: 'ae', œ: 'oe', Œ: 'oe' };

/** Look like a plainer sign, though Unicode does not take them apart. */
const LOOKALIKES = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};

const PLAINER: Record<string, string | undefined> = { ...LIGATURES, ...LOOKALIKES };

/** The Latin, Greek and Cyrillic letters, and the quotation marks, as ranges of code points. */
const ALPHABETS = [
  [0x22, 0x24f],
  [0x386, 0x4ff],
  [0x1e00, 0x1eff],
  [0x2018, 0x201d],
] as const;

const ACCENTS = /[\u0300-\u036f]/g;

/** In lower case and without accents. */
const fold = (text: string): string =>
  [...text.toLowerCase().normalize('NFD').replace(ACCENTS, '').normalize('NFC')]
    .map((sign) => PLAINER[sign] ?? sign)
    .join('');

function listSpellings() {
  const ofLetter = new Map<string, string>();
  const accents = new Set<string>();
  for (const [first, last] of ALPHABETS) {
    for (let point: number = first; point <= last; point++) {
      const sign = String.fromCharCode(point);
      const letter = fold(sign);
      ofLetter.set(letter, (ofLetter.get(letter) ?? '') + sign);
      for (const accent of sign.normalize('NFD').match(ACCENTS) ?? []) accents.add(accent);
    }
  }
  // Pasted text can have its accents as signs of their own.
  const swaps = [...Object.entries(LIGATURES), ...[...accents].map((accent) => [accent, ''])];
  return { ofLetter, swaps };
}

let spellings: ReturnType<typeof listSpellings> | undefined;

function hasWord(column: string, word: string): SQL {
  const { ofLetter, swaps } = (spellings ??= listSpellings());
  const anySpelling = [...word].map((letter) => {
    const signs = ofLetter.get(letter) ?? letter + ([...letter.toUpperCase()][0] ?? '');
    // In brackets a caret would mean "not", and outside them it is only itself.
    return letter === '^' ? letter : `[${signs}]`;
  });
  const swapped = swaps.reduce(
    (text, [from, to]) => `replace(${text}, '${from}', '${to}')`,
    column,
  );
  const text = sql.raw(column);
  // Text with a byte for each character is ASCII, for which LIKE is exact and many times faster.
  return sql`CASE WHEN ${text} IS NULL THEN 0
    WHEN length(${text}) = octet_length(${text})
      THEN ${text} LIKE ${`%${word.replace(/[\\%_]/g, '\\$&')}%`} ESCAPE '\\'
    ELSE ${sql.raw(swapped)} GLOB ${`*${anySpelling.join('')}*`} END`;
}

/** Whether each word of `search` is somewhere in the columns, whatever its case or accents. */
export function hasWords(columns: readonly string[], search: string | null): SQL {
  const words = fold(search ?? '').match(/\S+/g) ?? [];
  const found = words.map((word) =>
    sql.join(
      columns.map((column) => hasWord(column, word)),
      sql` OR `,
    ),
  );
  return found.reduce((all, one) => sql`${all} AND (${one})`, sql`TRUE`);
}

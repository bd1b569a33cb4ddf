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
  return { ofLetter, accents: [...accents] };
}

let spellings: ReturnType<typeof listSpellings> | undefined;

const swapped = (column: string, swaps: string[][]) =>
  sql.raw(swaps.reduce((text, [from, to]) => `replace(${text}, '${from}', '${to}')`, column));

/** In brackets a caret would mean "not", and outside them it is only itself. */
const globOf = (sets: string[]) =>
  `*${sets.map((set) => (set === '^' ? set : `[${set}]`)).join('')}*`;

function hasWord(column: string, word: string): SQL {
  const { ofLetter, accents } = (spellings ??= listSpellings());
  const sets = [...word].map(
    (letter) => ofLetter.get(letter) ?? letter + ([...letter.toUpperCase()][0] ?? ''),
  );
  // "a" has seventy spellings. A range in their place is quick, and rules out nearly every text.
  const roughSets = sets.map((set) => set.replace(/([^ -~]).+(.)/u, '$1-$2'));
  const text = sql.raw(column);
  const ligatures = Object.entries(LIGATURES);
  const unjoined = swapped(column, ligatures);
  const unaccented = swapped(column, [...ligatures, ...accents.map((accent) => [accent, ''])]);

  // Quickest first. With a byte for each character, text is ASCII. The bytes CC and CD start an
  // accent that is a sign of its own, as pasted text can have.
  return sql`CASE WHEN ${text} IS NULL THEN 0
    WHEN length(${text}) = octet_length(${text})
      THEN ${text} LIKE ${`%${word.replace(/[\\%_]/g, '\\$&')}%`} ESCAPE '\\'
    WHEN instr(CAST(${text} AS BLOB), x'CC') OR instr(CAST(${text} AS BLOB), x'CD')
      THEN ${unaccented} GLOB ${globOf(sets)}
    WHEN ${unjoined} GLOB ${globOf(roughSets)} THEN ${unjoined} GLOB ${globOf(sets)}
    ELSE 0 END`;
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

export type Random = ReturnType<typeof seededRandom>;

/** The same seed gives the same draws on every machine (the Mulberry32 generator). */
export function seededRandom(seed: number) {
  let state = Math.imul(seed, 0x9e3779b1);
  const next = (): number => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
  const between = (low: number, high: number) => low + next() * (high - low);
  const below = (limit: number) => Math.floor(next() * limit);

  return {
    between,
    /** A whole number from 0 up to, but not including, `limit`. */
    below,
    chance: (probability: number) => next() < probability,
    normal: (deviation: number) =>
      deviation * Math.sqrt(-2 * Math.log(1 - next())) * Math.cos(2 * Math.PI * next()),
    pick: <Item>(items: readonly Item[]): Item => items[below(items.length)]!,
    weighted<Item extends { weight: number }>(items: readonly Item[]): Item {
      let left = next() * items.reduce((sum, { weight }) => sum + weight, 0);
      return items.find(({ weight }) => (left -= weight) < 0) ?? items[0]!;
    },
  };
}

/** The nearest score on the scale. */
export const toScore = (level: number): number => Math.max(1, Math.min(10, Math.round(level)));

/** The same seed always gives the same throws. */
export function dice(seed: number) {
  let state = Math.imul(seed, 0x9e3779b1);
  const next = () => (state = (Math.imul(state ^ (state >>> 15), 1664525) + 1013904223) >>> 0) / 2 ** 32;
  const between = (low: number, high: number) => low + Math.floor(next() * (high - low + 1));
  return {
    between,
    chance: (share: number) => next() < share,
    pick: <T>(list: readonly T[]) => list[between(0, list.length - 1)] as T,
  };
}

export type Dice = ReturnType<typeof dice>;

import { createHash } from 'node:crypto';

export type Dice = ReturnType<typeof seededDice>;

/** Every choice of a run comes from here, so that its seed replays it. */
export function seededDice(seed: number | string) {
  let block = Buffer.alloc(0);
  let blocks = 0;
  function fraction() {
    if (block.length === 0) block = createHash('sha512').update(`${seed} ${blocks++}`).digest();
    const value = block.readUInt32BE() / 2 ** 32;
    block = block.subarray(4);
    return value;
  }
  const between = (low: number, high: number) => low + Math.floor(fraction() * (high - low + 1));
  return {
    between,
    chance: (odds: number) => fraction() < odds,
    one: <Item>(items: readonly [Item, ...Item[]]) => items[between(0, items.length - 1)] as Item,
    any: <Item>(items: readonly Item[]) => items[between(0, items.length - 1)],
    /** Favours the end of the list, so that people who act at once often reach for the same record. */
    recent: <Item>(items: readonly Item[]) => items.at(-1 - Math.floor(fraction() ** 3 * items.length)),
  };
}

import type { Letter } from './recognise.ts';

/** What a reading that saw nothing in a place counts for. The model drops letters more often than it invents them. */
const NOTHING = 0.45;

type Slot = (Letter | undefined)[];

/** Adds a reading to the slots of the earlier ones, by the fewest edits. */
function align(slots: Slot[], reading: Letter[], readings: number): Slot[] {
  const swap = (slot: number, at: number) => Number(!slots[slot]?.some((seen) => seen?.text === reading[at]?.text));
  const width = reading.length + 1;
  const costs = new Float32Array((slots.length + 1) * width);
  const cost = (slot: number, at: number) => (slot < 0 || at < 0 ? Infinity : (costs[slot * width + at] ?? 0));
  const paired = (slot: number, at: number) => cost(slot - 1, at - 1) + swap(slot - 1, at - 1);
  for (let slot = 0; slot <= slots.length; slot++)
    for (let at = slot ? 0 : 1; at < width; at++)
      costs[slot * width + at] = Math.min(paired(slot, at), cost(slot - 1, at) + 1, cost(slot, at - 1) + 1);

  const aligned: Slot[] = [];
  for (let [slot, at] = [slots.length, reading.length]; slot + at > 0;) {
    const isPaired = cost(slot, at) === paired(slot, at);
    const isMissed = !isPaired && cost(slot, at) === cost(slot - 1, at) + 1;
    const earlier = isPaired || isMissed ? slots[--slot] : undefined;
    aligned.unshift([
      ...(earlier ?? Array.from({ length: readings }, () => undefined)),
      isMissed ? undefined : reading[--at],
    ]);
  }
  return aligned;
}

/** One reading from several of the same strip, letter by letter. A letter is as certain as they are agreed on it. */
export function vote(readings: Letter[][]): Letter[] {
  const slots = readings.reduce<Slot[]>((aligned, reading, count) => align(aligned, reading, count), []);
  const letters: Letter[] = [];
  for (const slot of slots) {
    const weightOf = (text?: string) =>
      slot.reduce((sum, seen) => sum + (seen?.text === text ? (seen?.certainty ?? NOTHING) : 0), 0);
    const winner = slot.reduce((best, seen) => (weightOf(seen?.text) > weightOf(best?.text) ? seen : best), slot[0]);
    const last = letters.at(-1);
    if (winner) letters.push({ ...winner, certainty: weightOf(winner.text) / slot.length });
    else if (last && slot.some((seen) => /[a-z\d]/i.test(seen?.text ?? '')))
      last.certainty = Math.min(last.certainty, NOTHING);
  }
  return letters;
}

/** Round figures, from at or under `low` to at or over `high`, in about three steps. */
export function gridValues(low: number, high: number) {
  const rough = Math.max(high - low, 3) / 3;
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = ([1, 2, 2.5, 5].find((times) => times * power >= rough) ?? 10) * power;
  const first = Math.floor(low / step);
  const last = Math.max(Math.ceil(high / step), first + 1);
  return Array.from({ length: last - first + 1 }, (_, line) => (first + line) * step);
}

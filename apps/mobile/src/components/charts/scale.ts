const MOST_STEPS = 5;
/** A range narrower than this share of its figures would need more digits than an axis has room for. */
const NARROWEST = 0.25;

/** The range that a chart draws, a little wider than its figures, and the round figures within it. */
export function scaleOf(low: number, high: number) {
  const span = Math.max(high - low, Math.max(-low, high) * NARROWEST, MOST_STEPS);
  const margin = (span - (high - low)) / 2 + span * 0.06;
  const bottom = low >= 0 ? Math.max(0, low - margin) : low - margin;
  const top = high + margin;
  const rough = (top - bottom) / MOST_STEPS;
  const power = 10 ** Math.max(0, Math.floor(Math.log10(rough)));
  const step = ((power < 10 ? [1, 2, 5] : [1, 2, 2.5, 5]).find((times) => times * power >= rough) ?? 10) * power;
  const first = Math.ceil(bottom / step);
  const grid = Array.from({ length: Math.floor(top / step) - first + 1 }, (_, line) => (first + line) * step);
  return { bottom, top, grid };
}

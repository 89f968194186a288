import type { Point } from '../boxes.ts';
import type { Strip } from './strip.ts';

interface Size {
  width: number;
  height: number;
}

/** Maps between a tilted picture and the level page that it shows. */
export interface Levelling {
  toPage(point: Point): Point;
  toPicture(point: Point): Point;
}

function turn({ x, y }: Point, angle: number): Point {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

/** In perspective, lines fan out. This fits their slope as `base + fan × y`. */
function fitFan(lines: { y: number; slope: number; weight: number }[], height: number) {
  const total = lines.reduce((sum, line) => sum + line.weight, 0);
  if (lines.length < 5) return { base: 0, fan: 0 };
  const mean = (of: (line: (typeof lines)[number]) => number) =>
    lines.reduce((sum, line) => sum + of(line) * line.weight, 0) / total;
  const [y, slope] = [mean((line) => line.y), mean((line) => line.slope)];
  // The added term keeps a few close lines from deciding the fan of the whole page.
  const spread = mean((line) => (line.y - y) ** 2) + (height * 0.03) ** 2;
  const fan = mean((line) => (line.y - y) * (line.slope - slope)) / spread;
  return { base: slope - fan * y, fan };
}

export function level({ width, height }: Size, strips: Strip[], angle: number): Levelling {
  const centred = ({ x, y }: Point) => turn({ x: x - width / 2, y: y - height / 2 }, -angle);
  const lines = strips
    .filter((strip) => strip.length > strip.thickness * 4 && Math.abs(strip.angle - angle) < 0.1)
    .map((strip) => ({
      y: centred(strip).y,
      slope: Math.tan(strip.angle - angle),
      weight: Math.min(15, strip.length / strip.thickness) ** 2,
    }));
  const { base, fan } = fitFan(lines, height);
  return {
    toPage(point) {
      const { x, y } = centred(point);
      return { x: x + width / 2, y: (y - base * x) / (1 + fan * x) + height / 2 };
    },
    toPicture(point) {
      const x = point.x - width / 2;
      const tilted = turn({ x, y: (point.y - height / 2) * (1 + fan * x) + base * x }, angle);
      return { x: tilted.x + width / 2, y: tilted.y + height / 2 };
    },
  };
}

import type { Outline } from './page.ts';

export interface Point {
  x: number;
  y: number;
}

export function boxAround(points: Point[]): Outline {
  const xs = points.map((point) => point.x);
  const ys = points.map((point) => point.y);
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

export const cornersOf = ({ x, y, width, height }: Outline): Point[] => [
  { x, y },
  { x: x + width, y },
  { x, y: y + height },
  { x: x + width, y: y + height },
];

export const joinBoxes = (boxes: Outline[]): Outline => boxAround(boxes.flatMap(cornersOf));

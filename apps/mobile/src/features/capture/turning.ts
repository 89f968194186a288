import type { Spot } from '@payables/domain';

type Box = Spot['box'];

/** Where a box, in fractions of its page, lies after quarter turns clockwise. */
export const turnBox = (box: Box, quarters: number): Box =>
  quarters === 0
    ? box
    : turnBox({ x: 1 - box.y - box.height, y: box.x, width: box.height, height: box.width }, quarters - 1);

/** A page's height over its width after quarter turns. */
export const turnShape = (shape: number, quarters: number) => (quarters % 2 ? 1 / shape : shape);

import { turnBox } from '../turning';

it('takes the top left corner of a page round with each quarter turn', () => {
  const corner = { x: 0, y: 0, width: 0.5, height: 0.25 };
  expect([1, 2, 3].map((quarters) => turnBox(corner, quarters))).toEqual([
    { x: 0.75, y: 0, width: 0.25, height: 0.5 },
    { x: 0.5, y: 0.75, width: 0.5, height: 0.25 },
    { x: 0, y: 0.5, width: 0.25, height: 0.5 },
  ]);
});

import { formatShort } from '@/format';
import { scaleOf } from '../charts/scale';

test.each([
  [0, 0],
  [0, 1],
  [-0.4, 0],
  [-50e6, 894e6],
  [42_403, 84_320],
  [100_200, 100_900],
  [-9e11, -8.9e11],
])('a chart from %d to %d holds its figures, and its lines have labels that differ', (low, high) => {
  const { bottom, top, grid } = scaleOf(low, high);
  expect([bottom <= low, top > high]).toEqual([true, true]);
  expect(grid.length).toBeGreaterThanOrEqual(2);
  expect(grid.length).toBeLessThanOrEqual(6);
  expect(new Set(grid.map(formatShort)).size).toBe(grid.length);
});

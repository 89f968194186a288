import { beforeAll, expect, test } from 'vitest';
import { loadServer } from '../in-process.ts';
import { WEIGHTS } from '../moves/index.ts';

let run;
beforeAll(async () => {
  run = await loadServer();
});

test('months of a company hold every invariant, and every common move takes effect', async () => {
  const { days, tally } = await run({ seed: 1, steps: 1000, fullCheckEvery: 100 });
  expect(days).toBeGreaterThan(30);
  const common = Object.keys(WEIGHTS).filter((name) => WEIGHTS[name] > 2 && name !== 'releasePayment');
  expect(Object.keys(tally)).toEqual(expect.arrayContaining([...common, 'doubled', 'retried']));
});

test('a seed replays the same steps with the same answers', async () => {
  const plan = { seed: 2, steps: 200, fullCheckEvery: 200 };
  expect(await run(plan)).toEqual(await run(plan));
});

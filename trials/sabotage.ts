// Behind `npm run sabotage`: breaks one rule at a time in a temporary bundle, and expects the simulation to notice.
import { loadServer } from './simulation/in-process.ts';
import { SABOTAGES } from './simulation/sabotages.ts';
import { Breach } from './simulation/world.ts';

const MOST_COMPANIES = 10;

async function runUntilFailure(run: Awaited<ReturnType<typeof loadServer>>) {
  for (let seed = 1; seed <= MOST_COMPANIES; seed++) await run({ seed, steps: 2000, fullCheckEvery: 100 });
}

let missed = 0;
for (const [name, sabotage] of Object.entries(SABOTAGES)) {
  const failure = await loadServer(sabotage)
    .then(runUntilFailure)
    .catch((error: Error) => error);
  const isCaught = failure?.cause instanceof Breach && failure.cause.rule === sabotage.caughtBy;
  if (!isCaught) missed++;
  console.log(`${isCaught ? '✓' : '✗'} ${name}\n    ${failure?.message.split('\n\n')[0] ?? 'Nothing noticed it.'}`);
}
console.log(missed ? `\n✗ ${missed} not caught as expected` : `\n✓ All ${Object.keys(SABOTAGES).length} were caught`);
process.exitCode = missed ? 1 : 0;

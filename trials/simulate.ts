// Behind `npm run simulate`. docs/assurance.md says what is checked.
import { parseArgs } from 'node:util';
import { overHttp } from './simulation/client.ts';
import { loadServer } from './simulation/in-process.ts';
import { type Plan, runCompany, type Tally } from './simulation/run-company.ts';

const USAGE = `Usage: npm run simulate -- [options]

  --steps N          steps in all (10000)
  --seed N           the first company's seed; each later company takes the next (1)
  --company-steps N  steps in one company's life (2000)
  --full-check N     steps between two checks of every record and list (250)
  --url URL          a running demo server, instead of one in this process; repeat it for several on one database
  --trace            print every step`;

const text = (fallback: string) => ({ type: 'string', default: fallback }) as const;
const { values: options } = parseArgs({
  options: {
    steps: text('10000'),
    seed: text('1'),
    'company-steps': text('2000'),
    'full-check': text('250'),
    url: { type: 'string', multiple: true },
    trace: { type: 'boolean' },
    help: { type: 'boolean' },
  },
});
const figures = [options.steps, options.seed, options['company-steps'], options['full-check']].map(Number);
const [steps = 0, firstSeed = 0, companySteps = 0, fullCheckEvery = 0] = figures;
if (options.help || !figures.every((figure) => Number.isInteger(figure) && figure > 0)) {
  console.log(USAGE);
  process.exit(options.help ? 0 : 1);
}

let resent = 0;
const remote = options.url && overHttp(options.url, () => resent++);
const run = remote ? (plan: Plan) => runCompany(remote, plan) : await loadServer();
const [began, total] = [Date.now(), {} as Tally];
let [taken, companies, failures] = [0, 0, 0];

for (let planned = 0; planned < steps; planned += companySteps) {
  const plan = { seed: firstSeed + companies++, steps: Math.min(companySteps, steps - planned), fullCheckEvery };
  try {
    const result = await run({ ...plan, onStep: options.trace ? console.log : undefined });
    taken += result.steps;
    for (const [what, times] of Object.entries(result.tally)) total[what] = (total[what] ?? 0) + times;
    const seconds = Math.round((Date.now() - began) / 1000);
    console.log(`Seed ${plan.seed} held for ${result.days} days (${result.digest}). ${taken} steps in ${seconds} s`);
  } catch (error) {
    failures++;
    const replay = `--seed ${plan.seed} --steps ${plan.steps} --company-steps ${plan.steps} --full-check ${fullCheckEvery}`;
    console.log(`\n✗ ${(error as Error).message}\n\nReplay: npm run simulate -- ${replay} --trace\n`);
  }
}

const counts = Object.entries(total).map(([what, times]) => `${what} ${times}`);
console.log(`\n${counts.sort().join(', ')}`);
if (remote) console.log(`${resent} requests got no answer and were sent again.`);
console.log(failures ? `✗ ${failures} of ${companies} companies failed` : `✓ ${taken} steps in ${companies} companies`);
process.exitCode = failures ? 1 : 0;

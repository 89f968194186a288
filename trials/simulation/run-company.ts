// One company's life: turns in which several people act at once, each followed by the checks.
import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Payment } from '@payables/domain';
import { execute, workAWhile } from './bank.ts';
import { checkEverything, checkTurn, checkUploads } from './checks/index.ts';
import { checkLedger } from './checks/records.ts';
import { type Reply, send, type Transport } from './client.ts';
import { seededDice } from './dice.ts';
import { foundCompany } from './found-company.ts';
import { resolution } from './moves/banking.ts';
import { type MoveName, PLANNERS, WEIGHTS } from './moves/index.ts';
import { insist, type Move, read, readAll, type World } from './world.ts';

export interface Plan {
  seed: number;
  steps: number;
  /** Steps between two checks of everything. */
  fullCheckEvery: number;
  weights?: Partial<typeof WEIGHTS>;
  /** Ends the run before its steps are used up. */
  isOver?: () => boolean;
  onStep?: (line: string) => void;
}

type Step = Move & { name: MoveName; isDoubled: boolean };

export type Tally = Record<string, number>;

const REMEMBERED_STEPS = 15;

const stepOf = (world: World, name: MoveName, planned: Move): Step => ({
  ...planned,
  name,
  key: `step-${++world.serial}`,
  isDoubled: world.dice.chance(0.08),
});

/** All are planned from the same books, so each acts on what the others are about to change. */
function planTurn(world: World, menu: MoveName[]) {
  const { dice } = world;
  const steps: Step[] = [];
  for (const size = dice.one([1, 1, 2, 3, 4, 6]); steps.length < size;) {
    const name = dice.any(menu) ?? 'jumpClock';
    const planned = PLANNERS[name](world);
    if (!planned || (planned.alone && steps.some(({ alone }) => alone === planned.alone))) continue;
    steps.push(stepOf(world, name, planned));
    // A second tap: the same request under a key of its own.
    if (planned.about && !planned.alone && !planned.method && dice.chance(0.08))
      steps.push(stepOf(world, name, planned));
  }
  return steps;
}

const insistSameAnswer = (step: Step, first: Reply, again: Reply) =>
  insist(
    again.ok && isDeepStrictEqual(first.json(), again.json()),
    'once',
    () => `${step.name} was sent again under its key, and got another answer (${again.status})`,
  );

async function perform(world: World, step: Step) {
  const once = () => send(world.transport, step.by, step);
  const replies = await Promise.all(step.isDoubled ? [once(), once()] : [once()]);
  for (const { status, bytes } of replies) insist(status < 500, 'books', () => `${step.name} gave ${status}: ${bytes}`);
  const [first, twin] = replies.filter(({ ok }) => ok);
  if (first && twin && !step.method) insistSameAnswer(step, first, twin);
  return first ?? (replies[0] as Reply);
}

/** The answer to enter in the books, if the step took effect. */
async function answerTo(world: World, step: Step, reply: Reply) {
  if (reply.ok) return reply.json<never>();
  if (reply.status !== 409 || !step.arrived) return undefined;
  const record = await read<never>(world, step.path);
  return step.arrived(record) ? record : undefined;
}

export async function runCompany(transport: Transport, plan: Plan) {
  const world = await foundCompany(transport, seededDice(plan.seed));
  const { dice, bank, today: firstDay } = world;
  const weights = Object.entries({ ...WEIGHTS, ...plan.weights }) as [MoveName, number][];
  const menu = weights.flatMap(([name, weight]) => Array<MoveName>(weight).fill(name));
  const [history, tally] = [createHash('sha256'), {} as Tally];
  const count = (what: string) => (tally[what] = (tally[what] ?? 0) + 1);
  const acknowledged: [Step, Reply][] = [];
  let latest: string[] = [];
  let taken = 0;

  function record(step: Step, reply: Reply) {
    const codes = reply.ok ? [] : reply.json<{ reasons: { code: string }[] }>().reasons.map(({ code }) => code);
    const about = step.about?.map(({ name }) => name).join(', ') ?? '';
    const line = `${++taken} (turn ${world.turn}) ${step.by.name}: ${step.name} ${about} → ${reply.status} ${codes}`;
    latest = [...latest.slice(1 - REMEMBERED_STEPS), line];
    history.update(line);
    plan.onStep?.(line);
    count(reply.ok ? step.name : `refused: ${codes[0]}`);
    if (step.isDoubled) count('doubled');
  }

  async function playTurn(steps: Step[]) {
    world.turn++;
    world.dayAtTurnStart = world.today;
    const results = await Promise.all(steps.map(async (step) => [step, await perform(world, step)] as [Step, Reply]));
    for (const result of results) record(...result);
    for (const [step, reply] of results) {
      for (const subject of step.about ?? []) world.touched.add(subject);
      if (typeof step.alone === 'object' && 'bills' in step.alone) world.touched.add(step.alone);
      const answer = await answerTo(world, step, reply);
      if (answer) step.done?.(answer);
      if (reply.ok && !step.method && dice.chance(0.1)) acknowledged.push([step, reply]);
    }
    // A phone that never saw its answer asks again, perhaps weeks later.
    const [retry] = dice.chance(0.15) ? acknowledged.splice(dice.between(0, acknowledged.length - 1), 1) : [];
    if (retry) {
      insistSameAnswer(...retry, await send(transport, retry[0].by, retry[0]));
      for (const subject of retry[0].about ?? []) world.touched.add(subject);
      count('retried');
    }
    await checkTurn(world);
  }

  /** The bank finishes its work, the payer enters what its lost notices would have said, and the two must agree. */
  async function reconcile() {
    for (const transfer of bank.transfers.values()) if (transfer.state === 'received') execute(bank, dice, transfer);
    for (const payout of world.payouts) {
      const planned = resolution(world, payout, world.founder);
      if (planned) await playTurn([stepOf(world, 'resolvePayment', planned)]);
    }
    checkLedger(world, await readAll<Payment>(world, '/payments'));
  }

  try {
    for (let checkAt = plan.fullCheckEvery; taken < plan.steps && !plan.isOver?.();) {
      if (dice.chance(0.2)) workAWhile(bank, dice);
      await playTurn(planTurn(world, menu));
      if (taken < checkAt) continue;
      await checkEverything(world);
      checkAt = taken + plan.fullCheckEvery;
    }
    await reconcile();
    await checkEverything(world);
    await checkUploads(world);
  } catch (cause) {
    const where = `Seed ${plan.seed} failed at step ${taken}`;
    throw new Error(`${where}. ${(cause as Error).message}\n\n${latest.join('\n')}`, { cause });
  }
  const days = (Date.parse(world.today) - Date.parse(firstDay)) / 86_400_000;
  return { steps: taken, days, tally, digest: history.digest('hex').slice(0, 12) };
}

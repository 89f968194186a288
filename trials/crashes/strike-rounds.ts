// Runs the simulation against a real server, and strikes while chosen requests are in hand.
import { setTimeout as pause } from 'node:timers/promises';
import { overHttp, type Transport } from '../simulation/client.ts';
import { seededDice } from '../simulation/dice.ts';
import { runCompany } from '../simulation/run-company.ts';

const TARGETS = [
  { name: 'upload', path: /^\/api\/media$/ },
  { name: 'payment', path: /^\/api\/(payments|payment-runs|bank-files)$/ },
  { name: 'sweep', path: /^\/api\/demo\/clock$/ },
];
/** Lets the company gather something to lose first. */
const CALLS_BEFORE_FIRST_STRIKE = 300;

/** `strike` ends something abruptly and brings it back. */
export async function strikeRounds(url: string, rounds: number, seed: number, strike: () => Promise<unknown>) {
  const dice = seededDice(`strikes ${seed}`);
  const counts: Record<string, number> = {};
  const count = (what: string) => (counts[what] = (counts[what] ?? 0) + 1);
  const http = overHttp([url], () => count('requests cut off'));
  const usualMs = new Map<string, number>();
  let [calls, struck] = [0, 0];
  let striking: Promise<unknown> | null = null;

  const transport: Transport = async (call) => {
    const target = call.method === 'POST' ? TARGETS.find(({ path }) => path.test(call.url)) : undefined;
    const isDue = ++calls > CALLS_BEFORE_FIRST_STRIKE && struck < rounds && !striking;
    const [began, struckBefore, wasCalm] = [performance.now(), struck, !striking];
    const answer = http(call);
    if (!target) return answer;
    if (!isDue || target !== TARGETS[struck % TARGETS.length]) {
      await answer;
      if (wasCalm && struck === struckBefore) usualMs.set(target.name, performance.now() - began);
      return answer;
    }
    struck++;
    count(`${target.name} rounds`);
    // At any moment of the request, or at the instant of its answer, which is then either kept or lost.
    const moment = dice.one(['during', 'during', 'during', 'answered', 'answer lost']);
    const delayMs = ((usualMs.get(target.name) ?? 10) * dice.between(0, 100)) / 100;
    striking = (moment === 'during' ? Promise.race([pause(delayMs), answer]) : answer).then(strike);
    await striking;
    striking = null;
    return moment === 'answer lost' ? http(call) : answer;
  };

  const { steps, tally } = await runCompany(transport, {
    seed,
    steps: Infinity,
    fullCheckEvery: 250,
    weights: { upload: 15, jumpClock: 12 },
    isOver: () => struck === rounds,
  });
  return { ...counts, steps, uploads: tally.upload, payments: tally.pay };
}

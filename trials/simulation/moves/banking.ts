import type { BankFile, BankReportResult } from '@payables/domain';
import { accountNumberFor, achReturn, type Notice, readInstructions, statement, statusReport } from '../bank.ts';
import { demand, PIN } from '../client.ts';
import { type PayingAccount, daysAfter, type Payout } from '../model.ts';
import { bookkeeper, insist, insistEqual, move, type Planner, someone, treasurer, type World } from '../world.ts';

/** A return is final, so a payment that has failed stays failed whatever is heard later. */
const hear = (payout: Payout, outcome: Notice['outcome']) => {
  if (payout.fate !== 'failed') payout.fate = outcome;
};

async function takeToBank(world: World, account: PayingAccount, file: BankFile) {
  const request = { method: 'GET', path: `/bank-files/${file.id}/content` } as const;
  const instructions = readInstructions(account, String((await demand(world.transport, world.founder, request)).bytes));
  insistEqual('bank', `the number of transfers in ${file.fileName}`, instructions.length, file.paymentIds.length);
  for (const instruction of instructions) {
    const { reference } = instruction;
    insist(!world.bank.transfers.has(reference), 'bank', () => `${reference} reached the bank twice`);
    world.bank.transfers.set(reference, { ...instruction, state: 'received' });
  }
  for (const payout of world.payouts.filter(({ id }) => file.paymentIds.includes(id))) {
    insist(!payout.hasLeft, 'bank', () => `${payout.name} is in a second bank file`);
    world.touched.add(payout);
  }
}

export const exportBankFile: Planner = (world) => {
  const { dice } = world;
  const waiting = world.payouts.filter(({ fate, isManual }) => fate === 'open' && !isManual);
  const account = dice.any(waiting.filter((payout) => payout.account.rail !== 'stand_in'))?.account;
  if (!account) return;
  return move<BankFile>({
    by: treasurer(world),
    path: '/bank-files',
    body: { sourceAccountId: account.id, pin: PIN, through: daysAfter(world.today, dice.between(0, 5)) },
    done: (file) => world.afterTurn.push(() => takeToBank(world, account, file)),
  });
};

/** The payer looks the transfer up at the bank, and enters what they find. */
export function resolution(world: World, payout: Payout, by = treasurer(world)) {
  const state = world.bank.transfers.get(payout.seen.providerRef ?? '')?.state;
  if (!state || state === 'received') return;
  const outcome = state === 'debited' ? 'paid' : 'failed';
  if (payout.fate === outcome && payout.seen.attention?.code !== 'paid_after_failed') return;
  return move({
    by,
    path: `/payments/${payout.id}/resolve`,
    body: { outcome, note: 'As on the statement', pin: PIN },
    about: [payout],
    done: () => hear(payout, outcome),
  });
}

export const resolvePayment: Planner = (world) => {
  const unsure = world.payouts.filter(({ fate, hasLeft, seen }) => hasLeft && (fate === 'open' || seen.attention));
  const payout = world.dice.any(unsure);
  return payout && resolution(world, payout);
};

/** Any notice that is on its way, so they arrive out of order. */
export const deliverNotice: Planner = (world) => {
  const { dice, bank } = world;
  const [notice] = bank.notices.splice(dice.between(0, bank.notices.length - 1), 1);
  const payout = notice && world.payouts.find(({ seen }) => seen.providerRef === notice.transfer.reference);
  if (!notice || !payout) return;
  const { id, outcome, transfer } = notice;
  const common = { by: treasurer(world), about: [payout] };
  if (payout.account.rail === 'stand_in') {
    const body = { id, type: `payment.${outcome}` };
    return move({ ...common, path: `/demo/payments/${payout.id}/events`, body, done: () => hear(payout, outcome) });
  }
  // ACH tells only of returns.
  if (payout.account.rail === 'nacha' && outcome === 'paid') return resolution(world, payout);
  const onStatement = transfer.state !== 'rejected' && dice.chance(0.5);
  const report =
    payout.account.rail === 'nacha' ? achReturn(transfer) : onStatement ? statement(notice) : statusReport(notice);
  return move<BankReportResult>({
    ...common,
    path: '/bank-reports',
    file: Buffer.from(report),
    done({ matched }) {
      insistEqual('bank', `what the report on ${payout.name} matched`, matched[0]?.paymentId, payout.id);
      hear(payout, outcome);
    },
  });
};

const unsentTo = (world: World, vendorId: string) =>
  world.payouts.filter(({ fate, hasLeft, seen }) => fate === 'open' && !hasLeft && seen.payeeId === vendorId);

export const changeBankDetails: Planner = (world) => {
  const [by, vendor] = [bookkeeper(world), world.dice.any(world.vendors)];
  if (!vendor) return;
  const account = accountNumberFor(vendor.currency, ++world.serial);
  return move({
    by,
    method: 'PATCH',
    path: `/vendors/${vendor.id}`,
    body: { accountNumber: account },
    alone: vendor,
    done: () => (vendor.change = { account, by }),
  });
};

export const confirmBankDetails: Planner = (world) => {
  const vendor = world.dice.any(world.vendors.filter(({ change }) => change));
  const change = vendor?.change;
  if (!change) return;
  const by = world.dice.chance(0.2) ? change.by : someone(world, 'approver', 'payer', 'admin');
  return move({
    by,
    path: `/vendors/${vendor.id}/bank-change/confirm`,
    body: { note: 'Rang the number on file' },
    about: unsentTo(world, vendor.id),
    alone: vendor,
    done() {
      insist(by !== change.by, 'approval', () => `${by.name} confirmed their own change of bank details`);
      Object.assign(vendor, { account: change.account, change: null });
      vendor.trusted.push(change.account);
    },
  });
};

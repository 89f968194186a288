import { createHash } from 'node:crypto';
import { move, type Planner, someone } from '../world.ts';
import * as approving from './approving.ts';
import * as banking from './banking.ts';
import * as billing from './billing.ts';
import * as ordering from './ordering.ts';
import * as paying from './paying.ts';

const jumpClock: Planner = (world) =>
  move<{ today: string }>({
    by: world.founder,
    path: '/demo/clock',
    body: { advanceDays: world.dice.chance(0.05) ? world.dice.between(7, 45) : world.dice.between(0, 3) },
    alone: 'clock',
    done({ today }) {
      world.today = today;
      for (const payout of world.payouts)
        if (payout.seen.status === 'scheduled' && payout.payDate <= today) world.touched.add(payout);
    },
  });

const upload: Planner = (world) => {
  const by = someone(world, 'employee', 'clerk');
  const filling = Buffer.alloc(world.dice.between(1, 500_000), `scan ${++world.serial} `);
  const file = Buffer.concat([Buffer.from('%PDF-1.7\n'), filling]);
  const sha256 = createHash('sha256').update(file).digest('hex');
  return move<{ fileKey: string }>({
    by,
    path: '/media',
    file,
    done: ({ fileKey }) => world.uploads.push({ fileKey, by, sha256 }),
  });
};

const { resolution, ...bankingMoves } = banking;
export const PLANNERS = { ...ordering, ...billing, ...approving, ...paying, ...bankingMoves, jumpClock, upload };
export type MoveName = keyof typeof PLANNERS;

/** How often each move is tried. Uploads move no money, so only the crash rounds give them a weight. */
export const WEIGHTS: Record<MoveName, number> = {
  raiseOrder: 6,
  reviseOrder: 2,
  sendOrder: 1,
  endOrder: 2,
  receiveGoods: 12,
  returnGoods: 4,
  enterInvoice: 20,
  enterCreditNote: 4,
  editInvoice: 3,
  voidInvoice: 3,
  applyCredit: 5,
  takeBackCredit: 1,
  claimExpense: 2,
  submit: 38,
  recall: 2,
  reject: 2,
  approve: 42,
  override: 8,
  approveInBulk: 2,
  changeLimit: 2,
  pay: 22,
  payInRun: 3,
  cancelPayment: 3,
  releasePayment: 4,
  reverseManualPayment: 1,
  exportBankFile: 5,
  deliverNotice: 18,
  resolvePayment: 4,
  changeBankDetails: 1,
  confirmBankDetails: 5,
  jumpClock: 6,
  upload: 0,
};

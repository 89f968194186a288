// Rules to break on purpose, each with the invariant that must notice.
import type { Sabotage } from './in-process.ts';
import type { Rule } from './world.ts';

export const SABOTAGES: Record<string, Sabotage & { caughtBy: Rule }> = {
  'a payment ignores those in flight': {
    find: /(const available = atLeastZero\()subtractMoney\(row\.balance, row\.reserved\)/,
    replace: '$1row.balance',
    caughtBy: 'overpaid',
  },
  'an invoice with payments can be voided': {
    find: 'if (hasSettlements(row))',
    replace: 'if (false)',
    caughtBy: 'overpaid',
  },
  'authors can approve': {
    find: 'item.authors.includes(person.id)',
    replace: 'false',
    caughtBy: 'approval',
  },
  'a limit stretches by a tenth': {
    find: 'person.limit < item.baseAmount',
    replace: 'person.limit * 1.1 < item.baseAmount',
    caughtBy: 'approval',
  },
  'no second approver is needed': {
    find: 'baseAmount > secondApproverAbove ? 2 : 1',
    replace: 'false ? 2 : 1',
    caughtBy: 'approval',
  },
  'the match forgets earlier invoices': {
    find: 'const billedSoFar = { ...order.billedBefore }',
    replace: 'const billedSoFar = {}',
    caughtBy: 'goods',
  },
  'exceptions need no override': {
    find: 'overrides && !overrideReason',
    replace: 'false',
    caughtBy: 'goods',
  },
  'an override covers an exception that has grown': {
    find: 'atStake > (override[exception] ?? -1)',
    replace: '!(exception in override)',
    caughtBy: 'goods',
  },
  'a figure leaves out its last day': {
    find: 'dueDate >= dueFrom && dueDate <= dueTo',
    replace: 'dueDate >= dueFrom && dueDate < dueTo',
    caughtBy: 'dashboard',
  },
  'a figure opens another list than it sums': {
    find: /(waitingOnMe: .*)'\/approvals'/,
    replace: "$1'/invoices?status=pending_approval'",
    caughtBy: 'dashboard',
  },
  'a transfer enters every bank file': {
    find: ".where('providerRef', 'is', null)",
    replace: '',
    caughtBy: 'bank',
  },
  'a late "paid" undoes a return': {
    find: "if (payment.status === 'failed') {",
    replace: 'if (false) {',
    caughtBy: 'bank',
  },
  'a transfer goes to an account that was replaced': {
    find: 'payee.bank?.sealedAccount !== fromJson(payment.bank).sealedAccount',
    replace: 'false',
    caughtBy: 'bank',
  },
  'the Idempotency-Key is ignored': {
    find: 'if (!attempt) return work();',
    replace: 'return work();',
    caughtBy: 'once',
  },
};

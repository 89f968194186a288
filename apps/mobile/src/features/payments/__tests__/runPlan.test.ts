import type { Payable } from '@payables/domain';
import { openingOf, readPlan } from '../runLink';
import { lineOf, partProblem, planPayments, type RunTerms, spreadCredits } from '../runPlan';

const today = '2027-03-01';
const terms: RunTerms = {
  timing: 'today',
  date: today,
  paidOn: today,
  plan: {},
  sourceAccountId: 'a',
  method: 'transfer',
  chequeNumber: '',
  takeDiscounts: true,
};
const owed = (id: string, fields: Partial<Payable> = {}): Payable => ({
  id,
  sourceType: 'invoice',
  label: id,
  payeeType: 'vendor',
  payeeId: 'v',
  payeeName: 'Timber Yard',
  payeeAccount: null,
  currency: 'USD',
  dueDate: '2027-03-30',
  available: 100.1,
  discount: null,
  pastDiscount: null,
  creditNotes: [],
  rails: ['nacha'],
  obstacle: null,
  transferObstacle: null,
  ...fields,
});
const discounted = owed('d', { discount: { amount: 2, percent: 2, until: '2027-03-10' } });

test('a discount is taken through its last day, and only in full', () => {
  expect(lineOf(discounted, { ...terms, timing: 'discount' }, today)).toMatchObject({
    payDate: '2027-03-10',
    amount: 98.1,
  });
  expect(lineOf(discounted, { ...terms, timing: 'due' }, today).saving).toBe(0);
  expect(lineOf(discounted, terms, today, 50)).toMatchObject({ amount: 50, saving: 0 });
});

test('an overdue invoice is paid today', () => {
  expect(lineOf(owed('o', { dueDate: '2027-02-01' }), { ...terms, timing: 'due' }, today).payDate).toBe(today);
});

test('a payee gets one payment a day, and a part amount goes alone', () => {
  const lines = [lineOf(owed('a'), terms, today), lineOf(discounted, terms, today), lineOf(owed('p'), terms, today, 5)];
  expect(planPayments(lines, terms).map(({ order }) => order)).toMatchObject([
    { sourceIds: ['a', 'd'], amount: 198.2, takeDiscount: true },
    { sourceIds: ['p'], amount: 5, takeDiscount: false },
  ]);
});

test.each([0, -1, NaN, 100.11, 1.005])('%s is refused as a part amount', (part) => {
  expect(partProblem(owed('a'), part)).toBeDefined();
});

test('a plan gives each invoice its day, and the discount where that day allows', () => {
  const planned = (text: string) => lineOf(discounted, { ...terms, timing: 'plan', plan: readPlan(text) }, today);
  expect(planned('x:soon,d:2027-03-10')).toMatchObject({ payDate: '2027-03-10', saving: 2 });
  expect(planned('d:2027-03-11')).toMatchObject({ payDate: '2027-03-11', saving: 0 });
  expect(planned('d:2027-01-01').payDate).toBe(today);
});

test('a credit note is spent once, in order, and the discount is taken on the rest', () => {
  const creditNotes = [{ id: 'n', label: 'CN-1', available: 150.2 }];
  const payables = [owed('a', { creditNotes }), { ...discounted, creditNotes }, owed('c', { creditNotes })];
  expect(spreadCredits(payables, new Set()).map(({ invoiceId, amount }) => [invoiceId, amount])).toEqual([
    ['a', 100.1],
    ['d', 50.1],
  ]);
  expect(spreadCredits(payables, new Set(['n']))).toEqual([]);
  const lines = [lineOf(owed('a'), terms, today, undefined, 100.1), lineOf(discounted, terms, today, undefined, 50.1)];
  expect(planPayments(lines, terms)).toMatchObject([{ order: { sourceIds: ['d'], amount: 49 } }]);
});

test('cheques count up from the first, and one written earlier earns the discount of its day', () => {
  const earlier: RunTerms = {
    ...terms,
    method: 'manual',
    timing: 'earlier',
    paidOn: '2027-02-20',
    chequeNumber: 'A0099',
  };
  const late = owed('l', { payeeId: 'w', pastDiscount: { amount: 2, percent: 2, until: '2027-02-20' } });
  const lines = [owed('a'), late].map((payable) => lineOf(payable, earlier, today));
  expect(planPayments(lines, earlier).map(({ order }) => order)).toMatchObject([
    { chequeNumber: 'A0099', amount: 100.1, payDate: today, paidOn: '2027-02-20' },
    { chequeNumber: 'A0100', amount: 98.1, takeDiscount: true },
  ]);
});

test('a transfer for a discount that ends on a Sunday leaves on the Friday, and a cheque on the day', () => {
  const sunday = owed('s', { discount: { amount: 2, percent: 2, until: '2027-03-07' } });
  const dayBy = (method: RunTerms['method']) => lineOf(sunday, { ...terms, timing: 'discount', method }, today).payDate;
  expect([dayBy('transfer'), dayBy('manual')]).toEqual(['2027-03-05', '2027-03-07']);
});

test("a link to this week's bills ticks the overdue ones too, for their due or discount days", () => {
  const payables = [owed('late', { dueDate: '2027-02-01' }), owed('soon', { dueDate: '2027-03-08' }), discounted];
  expect(openingOf({ pick: 'due' }, payables, today)).toMatchObject({ ids: new Set(['late', 'soon']), timing: 'due' });
  expect(openingOf({ pick: 'discounts' }, payables, today)).toMatchObject({ ids: new Set(['d']), timing: 'discount' });
});

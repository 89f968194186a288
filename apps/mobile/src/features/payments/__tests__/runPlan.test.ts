import type { Payable } from '@payables/domain';
import { lineOf, partProblem, planPayments, type RunTerms } from '../runPlan';

const today = '2027-03-01';
const terms: RunTerms = {
  timing: 'today',
  date: today,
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
  obstacle: null,
  transferObstacle: null,
  ...fields,
});
const discounted = owed('d', { discount: { amount: 2, until: '2027-03-10' } });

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

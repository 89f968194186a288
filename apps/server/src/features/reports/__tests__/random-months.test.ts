import fc from 'fast-check';
import { expect, test } from 'vitest';
import { daysAfter, Firm, PIN, useServer } from '#testing';

const server = useServer();

const cents = (amount) => Math.round(amount * 100);
const sum = (rows, name = 'baseAmount') => rows.reduce((total, row) => total + cents(row[name]), 0);

const KINDS = [
  'invoice',
  'invoice',
  'invoice',
  'credit',
  'approve',
  'approve',
  'approve',
  'pay',
  'pay',
  'pay',
  'wait',
  'wait',
  'apply',
  'apply',
  'undo',
  'recall',
  'redo',
  'void',
  'bounce',
];
const step = fc.record({
  kind: fc.constantFrom(...KINDS),
  pick: fc.nat(1000),
  size: fc.integer({ min: 1, max: 99_999 }),
});

/** Does what the step says to a record that it picks. Many steps break a rule, and are refused. */
async function take(firm, { vendors, accounts }, { kind, pick, size }) {
  const all = (await firm.admin.get('/invoices?limit=200')).items.reverse();
  const one = (test, rows = all) => rows.filter(test)[pick % rows.filter(test).length];
  const act = (person, row, action, body) => row && person.try('POST', `/invoices/${row.id}/${action}`, body ?? {});
  const owed = one((row) => row.kind === 'invoice' && row.status === 'approved');
  const pending = one((row) => row.status === 'pending_approval');
  const share = (amount) => (size % 2 ? amount : Math.ceil((amount * size) / 1000) / 100);
  const fxRate = 0.9 + size / 300_000;

  if (kind === 'invoice' || kind === 'credit') {
    const dates = { issueDate: daysAfter(firm.today, -130), dueDate: daysAfter(firm.today, (size % 150) - 120) };
    const fields = { ...dates, kind: kind === 'credit' ? 'credit_note' : kind, fxRate: Number(fxRate.toFixed(6)) };
    await firm.submitted(one(Boolean, vendors), [[1, size / 100]], fields);
  }
  if (kind === 'approve') await act(firm.admin, pending, 'approve', { version: pending?.version });
  if (kind === 'recall') await act(firm.clerk, pending, 'recall');
  if (kind === 'void') await act(firm.payer, one(Boolean), 'void', { reason: 'Mistake' });
  const draft = one((row) => row.status === 'draft');
  if (kind === 'redo' && draft) {
    const { id: vendorId, currency } = vendors[size % vendors.length];
    await firm.clerk.patch(`/invoices/${draft.id}`, { version: draft.version, vendorId, currency, fxRate: 1.25 });
    await act(firm.clerk, draft, 'submit');
  }
  const note = one((row) => row.kind === 'credit_note' && row.status === 'approved' && row.vendorId === owed?.vendorId);
  if (kind === 'apply' && note)
    await act(firm.clerk, owed, 'credits', {
      creditNoteId: note.id,
      amount: share(Math.min(note.balance, owed.balance)),
    });
  const credited = one((row) => row.credits.length > 0);
  if (kind === 'undo') await act(firm.admin, credited, `credits/${credited?.credits[0].id}/undo`, { reason: 'Wrong' });
  if (kind === 'pay' && owed) {
    const fields = {
      method: 'manual',
      sourceAccountId: accounts[owed.currency],
      payDate: daysAfter(firm.today, pick % 3),
    };
    await firm.payer.try('POST', '/payments', firm.paymentBody([owed], share(owed.available), fields));
  }
  const paid = kind === 'bounce' && one(Boolean, (await firm.payer.get('/payments?status=paid')).items);
  if (paid) await firm.payer.post(`/payments/${paid.id}/resolve`, { outcome: 'failed', note: 'Bounced', pin: PIN });
}

async function checkToday(firm) {
  const aging = await firm.clerk.get('/reports/aging');
  const live = (await firm.admin.get('/invoices?limit=200&status=pending_approval,approved,scheduled,paid')).items;
  const notes = live.filter(({ kind, status }) => kind === 'credit_note' && status !== 'pending_approval');
  const invoices = live.filter(({ kind }) => kind === 'invoice');
  expect(cents(aging.total.amount)).toBe(sum(invoices, 'baseBalance') - sum(notes, 'baseBalance'));
  for (const [age, amount] of Object.entries(aging.ages))
    expect(sum((await firm.clerk.get(`/reports/open-items?limit=200&age=${age}`)).items)).toBe(cents(amount));
  return aging;
}

async function checkPeriod(firm, period) {
  const report = await firm.clerk.get(`/reports/roll-forward?${period}`);
  const inEuros = ({ foreign }) => foreign[0]?.amount ?? 0;
  for (const read of [({ amount }) => amount, inEuros]) {
    const line = (name) => cents(read(report[name]));
    expect(line('opening') + line('invoices') - line('credits') - line('discounts') - line('payments')).toBe(
      line('closing'),
    );
  }
  for (const [movement, sign] of Object.entries({ invoices: 1, credits: -1, payments: -1 })) {
    const { items } = await firm.clerk.get(`/reports/entries?limit=200&movement=${movement}&${period}`);
    expect(sign * sum(items) + 0).toBe(cents(report[movement].amount));
  }
}

test('over random months, figures equal their lists, the past stays put and the roll-forward balances', async () => {
  const month = fc.array(step, { minLength: 90, maxLength: 90 });
  const property = fc.asyncProperty(fc.noBias(month), async (steps) => {
    const firm = await Firm.open(server.url);
    const vendors = [await firm.vendor(), await firm.vendor({ currency: 'EUR' })];
    await firm.openAccount({ rail: 'manual' });
    const euros = await firm.payer.post('/source-accounts', { name: 'Euros', currency: 'EUR', rail: 'manual' });
    const scene = { vendors, accounts: { USD: firm.account.id, EUR: euros.id } };

    const closedDays = [];
    for (const next of [...steps, { kind: 'wait', size: 0 }]) {
      if (next.kind !== 'wait') {
        await take(firm, scene, next);
        continue;
      }
      closedDays.push(await checkToday(firm));
      await server.passDays(firm, 1 + (next.size % 6));
      firm.today = daysAfter(firm.today, 1 + (next.size % 6));
    }
    expect(closedDays.at(-1).vendors).not.toEqual([]);
    for (const [index, then] of closedDays.entries()) {
      expect(await firm.clerk.get(`/reports/aging?asOf=${then.asOf}`)).toEqual(then);
      const period = `from=${closedDays[index >> 1].asOf}&to=${then.asOf}`;
      await checkPeriod(firm, index % 2 ? period : `${period}&vendorId=${vendors[1].id}`);
    }
  });
  await fc.assert(property, { seed: 2027, numRuns: 3, endOnFailure: true });
});

import { parse } from 'csv-parse/sync';
import { beforeAll, describe, expect, test } from 'vitest';
import { writeUnattended } from '#platform/write';
import { daysAfter, Firm, PIN, useServer } from '#testing';

const server = useServer();

const sheet = async (firm, path, options) => parse(await firm.clerk.get(`/exports/${path}`), { bom: true, ...options });
const amounts = ({ opening, invoices, credits, discounts, payments, closing }) =>
  [opening, invoices, credits, discounts, payments, closing].map(({ amount }) => amount);

describe('a month of one company', () => {
  let firm, first, local, foreign, order;
  const day = (days) => daysAfter(first, days);
  const pass = (days) => server.passDays(firm, days).then(() => (firm.today = daysAfter(firm.today, days)));
  const payByHand = (invoice, amount, fields) =>
    firm.payer.post('/payments', firm.paymentBody([invoice], amount, { method: 'manual', ...fields }));

  beforeAll(async () => {
    firm = await Firm.open(server.url);
    first = firm.today;
    await firm.openAccount({ rail: 'manual' });
    local = await firm.vendor({ name: 'Alder', terms: { netDays: 30, discountPercent: 2, discountDays: 20 } });
    foreign = await firm.vendor({ name: 'Birke', currency: 'EUR' });
    const early = await firm.approved(local, [[1, 1000]], { dueDate: day(30) });
    const late = await firm.approved(local, [[1, 500]], { dueDate: day(-31), issueDate: day(-45) });
    const mistake = await firm.submitted(local, [[1, 70]]);
    await firm.approved(foreign, [[1, 200]], { dueDate: day(-30), issueDate: day(-45), fxRate: 1.1 });
    await firm.draft(local, [[1, 9999]]);
    order = await firm.order(local, [[10, 25]]);
    await firm.receive(order, 6);

    await pass(10);
    await firm.clerk.post(`/invoices/${mistake.id}/recall`);
    const note = await firm.approved(local, [[1, 120]], { kind: 'credit_note' });
    await firm.clerk.post(`/invoices/${late.id}/credits`, { creditNoteId: note.id, amount: 100 });
    await payByHand(early, 980, { takeDiscount: true });
    const bounced = await payByHand(late, 150);
    await firm.submitted(local, [[4, 25]], { order });

    await pass(10);
    await firm.payer.post(`/payments/${bounced.id}/resolve`, { outcome: 'failed', note: 'Bounced', pin: PIN });
  });

  test('aging gives each past day as it stood', async () => {
    const aging = (days) => firm.clerk.get(`/reports/aging?asOf=${day(days)}`);
    const none = { current: 0, upTo30: 0, upTo60: 0, upTo90: 0, over90: 0, credit: 0 };
    expect((await aging(-1)).vendors).toEqual([]);
    expect(await aging(0)).toMatchObject({
      total: { amount: 1790, foreign: [{ currency: 'EUR', amount: 200 }] },
      vendors: [
        { vendorName: 'Alder', ages: { ...none, current: 1070, upTo60: 500 } },
        { vendorName: 'Birke', ages: { ...none, upTo30: 220 } },
      ],
    });
    expect((await aging(10)).ages).toEqual({ ...none, current: 100, upTo60: 470, credit: -20 });
    expect((await aging(20)).ages).toEqual({ ...none, current: 100, upTo60: 620, credit: -20 });
  });

  test('the roll-forward shows each movement in the period that it was recorded in', async () => {
    const rolled = async (from, to) =>
      amounts(await firm.clerk.get(`/reports/roll-forward?from=${day(from)}&to=${day(to)}`));
    expect(await rolled(0, 0)).toEqual([0, 1790, 0, 0, 0, 1790]);
    expect(await rolled(1, 10)).toEqual([1790, 30, 120, 20, 1130, 550]);
    expect(await rolled(11, 20)).toEqual([550, 0, 0, 0, -150, 700]);
  });

  test('received but not invoiced falls as the goods are billed', async () => {
    const unbilled = (days) => firm.clerk.get(`/reports/unbilled?asOf=${day(days)}`);
    expect(await unbilled(9)).toMatchObject({
      total: { amount: 150 },
      items: [{ poId: order.id, lines: [{ qty: 6 }] }],
    });
    expect((await unbilled(10)).total.amount).toBe(50);
    expect((await sheet(firm, 'unbilled'))[1]).toEqual([
      'Alder',
      order.number,
      'Oak boards',
      '2',
      '25',
      'USD',
      '50',
      '50',
    ]);
  });

  test('spend goes by issue date, without what was withdrawn', async () => {
    const spend = (from, to) => firm.clerk.get(`/reports/spend?from=${day(from)}&to=${day(to)}`);
    expect((await spend(-45, -45)).months).toEqual([
      { month: day(-45).slice(0, 7), total: { amount: 720, foreign: [{ currency: 'EUR', amount: 200 }] } },
    ]);
    expect((await spend(0, 20)).vendors).toMatchObject([{ vendorName: 'Alder', total: { amount: 980 } }]);
  });

  test("a vendor's statement carries its balance from opening to closing", async () => {
    const rows = await sheet(firm, `entries?vendorId=${local.id}&from=${day(1)}&to=${day(20)}`, { columns: true });
    expect(rows.at(0)).toMatchObject({ Entry: 'Opening balance', 'Balance (USD)': '1570' });
    expect(rows.at(-1)).toMatchObject({ Entry: 'Payment returned', Amount: '150', 'Balance (USD)': '480' });
  });

  test('the other sheets agree with their reports', async () => {
    const period = `from=${day(-45)}&to=${day(20)}`;
    const column = async (path, name) => (await sheet(firm, path, { columns: true })).map((row) => Number(row[name]));
    expect(await column('aging', 'Total (USD)')).toEqual([480, 220]);
    expect(await column('open-items?age=upTo60', 'Balance')).toEqual([400, 200]);
    expect(await column(`roll-forward?${period}`, 'Amount (USD)')).toEqual([0, 1820, 120, 20, 980, 700]);
    expect(await column(`spend?${period}`, 'Total (USD)')).toEqual([1480, 220]);
    expect(await column(`invoice-lines?${period}`, 'Amount (USD)')).toEqual([500, 220, 1000, -120, 100]);
    expect(await column(`payments?${period}`, 'Discount')).toEqual([20, 0]);
  });

  test('records from before the ledger are entered on their own days', async () => {
    const before = await firm.clerk.get('/reports/aging');
    await writeUnattended(server.services, firm.id, async ({ db }) => {
      const entered = await db.deleteFrom('ledger').returning('invoiceId').execute();
      const ids = [...new Set(entered.map(({ invoiceId }) => invoiceId))];
      await db.deleteFrom('accruals').execute();
      const rows = [...ids.map((id) => ({ id, kind: 'invoice' })), { id: order.id, kind: 'purchase_order' }];
      await db.insertInto('unposted').values(rows).execute();
    });
    await pass(0);
    expect(await firm.clerk.get('/reports/aging')).toEqual(before);
    expect((await firm.clerk.get(`/reports/aging?asOf=${day(9)}`)).total.amount).toBe(1720);
    expect((await firm.clerk.get('/reports/unbilled')).total.amount).toBe(50);
  });
});

test('what users typed stays text in a spreadsheet, in either dialect', async () => {
  const firm = await Firm.open(server.url);
  const vendor = await firm.vendor({ name: '=HYPERLINK("x")' });
  const lines = [
    { desc: 'Łódź;=1+1\nbolts', qty: 3, unitPrice: 0.335, accountCode: '0400' },
    { desc: '-5% rebate', qty: 1, unitPrice: -0.505, accountCode: '4-10' },
  ];
  await firm.submitted(vendor, [], { number: '@A1', lines, tax: 0.1, total: 0.61 });

  const file = await firm.clerk.get('/exports/invoice-lines?decimal=comma');
  expect(`${file}`).toMatch(/^\uFEFFVendor;.*"Łódź;=1\+1\nbolts";'0400;3;0,335;1,01;1,01\r\n/s);
  const rows = await sheet(firm, 'invoice-lines', { columns: true });
  expect(rows[1]).toMatchObject({ Vendor: `'=HYPERLINK("x")`, Number: "'@A1", 'Account code': "'4-10" });
  expect(rows.map((row) => [row.Description, row.Amount]).slice(1)).toEqual([
    ["'-5% rebate", '-0.51'],
    ['Tax', '0.1'],
    ['Rounding', '0.01'],
  ]);
});

test('a period that runs backwards is refused before any file starts', async () => {
  const firm = await Firm.open(server.url);
  const { status, body } = await firm.clerk.try('GET', '/exports/payments?from=2027-02-01&to=2027-01-01');
  expect([status, body.reasons[0].field]).toEqual([422, 'to']);
});

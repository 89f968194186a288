// Plays a random month, keeping a tally of its own of what the company has taken on, and holds the figures to it.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { daysAfter, Firm, PIXEL, useServer } from '#testing';

const server = useServer();
const SEED = Number(process.env.SEED ?? 2027);
const OPENING = { USD: 50_000, EUR: 20_000 };
const RATES = { USD: 1, EUR: 2 };

const step = fc.record({
  kind: fc.constantFrom(
    'invoice',
    'pending',
    'draft',
    'order',
    'bill',
    'expense',
    'pay',
    'pay',
    'pay',
    'cancel',
    'void',
    'wait',
    'inflow',
  ),
  currency: fc.constantFrom('USD', 'USD', 'EUR'),
  price: fc.integer({ min: 100, max: 40_000 }).map((cents) => cents / 100),
  days: fc.integer({ min: -10, max: 45 }),
  pick: fc.nat(100),
});
const cents = (amount) => Math.round(amount * 100);
const total = (amounts) => amounts.reduce((sum, amount) => sum + cents(amount), 0);

async function playMonth(steps) {
  const firm = await Firm.open(server.url);
  const { payer, admin, clerk } = firm;
  await firm.openAccount({ rail: 'manual', balance: OPENING.USD });
  const euros = await payer.post('/source-accounts', {
    name: 'Euro',
    currency: 'EUR',
    rail: 'manual',
    balance: OPENING.EUR,
  });
  const accounts = { USD: firm.account, EUR: euros };
  const terms = { netDays: 30, discountPercent: 2, discountDays: 6 };
  const vendors = { USD: await firm.vendor({ terms }), EUR: await firm.vendor({ currency: 'EUR', terms }) };
  await firm.approved(vendors.EUR, [[1, 1]], { fxRate: RATES.EUR });
  /** In cents: what each account must close the 13 weeks at. Billing, paying and waiting change nothing. */
  const closing = { USD: cents(OPENING.USD), EUR: cents(OPENING.EUR - 1) };
  const [payables, orders, payments] = [[], [], []];

  for (const { kind, currency, price, days, pick } of steps) {
    const [vendor, fxRate, date] = [vendors[currency], RATES[currency], daysAfter(firm.today, days)];
    const dates = { issueDate: days < 0 ? date : firm.today, dueDate: date, fxRate };
    const takeOn = (qty = 1) => (closing[currency] -= qty * cents(price));
    const takeOne = (from) => from.splice(pick % from.length, 1)[0];
    const actions = {
      draft: () => firm.draft(vendor, [[1, price]], dates),
      pending: () => firm.submitted(vendor, [[1, price]], dates).then(() => takeOn()),
      async invoice() {
        payables.push({ ...(await firm.approved(vendor, [[2, price]], dates)), price, halves: 2 });
        takeOn(2);
      },
      async order() {
        const deliveryDate = daysAfter(firm.today, Math.abs(days));
        orders.push({ order: await firm.order(vendor, [[4, price]], { deliveryDate, fxRate }), vendor, price });
        takeOn(4);
      },
      async bill() {
        const open = takeOne(orders);
        if (!open) return;
        const qty = 1 + (pick % 4);
        await firm.receive(open.order, qty);
        await firm.submitted(open.vendor, [[qty, open.price]], {
          ...dates,
          order: open.order,
          fxRate: open.order.fxRate,
        });
      },
      async expense() {
        const fileKey = await clerk.upload(PIXEL);
        const receiptIds = [(await clerk.post('/receipts', { fileKey })).id];
        const claim = {
          category: 'Travel',
          amount: cents(price * 2) / 100,
          currency,
          fxRate,
          date: firm.today,
          paidBy: 'personal',
          receiptIds,
        };
        const { id, version } = await clerk.post(`/expenses/${(await clerk.post('/expenses', claim)).id}/submit`);
        await admin.post(`/expenses/${id}/approve`, { version });
        payables.push({ id, currency, price, halves: 2 });
        takeOn(2);
      },
      async pay() {
        const source = takeOne(payables);
        if (!source) return;
        const payDate = daysAfter(firm.today, Math.max(0, days));
        const fields = { method: 'manual', payDate, sourceAccountId: accounts[source.currency].id };
        payments.push(await payer.post('/payments', firm.paymentBody([source], source.price, fields)));
        if (source.halves > 1) payables.push({ ...source, halves: 1 });
      },
      async cancel() {
        const payment = takeOne(payments);
        if (payment?.payDate > firm.today) await payer.post(`/payments/${payment.id}/cancel`, { reason: 'Not yet' });
      },
      async void() {
        const source = takeOne(payables);
        if (source?.halves !== 2 || !source.number) return;
        await payer.post(`/invoices/${source.id}/void`, { reason: 'Withdrawn' });
        closing[source.currency] += 2 * cents(source.price);
      },
      async inflow() {
        const firstDate = daysAfter(firm.today, 1 + Math.abs(days));
        const lastDate = daysAfter(firstDate, 14);
        await payer.post('/inflows', {
          name: 'Client',
          sourceAccountId: accounts[currency].id,
          amount: price,
          firstDate,
          lastDate,
          repeat: 'weekly',
        });
        takeOn(-3);
      },
      async wait() {
        await server.passDays(firm, 1 + (pick % 12));
        firm.today = daysAfter(firm.today, 1 + (pick % 12));
      },
    };
    await actions[kind]();
  }
  return { payer, accounts, closing };
}

/** Every figure in an answer that names a list. */
const tilesIn = (answer) =>
  answer && typeof answer === 'object' ? (answer.list ? [answer] : Object.values(answer).flatMap(tilesIn)) : [];

async function listed(person, { list }) {
  const rows = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await person.get(`${list}${list.includes('?') ? '&' : '?'}limit=4${cursor && `&cursor=${cursor}`}`);
    rows.push(...page.items);
    cursor = page.nextCursor;
  }
  return rows;
}

test('over random months, every figure equals its list and the forecast counts each amount once', async () => {
  for (const steps of fc.sample(fc.array(step, { minLength: 45, maxLength: 60 }), { seed: SEED, numRuns: 3 })) {
    const { payer, accounts, closing } = await playMonth(steps);
    const views = [
      ['', closing.USD + closing.EUR * RATES.EUR],
      [`accountId=${accounts.USD.id}`, closing.USD],
      [`accountId=${accounts.EUR.id}`, closing.EUR],
    ];
    const answers = [await payer.get('/dashboard?horizon=7'), await payer.get('/dashboard?horizon=60')];
    for (const [query, expected] of views) {
      const forecast = await payer.get(`/forecast?${query}`);
      const { opening, whole, weeks } = forecast;
      expect(cents(whole.closing)).toBe(expected);
      expect(total([opening, whole.inflow.amount, -whole.outflow.amount])).toBe(expected);
      expect(total(weeks.flatMap(({ layers }) => tilesIn(layers).map(({ amount }) => amount)))).toBe(
        cents(whole.outflow.amount),
      );
      const ids = (await listed(payer, whole.outflow)).map(({ id }) => id);
      expect(new Set(ids).size).toBe(ids.length);
      answers.push(forecast);
    }
    for (const tile of tilesIn(answers)) {
      const rows = await listed(payer, tile);
      const sum = total(rows.map((row) => row.baseBalance ?? row.baseAmount ?? row.amount));
      expect([tile.list, rows.length, sum]).toEqual([tile.list, tile.count, cents(tile.amount ?? 0)]);
    }
  }
});

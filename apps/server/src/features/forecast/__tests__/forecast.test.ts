import { spellDay } from '@payables/domain';
import { discountPayDate } from '@payables/domain';
import { expect, test } from 'vitest';
import { daysAfter, Firm, useServer } from '#testing';

const server = useServer();

async function openFirm(balance = 1000) {
  const firm = await Firm.open(server.url);
  await firm.openAccount({ rail: 'manual', balance });
  const day = (days) => daysAfter(firm.today, days);
  return {
    firm,
    day,
    payer: firm.payer,
    pay: (invoice, amount, days = 0, fields = {}) =>
      firm.payer.post(
        '/payments',
        firm.paymentBody([invoice], amount, { method: 'manual', payDate: day(days), ...fields }),
      ),
    expectIn: (amount, days, fields = {}) =>
      firm.payer.post('/inflows', {
        name: 'Client',
        sourceAccountId: firm.account.id,
        amount,
        firstDate: day(days),
        repeat: 'once',
        ...fields,
      }),
  };
}

test('money falls on its pay date, its due date, today, or delivery plus terms', async () => {
  const { firm, payer, day, pay } = await openFirm();
  const vendor = await firm.vendor({ terms: { netDays: 30 } });
  await firm.approved(vendor, [[1, 1]], { issueDate: day(-30), dueDate: day(-3) });
  await pay(await firm.approved(vendor, [[1, 100]], { dueDate: day(7) }), 40, 21);
  const order = await firm.order(vendor, [[10, 20]], { deliveryDate: day(5) });
  await firm.submitted(vendor, [[4, 20]], { order, dueDate: day(14) });
  await firm.draft(vendor, [[6, 20]], { order });
  await firm.approved(vendor, [[1, 500]], { dueDate: day(91) });

  const { weeks, balances, lowest } = await payer.get('/forecast');
  const drawn = weeks.flatMap(({ layers }, week) =>
    Object.entries<{ amount: number }>(layers)
      .filter(([, { amount }]) => amount)
      .map(([layer, { amount }]) => `${week} ${layer} ${amount}`),
  );
  expect(drawn).toEqual(['0 approved 1', '1 approved 60', '2 awaiting 80', '3 scheduled 40', '5 ordered 120']);
  expect([balances[0], balances[34], lowest]).toEqual([999, 819, { day: day(35), amount: 699 }]);
});

test('what has moved since the balance was entered counts until a new one is', async () => {
  const { firm, payer, day, pay, expectIn } = await openFirm();
  await pay(await firm.approved(await firm.vendor(), [[1, 300]]), 300);
  await expectIn(50, 2, { repeat: 'weekly', lastDate: day(9) });
  await server.passDays(firm, 5);
  expect(await payer.get('/forecast')).toMatchObject({
    balanceDate: day(0),
    sent: { amount: 300 },
    received: { amount: 50 },
    opening: 750,
    whole: { closing: 800 },
  });
  await payer.patch(`/source-accounts/${firm.account.id}`, { balance: 740 });
  expect(await payer.get('/forecast')).toMatchObject({ balanceDate: day(5), opening: 740, whole: { closing: 790 } });
});

test('an account is shown in its own currency, and joins the total once there is a rate', async () => {
  const { firm, payer } = await openFirm();
  const euros = await payer.post('/source-accounts', { name: 'Euro', currency: 'EUR', rail: 'manual', balance: 200 });
  expect((await payer.get('/forecast')).balance).toBe(1000);
  await firm.approved(await firm.vendor({ currency: 'EUR' }), [[1, 250]], { fxRate: 2 });

  const all = await payer.get('/forecast');
  expect(all).toMatchObject({ balance: 1400, lowest: { amount: 900 }, firstUnder: null });
  expect(all.accounts.map(({ lowest }) => lowest.amount)).toEqual([1000, -50]);
  expect(await payer.get(`/forecast?accountId=${euros.id}`)).toMatchObject({
    currency: 'EUR',
    whole: { closing: -50 },
  });
});

test('the first day under the minimum alerts the payer once, and again if it comes sooner', async () => {
  const { firm, payer, day } = await openFirm();
  const vendor = await firm.vendor();
  const alerts = async (days) => {
    await server.passDays(firm, days);
    return (await payer.get('/notifications')).items.filter(({ kind }) => kind === 'forecast.under_minimum');
  };
  await payer.put('/forecast/minimum', { minimum: 600 });
  await firm.approved(vendor, [[1, 400]], { dueDate: day(30) });
  expect(await alerts(0)).toEqual([]);
  await firm.approved(vendor, [[1, 0.01]], { dueDate: day(20) });
  expect(await alerts(0)).toMatchObject([{ body: expect.stringContaining(`600.00 USD on ${spellDay(day(30))}`) }]);
  expect(await alerts(1)).toHaveLength(1);
  await firm.approved(vendor, [[1, 450]], { dueDate: day(3) });
  for (const days of [0, 2, 1, 1]) expect(await alerts(days)).toHaveLength(2);
});

test('a suggested plan, once scheduled, gives the forecast that it promised', async () => {
  const { firm, payer, day, pay, expectIn } = await openFirm();
  const offered = await firm.approved(
    await firm.vendor({ terms: { netDays: 40, discountPercent: 2, discountDays: 5 } }),
    [[1, 100]],
    { dueDate: day(40) },
  );
  const large = await firm.approved(await firm.vendor(), [[1, 700]], { dueDate: day(10) });
  await expectIn(900, 15);
  await payer.put('/forecast/minimum', { minimum: 500 });
  expect((await firm.clerk.get('/dashboard')).lapsingDiscounts).toMatchObject({ count: 1, amount: 2 });

  const plan = await payer.get('/forecast/plan/suggestion');
  expect(plan).toMatchObject({
    payDates: { [offered.id]: discountPayDate(firm.today, day(5)), [large.id]: day(15) },
    delayed: [{ id: large.id, daysLate: 5 }],
    discountsWon: 2,
  });
  await pay(offered, 98, 0, { payDate: plan.payDates[offered.id], takeDiscount: true });
  await pay(large, 700, 15);
  expect(await payer.get('/forecast')).toMatchObject({ lowest: plan.lowest, firstUnder: null });
  expect((await payer.get('/forecast/plan')).bills).toEqual([]);
  expect((await firm.clerk.get('/discounts')).items).toEqual([]);
});

test("balances are for payers, and one company cannot name another's account or inflow", async () => {
  const [{ firm, expectIn }, other] = [await openFirm(), await openFirm()];
  const inflow = await expectIn(10, 1);
  for (const path of ['/forecast', '/forecast/entries', '/forecast/plan', '/inflows'])
    expect((await firm.approver.try('GET', path)).status).toBe(403);
  expect((await other.payer.try('GET', `/forecast?accountId=${firm.account.id}`)).status).toBe(404);
  expect((await other.payer.try('DELETE', `/inflows/${inflow.id}`)).status).toBe(404);
  expect((await firm.payer.try('PUT', `/inflows/${inflow.id}`, { ...inflow, amount: 0.001 })).status).toBe(422);
  await firm.payer.put(`/inflows/${inflow.id}`, { ...inflow, amount: 25 });
  expect((await firm.payer.get('/forecast')).whole.inflow.amount).toBe(25);
  await firm.payer.delete(`/inflows/${inflow.id}`);
  expect((await firm.payer.get('/inflows')).items).toEqual([]);
});

test('a revision moves an order only once it is approved', async () => {
  const { firm, payer, day } = await openFirm();
  const { id, version } = await firm.order(await firm.vendor({ terms: { netDays: 30 } }), [[10, 20]]);
  await firm.clerk.patch(`/purchase-orders/${id}`, { version, deliveryDate: day(200) });
  expect((await payer.get('/forecast/entries?flow=ordered')).items).toMatchObject([{ date: day(37), amount: 200 }]);
});

test('a closed PO still counts for what it delivered and has not billed', async () => {
  const firm = await Firm.open(server.url);
  const order = await firm.order(await firm.vendor(), [[10, 25]]);
  await firm.receive(order, 6);
  await firm.clerk.post(`/purchase-orders/${order.id}/close`, { reason: 'The rest is not coming' });
  expect((await firm.payer.get('/forecast/entries')).items).toMatchObject([{ refId: order.id, amount: 150 }]);
});

test('bills that are not scheduled fall on the main account of their currency', async () => {
  const firm = await Firm.open(server.url);
  await firm.openAccount({ rail: 'manual', balance: 100 });
  const second = await firm.payer.post('/source-accounts', {
    name: 'Bills',
    currency: 'USD',
    rail: 'manual',
    balance: 500,
  });
  await firm.approved(await firm.vendor(), [[1, 300]]);
  const lows = async () => (await firm.payer.get('/forecast')).accounts.map(({ lowest }) => lowest.amount);
  expect(await lows()).toEqual([-200, 500]);
  await firm.payer.patch(`/source-accounts/${second.id}`, { isMain: true });
  expect(await lows()).toEqual([100, 200]);
  expect((await firm.payer.get('/source-accounts')).items.map(({ isMain }) => isMain)).toEqual([false, true]);
});

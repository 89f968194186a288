import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { Firm, useServer } from '#testing';

const server = useServer();
let firm, vendor;
beforeAll(async () => {
  firm = await Firm.open(server.url);
  vendor = await firm.vendor();
});
const newestAlert = async (person) => (await person.get('/notifications')).items[0];

test('a delivery clears the exception, tells the approver and outdates what they saw', async () => {
  const order = await firm.order(vendor, [[10, 20]]);
  const { id, version } = await firm.submitted(vendor, [[10, 20]], { order });
  await firm.receive(order, 10);
  expect(await firm.reread({ id })).toMatchObject({ matchStatus: 'matched', status: 'pending_approval' });
  expect(await newestAlert(firm.approver)).toMatchObject({ kind: 'match.cleared', refId: id });
  expect((await firm.approver.try('POST', `/invoices/${id}/approve`, { version })).status).toBe(409);
});

test('a return after approval holds the invoice until it is overridden', async () => {
  const order = await firm.order(vendor, [[10, 20]]);
  await firm.receive(order, 10);
  const invoice = await firm.approved(vendor, [[10, 20]], { order });
  await firm.receive(order, -2);
  const { version, ...held } = await firm.reread(invoice);
  expect(held).toMatchObject({
    status: 'approved',
    onHold: true,
    atStake: 40,
    actions: expect.arrayContaining(['approve']),
  });
  const approve = (body) => firm.approver.try('POST', `/invoices/${invoice.id}/approve`, { version, ...body });
  expect((await approve()).codes).toEqual(['override_required']);
  expect((await approve({ overrideReason: 'Replacements are on the way' })).body.onHold).toBe(false);
  await firm.receive(order, -1);
  expect((await firm.reread(invoice)).onHold).toBe(true);
});

test('an overridden exception that clears and comes back holds the invoice', async () => {
  const order = await firm.order(vendor, [[10, 20]]);
  const { id, version } = await firm.submitted(vendor, [[10, 25]], { order });
  await firm.approver.post(`/invoices/${id}/approve`, { version, overrideReason: 'Agreed by phone' });
  await firm.receive(order, 10);
  expect((await firm.reread({ id })).onHold).toBe(false);
  await firm.receive(order, -10);
  expect((await firm.reread({ id })).onHold).toBe(true);
});

test('voiding an invoice frees its goods for the next', async () => {
  const order = await firm.order(vendor, [[5, 20]]);
  await firm.receive(order, 5);
  const [first, second] = [
    await firm.submitted(vendor, [[5, 20]], { order }),
    await firm.submitted(vendor, [[5, 20]], { order }),
  ];
  await firm.clerk.post(`/invoices/${first.id}/void`, { reason: 'Sent twice' });
  expect([second.matchStatus, (await firm.reread(second)).matchStatus]).toEqual(['exception', 'matched']);
});

test('a credit note frees quantity once it is approved', async () => {
  const order = await firm.order(vendor, [[10, 20]]);
  await firm.receive(order, 6);
  const invoice = await firm.submitted(vendor, [[8, 20]], { order });
  const note = await firm.submitted(vendor, [[2, 20]], { order, kind: 'credit_note' });
  expect((await firm.reread(invoice)).matchStatus).toBe('exception');
  await firm.admin.post(`/invoices/${note.id}/approve`, { version: note.version });
  expect((await firm.reread(invoice)).matchStatus).toBe('matched');
});

test('a new tolerance applies to waiting invoices', async () => {
  const own = await Firm.open(server.url);
  const supplier = await own.vendor();
  const order = await own.order(supplier, [[1, 100]]);
  await own.receive(order, 1);
  const invoice = await own.submitted(supplier, [[1, 104]], { order });
  await own.admin.patch(`/companies/${own.id}`, { priceTolerancePercent: 5 });
  expect([invoice.matchStatus, (await own.reread(invoice)).matchStatus]).toEqual(['exception', 'matched']);
});

test('matched quantity never passes what was received, and the order of goods and invoices does not matter', async () => {
  const steps = fc.array(fc.record({ isDelivery: fc.boolean(), qty: fc.integer({ min: 1, max: 9 }) }), {
    minLength: 2,
    maxLength: 6,
  });
  async function play(sequence) {
    const order = await firm.order(vendor, [[100, 3]]);
    const invoices = [];
    for (const { isDelivery, qty } of sequence) {
      if (isDelivery) await firm.receive(order, qty);
      else invoices.push(await firm.submitted(vendor, [[qty, 3]], { order }));
    }
    return (await Promise.all(invoices.map((invoice) => firm.reread(invoice)))).map(({ matchStatus, lines }) => [
      matchStatus,
      lines[0].qty,
    ]);
  }
  await fc.assert(
    fc.asyncProperty(steps, async (sequence) => {
      const deliveries = sequence.filter(({ isDelivery }) => isDelivery);
      const outcome = await play(sequence);
      expect(await play([...deliveries, ...sequence.filter(({ isDelivery }) => !isDelivery)])).toEqual(outcome);
      const matched = outcome.reduce((sum, [status, qty]) => sum + (status === 'matched' ? qty : 0), 0);
      expect(matched).toBeLessThanOrEqual(deliveries.reduce((sum, { qty }) => sum + qty, 0));
    }),
    { seed: 7, numRuns: 20 },
  );
});

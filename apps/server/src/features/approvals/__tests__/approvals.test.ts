import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { daysAfter, Firm, useServer } from '#testing';

const server = useServer();
let firm, vendor;
beforeEach(async () => {
  firm = await Firm.open(server.url);
  vendor = await firm.vendor();
});
const approve = (person, { id, version }) => person.try('POST', `/invoices/${id}/approve`, { version });
const alertKinds = async (person) => (await person.get('/notifications')).items.map(({ kind }) => kind);

test('nobody approves above their limit, or what they created, edited or submitted', async () => {
  const limits = [100, 200, 300];
  const staff = await Promise.all(limits.map((approvalLimit) => firm.hire('approver', { approvalLimit })));
  const someone = fc.nat(2);
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(100, 100.01, 200, 300.01),
      someone,
      someone,
      someone,
      async (total, editor, submitter, decider) => {
        const { id, version } = await firm.draft(vendor, [[1, total]]);
        await staff[editor].patch(`/invoices/${id}`, { version, tax: 0 });
        const reply = await approve(staff[decider], await staff[submitter].post(`/invoices/${id}/submit`));
        expect(reply.codes).toEqual(
          [editor, submitter].includes(decider) ? ['self_approval'] : total > limits[decider] ? ['over_limit'] : [],
        );
      },
    ),
    { seed: 11, numRuns: 40 },
  );
});

test('a holder is reminded once after two days, and the next limit joins after four', async () => {
  const invoice = await firm.submitted(vendor, [[1, 50]]);
  await server.passDays(firm, 2);
  await server.passDays(firm, 1);
  expect(await alertKinds(firm.approver)).toEqual(['approval.reminder', 'approval.requested']);
  expect((await firm.reread(invoice)).assignedTo).toEqual([firm.approver.id]);
  await server.passDays(firm, 1);
  expect((await firm.reread(invoice)).assignedTo).toEqual([firm.approver.id, firm.admin.id]);
});

test('a stand-in holds the item until the absence ends', async () => {
  const invoice = await firm.submitted(vendor, [[1, 50]]);
  await firm.approver.patch('/me', { standInId: firm.admin.id, awayUntil: firm.today });
  expect((await firm.admin.get('/approvals')).items).toMatchObject([{ id: invoice.id, amount: 50 }]);
  await server.passDays(firm, 1);
  expect((await firm.admin.get('/approvals')).items).toEqual([]);
});

test('the waiting list says what is the matter with each item', async () => {
  const order = await firm.order(vendor, [[2, 50]]);
  await firm.receive(order, 1);
  await firm.submitted(vendor, [[1, 60]]);
  await firm.submitted(vendor, [[1, 50]], { order });
  await firm.submitted(vendor, [[1, 51]], { order });
  expect((await firm.approver.get('/approvals')).items).toMatchObject([
    { matchStatus: 'none', warnings: [{ code: 'open_po' }], flagged: true },
    { matchStatus: 'matched', warnings: [], flagged: false },
    { matchStatus: 'exception', warnings: [], flagged: true },
  ]);
});

test('deactivating the holder reroutes the item', async () => {
  const invoice = await firm.submitted(vendor, [[1, 50]]);
  await firm.admin.patch(`/users/${firm.approver.id}`, { active: false });
  expect((await firm.reread(invoice)).assignedTo).toEqual([firm.admin.id]);
});

test('above the set amount a second, different person must approve', async () => {
  await firm.admin.patch(`/companies/${firm.id}`, { secondApproverAbove: 1000 });
  const { body: halfway } = await approve(firm.approver, await firm.submitted(vendor, [[1, 1000.01]]));
  expect(halfway).toMatchObject({ status: 'pending_approval', assignedTo: [firm.admin.id] });
  expect((await approve(firm.approver, halfway)).codes).toEqual(['already_approved']);
  expect((await approve(firm.admin, halfway)).body.status).toBe('approved');
});

test('an item that nobody may approve says whom to invite', async () => {
  const { id } = await firm.draft(vendor, [[1, 20_000]]);
  expect(await firm.admin.post(`/invoices/${id}/submit`)).toMatchObject({
    assignedTo: [],
    routingNote: expect.stringContaining('20,000.00 USD'),
  });
});

test('a rejected invoice is fixed and resubmitted, and keeps its trail and history', async () => {
  const { id, version } = await firm.submitted(vendor, [[1, 50]], { number: 'A-1' });
  const rejected = await firm.approver.post(`/invoices/${id}/reject`, { version, reason: 'Wrong number' });
  expect(await alertKinds(firm.clerk)).toEqual(['approval.rejected']);
  await firm.clerk.patch(`/invoices/${id}`, { version: rejected.version, number: 'A-2' });
  const { body } = await approve(firm.approver, await firm.clerk.post(`/invoices/${id}/submit`));
  expect(body.approvals).toMatchObject([{ decision: 'rejected', reason: 'Wrong number' }, { decision: 'approved' }]);
  const { items } = await firm.clerk.get(`/invoices/${id}/activity`);
  expect(items.find(({ action }) => action === 'invoice.edited').changes).toEqual([
    { field: 'Number', from: 'A-1', to: 'A-2' },
  ]);
});

test('bulk approval takes the clean items and explains the others', async () => {
  const invoices = [
    await firm.submitted(vendor, [[1, 10]]),
    await firm.submitted(vendor, [[1, 20]], { issueDate: daysAfter(firm.today, 3) }),
    await firm.submitted(vendor, [[1, 30_000]]),
  ];
  const { results } = await firm.approver.post('/approvals/approve', {
    items: invoices.map(({ id, version }) => ({ id, version, kind: 'invoice' })),
  });
  expect(results.map(({ approved, reasons }) => approved || reasons[0].code)).toEqual([
    true,
    'needs_review',
    'over_limit',
  ]);
});

test('an item refused late in a bulk approval is left as it was', async () => {
  const order = await firm.order(vendor, [[10, 5]]);
  await firm.clerk.patch(`/purchase-orders/${order.id}`, {
    version: order.version,
    lines: [{ ...order.lines[0], qty: 5 }],
  });
  const { id, version } = await firm.clerk.post(`/purchase-orders/${order.id}/submit`);
  await firm.submitted(vendor, [[8, 5]], { order });
  const { results } = await firm.approver.post('/approvals/approve', {
    items: [{ id, version, kind: 'purchase_order' }],
  });
  expect([results[0].approved, (await firm.clerk.get(`/purchase-orders/${id}`)).status]).toEqual([false, 'pending']);
});

test('a foreign item needs a rate, and one far from the last is flagged', async () => {
  const abroad = await firm.vendor({ currency: 'EUR' });
  const { id } = await firm.draft(abroad, [[1, 10]]);
  expect((await firm.clerk.try('POST', `/invoices/${id}/submit`)).codes).toEqual(['fx_rate_required']);
  await firm.approved(abroad, [[1, 20]], { fxRate: 1.1 });
  expect((await firm.submitted(abroad, [[1, 30]], { fxRate: 1.155 })).warnings).toEqual([]);
  expect((await firm.submitted(abroad, [[1, 40]], { fxRate: 0.01 })).warnings).toMatchObject([
    { code: 'unusual_fx_rate' },
  ]);
});

test('a comment reaches the holder and stays with the item', async () => {
  const { id } = await firm.submitted(vendor, [[1, 10]]);
  await firm.clerk.post(`/invoices/${id}/comments`, { body: 'Is 100% of this ours?' });
  expect((await alertKinds(firm.approver))[0]).toBe('comment.added');
  expect((await firm.admin.get('/audit-log?q=100%25')).items).toMatchObject([{ refId: id, userName: 'Cleo Clerk' }]);
});

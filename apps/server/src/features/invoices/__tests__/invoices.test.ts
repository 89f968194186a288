import { beforeEach, expect, test } from 'vitest';
import { daysAfter, Firm, PIXEL, useServer } from '#testing';

const server = useServer();
let firm, vendor;
beforeEach(async () => {
  firm = await Firm.open(server.url);
  vendor = await firm.vendor();
});
const submit = ({ id }) => firm.clerk.try('POST', `/invoices/${id}/submit`);
const codesOf = ({ warnings }) => warnings.map(({ code }) => code);

test('an empty draft is kept, and submit names all that it lacks', async () => {
  const { body } = await submit(await firm.clerk.post('/invoices', {}));
  expect(body.reasons.map(({ field }) => field)).toEqual([
    'vendorId',
    'number',
    'issueDate',
    'dueDate',
    'lines',
    'total',
  ]);
});

test('of two racing duplicates one is submitted, and voiding it frees the number', async () => {
  const drafts = [
    await firm.draft(vendor, [[1, 5]], { number: 'INV-007' }),
    await firm.draft(vendor, [[1, 6]], { number: 'inv7' }),
  ];
  const replies = await Promise.all(drafts.map(submit));
  expect(replies.flatMap(({ codes }) => codes)).toEqual(['duplicate']);
  const winner = replies.findIndex(({ status }) => status === 200);
  await firm.clerk.post(`/invoices/${drafts[winner].id}/void`, { reason: 'Wrong amount' });
  expect((await submit(drafts[1 - winner])).status).toBe(200);
});

test("another vendor's PO is refused", async () => {
  const order = await firm.order(await firm.vendor(), [[1, 5]]);
  expect((await submit(await firm.draft(vendor, [[1, 5]], { order }))).codes).toEqual(['po_mismatch']);
});

test('the same file, a different bank account and an unused PO are warned of', async () => {
  const banked = await firm.vendor({ bankCode: 'COBADEFFXXX', accountNumber: 'DE89370400440532013000' });
  const first = await firm.submitted(banked, [[1, 5]], {
    imageId: await firm.clerk.upload(PIXEL),
    iban: 'de89 3704 0044 0532 0130 00',
  });
  await firm.order(banked, [[1, 9]]);
  const second = await firm.submitted(banked, [[1, 6]], {
    imageId: await firm.clerk.upload(PIXEL),
    iban: 'GB33BUKB20201555555555',
  });
  expect([codesOf(first), codesOf(second)]).toEqual([[], ['possible_duplicate', 'bank_details_differ', 'open_po']]);
  expect(second.warnings[0].invoiceId).toBe(first.id);
});

test("the due date and account code default from the vendor's terms and last invoice", async () => {
  await firm.submitted(vendor, [], { lines: [{ desc: 'Glue', qty: 1, unitPrice: 5, accountCode: '5010' }], total: 5 });
  expect(await firm.draft(vendor, [[1, 5]], { dueDate: undefined })).toMatchObject({
    dueDate: daysAfter(firm.today, 30),
    lines: [{ accountCode: '5010' }],
  });
});

test('a credit never passes either balance, settles an invoice, and blocks voiding', async () => {
  const invoice = await firm.approved(vendor, [[1, 100]]);
  const note = await firm.approved(vendor, [[1, 150]], { kind: 'credit_note' });
  const credit = (amount) =>
    firm.payer.try('POST', `/invoices/${invoice.id}/credits`, { creditNoteId: note.id, amount });
  expect((await credit(100.01)).codes).toEqual(['exceeds_balance']);
  expect((await credit(100)).body).toMatchObject({
    status: 'paid',
    balance: 0,
    credits: [{ invoiceId: note.id, amount: 100 }],
  });
  expect((await firm.reread(note)).balance).toBe(50);
  expect((await firm.payer.try('POST', `/invoices/${note.id}/void`, { reason: 'Oops' })).codes).toEqual([
    'has_payments',
  ]);
});

test('a clerk cannot void an approved invoice, and an employee sees none', async () => {
  const { id } = await firm.approved(vendor, [[1, 5]]);
  expect((await firm.clerk.try('POST', `/invoices/${id}/void`, { reason: 'No' })).status).toBe(403);
  expect((await (await firm.hire('employee')).try('GET', `/invoices/${id}`)).status).toBe(403);
});

test('search ignores case and accents, and pages neither skip nor repeat', async () => {
  const cafe = await firm.vendor({ name: 'Café Émile' });
  const made = [];
  for (const from of [cafe, vendor, cafe, cafe]) made.unshift(await firm.draft(from, [[1, 5]]));
  const first = await firm.clerk.get('/invoices?q=EMILE&limit=2');
  const second = await firm.clerk.get(`/invoices?q=EMILE&limit=2&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual([made[0].id, made[1].id, made[3].id]);
  expect(second.nextCursor).toBeNull();
});

test('exceptions are listed by money at stake', async () => {
  const order = await firm.order(vendor, [[10, 10]]);
  for (const qty of [2, 5, 1]) await firm.submitted(vendor, [[qty, 10]], { order });
  expect((await firm.clerk.get('/invoices?matchStatus=exception')).items.map(({ atStake }) => atStake)).toEqual([
    50, 20, 10,
  ]);
});

test('a credit for a price is flagged where it would free the goods', async () => {
  const order = await firm.order(vendor, [[10, 100]]);
  const warningsAt = async (price) =>
    (await firm.draft(vendor, [[10, price]], { order, kind: 'credit_note' })).warnings;
  expect(await warningsAt(3)).toMatchObject([{ code: 'credit_frees_goods' }]);
  expect(await warningsAt(100)).toEqual([]);
});

test('a PO whose revision waits is still pointed out to an invoice without one', async () => {
  const { id, version } = await firm.order(vendor, [[10, 100]]);
  await firm.clerk.patch(`/purchase-orders/${id}`, { version, vendorNote: 'Use gate 4' });
  expect((await firm.draft(vendor, [[10, 100]])).warnings).toMatchObject([{ code: 'open_po' }]);
});

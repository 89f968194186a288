import { beforeAll, describe, expect, test } from 'vitest';
import { Firm, signUp, useServer } from '#testing';

const server = useServer();
const FIRST = { bankCode: '011000015', accountNumber: '4410923857' };
const SECOND = { bankCode: '021000021', accountNumber: '9081726354' };
const note = { note: 'Called the number on the contract' };
let firm: Firm;

beforeAll(async () => {
  firm = await Firm.open(server.url);
});

test('vendors are listed by name, found without accents and kept from employees and other companies', async () => {
  const other = await Firm.open(server.url);
  const zinc = await other.vendor({ name: 'Zinc Works' });
  await other.vendor({ name: 'aimée Fournitures' });
  const first = await other.clerk.get('/vendors?limit=1');
  expect(first.items).toMatchObject([{ name: 'aimée Fournitures', terms: { netDays: 30 } }]);
  expect((await other.clerk.get(`/vendors?cursor=${first.nextCursor}`)).items).toEqual([zinc]);
  expect((await other.clerk.get('/vendors?q=AIMEE')).items).toHaveLength(1);
  expect((await firm.admin.try('PATCH', `/vendors/${zinc.id}`, { name: 'Mine' })).status).toBe(404);
  expect((await (await other.hire('employee')).try('GET', '/vendors')).status).toBe(403);
});

describe('bank details', () => {
  test.each([
    [{ bankCode: '011000016', accountNumber: '4410923857' }, 'bankCode'],
    [{ accountNumber: '4410923857' }, 'bankCode'],
    [{ bankCode: '011000015' }, 'accountNumber'],
    [{ accountNumber: 'DE89370400440532013001' }, 'accountNumber'],
  ])('%j is refused at %s', async (details, field) => {
    const { body } = await firm.payer.try('POST', '/vendors', { name: 'Slip', currency: 'USD', ...details });
    expect(body.reasons).toMatchObject([{ code: 'invalid_bank_details', field }]);
  });

  test("a payer's first entry works at once, and is masked, sealed and kept out of the log", async () => {
    const vendor = await firm.vendor({ accountNumber: 'de89 3704 0044 0532 0130 00' });
    expect(vendor).toMatchObject({ accountNumber: '•••• 3000', bankChange: null });
    const stored = await server.services.db
      .selectFrom('vendors' as never)
      .selectAll()
      .execute();
    expect(JSON.stringify([stored, await firm.admin.get('/audit-log')])).not.toContain('0532013000');
  });

  test('a replacement alerts the admins and waits for a second person', async () => {
    const path = `/vendors/${(await firm.vendor(FIRST)).id}`;
    expect(await firm.payer.patch(path, SECOND)).toMatchObject({
      accountNumber: '•••• 3857',
      bankChange: { accountNumber: '•••• 6354', canConfirm: false },
    });
    expect((await firm.admin.get('/notifications')).items[0].kind).toBe('vendor.bank_change');
    expect((await firm.payer.try('POST', `${path}/bank-change/confirm`, note)).codes).toEqual(['self_approval']);
    expect((await firm.clerk.try('POST', `${path}/bank-change/confirm`, note)).status).toBe(403);
    const confirmed = await firm.approver.post(`${path}/bank-change/confirm`, note);
    expect(confirmed).toMatchObject({ bankCode: SECOND.bankCode, accountNumber: '•••• 6354', bankChange: null });
  });

  test('a payer cannot confirm the change of a clerk whom they invited', async () => {
    const email = 'invited-by-payer@example.test';
    const { token } = await firm.payer.post(`/companies/${firm.id}/invites`, { email, role: 'clerk' });
    const clerk = await signUp(server.url, 'Invited', { email, inviteToken: token });
    const vendor = await clerk.post('/vendors', { name: 'Pine Mill', currency: 'USD', ...FIRST });
    expect(vendor.accountNumber).toBeNull();
    const { codes } = await firm.payer.try('POST', `/vendors/${vendor.id}/bank-change/confirm`, note);
    expect(codes).toEqual(['self_approval']);
  });

  test('a first entry waits once the vendor has a live invoice', async () => {
    const vendor = await firm.vendor();
    await firm.submitted(vendor, [[1, 50]]);
    expect((await firm.payer.patch(`/vendors/${vendor.id}`, FIRST)).bankChange).not.toBeNull();
  });

  test('removing and adding again counts as a replacement', async () => {
    const path = `/vendors/${(await firm.vendor(FIRST)).id}`;
    expect((await firm.payer.patch(path, { bankCode: null, accountNumber: null })).accountNumber).toBeNull();
    expect(await firm.payer.patch(path, SECOND)).toMatchObject({ accountNumber: null, bankChange: expect.any(Object) });
  });

  test('sending a vendor back as it was read changes nothing', async () => {
    const vendor = await firm.vendor(FIRST);
    expect(await firm.clerk.patch(`/vendors/${vendor.id}`, vendor)).toEqual(vendor);
  });

  test('a confirmation covers only the change that was seen, and declining keeps the old account', async () => {
    const path = `/vendors/${(await firm.vendor(FIRST)).id}`;
    const { requestedAt } = (await firm.clerk.patch(path, SECOND)).bankChange;
    server.passMs(1000);
    await firm.clerk.patch(path, { accountNumber: '5550001111' });
    expect((await firm.admin.try('POST', `${path}/bank-change/confirm`, { ...note, requestedAt })).status).toBe(409);
    const declined = await firm.admin.post(`${path}/bank-change/decline`, { note: 'They sent no such letter' });
    expect(declined).toMatchObject({ accountNumber: '•••• 3857', bankChange: null });
  });
});

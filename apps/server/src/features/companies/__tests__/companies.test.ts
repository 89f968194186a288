import { beforeEach, describe, expect, test } from 'vitest';
import { daysAfter, Firm, Colleague, signUp, useServer } from '#testing';

const server = useServer();
let firm;
let companyPath;

beforeEach(async () => {
  firm = await Firm.open(server.url);
  companyPath = `/companies/${firm.id}`;
});

const refusal = async (person, method, path, body?) => {
  const { status, codes } = await person.try(method, path, body);
  return `${status} ${codes}`;
};
const waitingInvoice = async (amount) => firm.submitted(await firm.vendor(), [[1, amount]]);
const holdersOf = async (invoice) => (await firm.reread(invoice)).assignedTo.sort();

describe('company settings', () => {
  test('a person sets up one company, however often the request is sent', async () => {
    const founder = await signUp(server.url, 'Fay');
    const details = { name: 'Wren Press', baseCurrency: 'EUR', country: 'IE' };
    const send = () => founder.try('POST', '/companies', details, { 'idempotency-key': 'setup' });
    const [first, again] = await Promise.all([send(), send()]);
    expect(first).toMatchObject({ status: 201, body: { ...details, priceTolerancePercent: 2 } });
    expect(again).toEqual(first);
    expect(await refusal(founder, 'POST', '/companies', details)).toBe('422 has_company');
  });

  test('only its admin edits them, and no other company sees them or its people', async () => {
    const { admin: outsider } = await Firm.open(server.url);
    expect(await refusal(firm.payer, 'PATCH', companyPath, { name: 'Mine' })).toBe('403 forbidden');
    expect(await refusal(outsider, 'GET', companyPath)).toBe('404 not_found');
    expect(await refusal(outsider, 'PATCH', `/users/${firm.clerk.id}`, { active: false })).toBe('404 not_found');
    expect(await refusal(outsider, 'POST', `/users/${firm.clerk.id}/reset-link`)).toBe('404 not_found');
    expect((await firm.clerk.get('/users')).items.map(({ companyId }) => companyId)).toEqual(Array(4).fill(firm.id));
    await firm.admin.patch(companyPath, { name: 'Tern & Sons' });
    expect((await outsider.get(`/companies/${(await outsider.get('/me')).companyId}`)).name).toBe('Tern Joinery');
  });

  test('the base currency is fixed once there is a document', async () => {
    await firm.admin.patch(companyPath, { baseCurrency: 'CAD' });
    await firm.draft(await firm.vendor(), [[1, 5]]);
    expect(await refusal(firm.admin, 'PATCH', companyPath, { baseCurrency: 'USD' })).toBe('422 currency_fixed');
  });

  test("a role's new limit moves what waits", async () => {
    const invoice = await waitingInvoice(500);
    await firm.admin.patch(companyPath, { approvalLimits: { approver: 100 } });
    expect(await holdersOf(invoice)).toEqual([firm.admin.id]);
  });
});

describe('people', () => {
  test('a payer invites only clerks and employees, and a clerk nobody', async () => {
    const inviting = (person, role) => refusal(person, 'POST', `${companyPath}/invites`, { email: 'a@b.test', role });
    expect(await inviting(firm.payer, 'employee')).toBe('201 ');
    expect(await inviting(firm.payer, 'approver')).toBe('403 forbidden');
    expect(await inviting(firm.clerk, 'employee')).toBe('403 forbidden');
  });

  test('nobody changes their own role or limit, and the last admin stays', async () => {
    const { admin } = firm;
    const own = `/users/${admin.id}`;
    expect(await refusal(admin, 'PATCH', own, { role: 'clerk' })).toBe('422 own_role');
    expect(await refusal(admin, 'PATCH', own, { approvalLimit: 5 })).toBe('422 own_limit');
    expect(await refusal(admin, 'PATCH', companyPath, { approvalLimits: { admin: 5 } })).toBe('422 own_limit');
    expect(await refusal(admin, 'PATCH', own, { active: false })).toBe('422 last_admin');
  });

  test('two admins cannot demote each other at once', async () => {
    const second = await firm.hire('admin');
    await Promise.all([
      firm.admin.try('PATCH', `/users/${second.id}`, { role: 'clerk' }),
      second.try('PATCH', `/users/${firm.admin.id}`, { role: 'clerk' }),
    ]);
    expect((await firm.clerk.get('/users')).items.filter(({ role }) => role === 'admin')).toHaveLength(1);
  });

  test('deactivating someone ends their sessions and reroutes their approvals', async () => {
    const invoice = await waitingInvoice(500);
    await firm.admin.patch(`/users/${firm.approver.id}`, { active: false });
    expect(await holdersOf(invoice)).toEqual([firm.admin.id]);
    await firm.admin.patch(`/users/${firm.approver.id}`, { active: true });
    expect(await refusal(firm.approver, 'GET', '/me')).toBe('401 not_signed_in');
  });

  test('an invite ends with the role of whoever made it', async () => {
    const { token } = await firm.payer.post(`${companyPath}/invites`, { email: 'a@b.test', role: 'clerk' });
    await firm.admin.patch(`/users/${firm.payer.id}`, { role: 'employee' });
    expect(await refusal(new Colleague(server.url), 'POST', '/auth/invite', { token })).toBe('422 invalid_link');
  });

  test('a newcomer with a fitting limit is given what waits', async () => {
    const invoice = await waitingInvoice(20_000);
    const newcomer = await firm.hire('approver', { approvalLimit: 25_000 });
    expect(await holdersOf(invoice)).toContain(newcomer.id);
  });

  test('a stand-in shares the approvals of someone who is away', async () => {
    const invoice = await waitingInvoice(500);
    const away = (standIn) => ({ standInId: standIn.id, awayUntil: daysAfter(firm.today, 3) });
    expect(await refusal(firm.approver, 'PATCH', '/me', away(firm.clerk))).toBe('422 invalid_stand_in');
    await firm.approver.patch('/me', away(firm.admin));
    expect(await holdersOf(invoice)).toEqual([firm.admin.id, firm.approver.id].sort());
    expect(await firm.approver.patch('/me', { standInId: null })).toMatchObject({ standInId: null, awayUntil: null });
  });
});

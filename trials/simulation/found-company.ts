import { randomUUID } from 'node:crypto';
import type { Company, Role, Session } from '@payables/domain';
import { accountNumberFor, openBank, OWN_IBAN, PAYEE_ROUTING } from './bank.ts';
import { demand, type Login, PASSWORD, PIN, type Request, send, signIn, type Transport } from './client.ts';
import type { Dice } from './dice.ts';
import { type PayingAccount, DISCOUNT_DAYS, type Staffer, type Vendor } from './model.ts';
import type { World } from './world.ts';

const STAFF: [Role, number][] = [
  ['admin', 50_000],
  ['approver', 1500],
  ['approver', 10_000],
  ['payer', 800],
  ['payer', 0],
  ['clerk', 0],
  ['clerk', 0],
  ['employee', 0],
];
const ACCOUNTS = [
  { rail: 'stand_in', currency: 'USD' },
  { rail: 'stand_in', currency: 'EUR' },
  { rail: 'nacha', currency: 'USD', bankCode: '011000015', accountNumber: '99001122', originatorId: '1234567890' },
  { rail: 'pain001', currency: 'EUR', accountNumber: OWN_IBAN },
] as const;
const TIME_ZONES = ['UTC', 'America/Los_Angeles', 'Europe/Berlin', 'Pacific/Auckland'] as const;
const VENDORS = 6;

const newEmail = () => `${randomUUID()}@example.test`;

async function signUp(transport: Transport, name: string, email: string, inviteToken?: string) {
  const body = { email, name, password: PASSWORD, inviteToken };
  const reply = await send(transport, null, { path: '/auth/sign-up', body });
  // A server that died before it answered may have made the account.
  const { accessToken, user } = reply.ok ? reply.json<Session>() : await signIn(transport, email);
  return { id: user.id, name, email, token: accessToken };
}

/** A new company with people in every role, vendors, and an account on each rail. */
export async function foundCompany(transport: Transport, dice: Dice): Promise<World> {
  const ask = async <Answer = { id: string }>(by: Login, path: string, body: object, method?: Request['method']) =>
    (await demand(transport, by, { path, body, method, key: randomUUID() })).json<Answer>();

  const unlimited = { role: 'admin', limit: Infinity, peakLimit: Infinity } as const;
  const founder: Staffer = { ...(await signUp(transport, 'founder', newEmail())), ...unlimited };
  const profile = { name: 'Tern Joinery', baseCurrency: 'USD', country: 'US', timeZone: dice.one(TIME_ZONES) };
  const company = await ask<Company>(founder, '/companies', profile);
  const secondApproverAbove = dice.chance(0.5) ? 2000 : null;
  await ask(founder, `/companies/${company.id}`, { secondApproverAbove }, 'PATCH');
  // The simulation's bank gives every answer itself.
  await ask(founder, '/demo/provider', { outcome: 'silent' }, 'PUT');

  const people = [founder];
  for (const [role, approvalLimit] of STAFF) {
    const email = newEmail();
    const invite = { email, role, ...(approvalLimit > 0 && { approvalLimit }) };
    const { token } = await ask<{ token: string }>(founder, `/companies/${company.id}/invites`, invite);
    const login = await signUp(transport, `${role} ${people.length}`, email, token);
    people.push({ ...login, role, limit: approvalLimit * 100, peakLimit: approvalLimit * 100 });
  }
  for (const person of people.filter(({ role }) => role === 'payer' || role === 'admin'))
    await ask(person, '/me/pin', { password: PASSWORD, pin: PIN }, 'PUT');

  const accounts: PayingAccount[] = [];
  for (const account of ACCOUNTS) {
    const { id } = await ask(founder, '/source-accounts', { ...account, name: `${account.rail} ${account.currency}` });
    accounts.push({ id, rail: account.rail, currency: account.currency });
  }

  const vendors: Vendor[] = [];
  for (let serial = 0; serial < VENDORS; serial++) {
    const currency = serial % 3 === 2 ? 'EUR' : 'USD';
    const [account, discountPercent] = [accountNumberFor(currency, serial), serial % 2 === 0 ? 2 : 0];
    const { id } = await ask(founder, '/vendors', {
      name: `Timber Yard ${serial}`,
      currency,
      accountNumber: account,
      ...(currency === 'USD' ? { bankCode: PAYEE_ROUTING } : { town: 'Bonn', country: 'DE' }),
      terms: { netDays: 30, ...(discountPercent > 0 && { discountPercent, discountDays: DISCOUNT_DAYS }) },
    });
    vendors.push({ id, currency, discountPercent, account, trusted: [account], change: null });
  }

  return {
    ...{ transport, dice, founder, people, vendors, accounts, bank: openBank() },
    ...{ orders: [], bills: [], claims: [], payouts: [], uploads: [], touched: new Set(), afterTurn: [] },
    turn: 0,
    serial: VENDORS,
    today: company.today,
    secondApproverAbove: secondApproverAbove && secondApproverAbove * 100,
  };
}

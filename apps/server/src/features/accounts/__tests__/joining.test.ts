import { beforeAll, expect, test } from 'vitest';
import { firstAccountLink } from '#features/accounts';
import { PASSWORD, Colleague, signUp, useServer } from '#testing';

const server = useServer({ OPEN_SIGN_UP: 'false' });
let founder;
let firstToken;
let invitesPath;

const attempt = (path, body) => new Colleague(server.url).try('POST', path, body);
const join = (email, inviteToken, password = PASSWORD) =>
  attempt('/auth/sign-up', { email, password, name: 'Noor', inviteToken });
const invite = async (email, fields = {}) =>
  (await founder.post(invitesPath, { email, role: 'clerk', ...fields })).token;

beforeAll(async () => {
  firstToken = new URL(await firstAccountLink(server.services)).searchParams.get('token');
  founder = await signUp(server.url, 'Fay', { inviteToken: firstToken });
  const company = await founder.post('/companies', { name: 'Wren Press', baseCurrency: 'EUR', country: 'IE' });
  invitesPath = `/companies/${company.id}/invites`;
});

test('the first account is the operator, and its link works once', async () => {
  expect(await founder.get('/me')).toMatchObject({ isOperator: true, role: 'admin' });
  expect((await join('second@example.test', firstToken)).codes).toEqual(['invalid_link']);
  expect(await firstAccountLink(server.services)).toBeNull();
});

test('a real server needs an invite and has nothing of the demo', async () => {
  expect((await join('stranger@example.test', undefined)).codes).toEqual(['invite_required']);
  expect(await founder.get('/server')).toEqual({ signUpOpen: false, sendsMail: false, demoAccounts: [] });
  expect((await founder.try('POST', '/demo/clock', { advanceDays: 1 })).status).toBe(404);
});

test('an invite gives its role and limit to its own email, once', async () => {
  const email = 'noor@example.test';
  const token = await invite(email, { role: 'approver', approvalLimit: 750 });
  expect((await attempt('/auth/invite', { token })).body).toEqual({
    email,
    hasAccount: false,
    role: 'approver',
    companyName: 'Wren Press',
  });
  expect((await join('other@example.test', token)).codes).toEqual(['wrong_email']);

  const replies = await Promise.all([join(email, token), join(email, token)]);
  const [joined, refused] = replies.sort((a, b) => a.status - b.status);
  expect(joined.body.user).toMatchObject({ role: 'approver', approvalLimit: 750, isOperator: false });
  expect(refused.codes).toEqual(['invalid_link']);
  expect((await founder.try('POST', invitesPath, { email, role: 'clerk' })).codes).toEqual(['already_member']);
});

test('a common password is refused without using up the invite', async () => {
  const token = await invite('omar@example.test');
  expect((await join('omar@example.test', token, 'Password1')).codes).toEqual(['common_password']);
  expect((await join('omar@example.test', token)).status).toBe(201);
});

test('a reset link works once, is no invite, and ends earlier sessions', async () => {
  const email = 'rhea@example.test';
  const member = await signUp(server.url, 'Rhea', { email, inviteToken: await invite(email) });
  const { token, url } = await founder.post(`/users/${member.id}/reset-link`);
  const password = 'linen bindery evening';
  expect(url).toContain(`/reset-password?token=${token}`);
  expect((await join('sly@example.test', token)).codes).toEqual(['invalid_link']);

  expect((await attempt('/auth/reset-password', { token, password })).body.user.id).toBe(member.id);
  expect((await attempt('/auth/reset-password', { token, password })).codes).toEqual(['invalid_link']);
  expect((await member.try('GET', '/me')).status).toBe(401);
  expect((await attempt('/auth/sign-in', { email, password })).status).toBe(200);
});

test('seen modules only grow', async () => {
  await founder.patch('/me', { seenModules: ['invoices'] });
  expect((await founder.patch('/me', { seenModules: ['receipts'] })).seenModules).toEqual(['invoices', 'receipts']);
});

test('an invite ends when it is replaced, and after a week', async () => {
  const [replaced, current] = [await invite('lee@example.test'), await invite('lee@example.test')];
  expect((await join('lee@example.test', replaced)).codes).toEqual(['invalid_link']);
  server.passMs(8 * 86_400_000);
  expect((await join('lee@example.test', current)).codes).toEqual(['invalid_link']);
});

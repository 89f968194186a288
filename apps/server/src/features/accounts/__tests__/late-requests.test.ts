// What a person could do when their request set out counts for nothing once it has ended.
import { once } from 'node:events';
import { request } from 'node:http';
import { expect, test, vi } from 'vitest';
import { Firm, PASSWORD, Colleague, PIN, useServer } from '#testing';

const server = useServer({}, { alone: true });

/** Sends the headers, lets `meanwhile` happen once they have been let in, and then sends the body. */
async function holdBack(person, method, path, body, meanwhile) {
  const { db } = server.services;
  const reads = vi.spyOn(db, 'executeQuery');
  const headers = { authorization: `Bearer ${person.accessToken}`, 'content-type': 'application/json' };
  const asking = request(`${server.url}/api${path}`, { method, headers });
  const answered = once(asking, 'response');
  asking.flushHeaders();
  const ofSessions = expect.objectContaining({ sql: expect.stringContaining('from "sessions"') });
  await vi.waitFor(() => expect(reads).toHaveBeenCalledWith(ofSessions), 30_000);
  reads.mockRestore();
  await meanwhile();
  asking.end(JSON.stringify(body));
  const [answer] = await answered;
  return answer.resume().statusCode;
}

test.each([
  [{ active: false }, 401],
  [{ role: 'clerk' }, 403],
])('a payment whose body arrives after the payer became %o is refused', async (change, status) => {
  const firm = await Firm.open(server.url);
  await firm.openAccount({ rail: 'manual' });
  const invoice = await firm.approved(await firm.vendor(), [[1, 100]]);
  const body = firm.paymentBody([invoice], 100, { method: 'manual', pin: PIN });
  const demote = () => firm.admin.patch(`/users/${firm.payer.id}`, change);
  expect(await holdBack(firm.payer, 'POST', '/payments', body, demote)).toBe(status);
  expect((await firm.reread(invoice)).status).toBe('approved');
});

test('an approval is held to the limit that stands when its body arrives', async () => {
  const firm = await Firm.open(server.url);
  const invoice = await firm.submitted(await firm.vendor(), [[1, 100]]);
  const lower = () => firm.admin.patch(`/users/${firm.approver.id}`, { approvalLimit: 99 });
  const path = `/invoices/${invoice.id}/approve`;
  expect(await holdBack(firm.approver, 'POST', path, { version: invoice.version }, lower)).toBe(422);
});

test('a session that has ended changes no profile', async () => {
  const { clerk } = await Firm.open(server.url);
  const signOut = () => clerk.post('/auth/sign-out', { refreshToken: clerk.refreshToken });
  expect(await holdBack(clerk, 'PATCH', '/me', { name: 'Mallory' }, signOut)).toBe(401);
});

test('no sign-in with the old password outlives a change of it', async () => {
  const { clerk } = await Firm.open(server.url);
  const signIn = () =>
    new Colleague(server.url).try('POST', '/auth/sign-in', { email: clerk.email, password: PASSWORD });
  const sessions = [];
  const keepSigningIn = async () => {
    for (let answer; (answer = await signIn()).status === 200;) sessions.push(answer.body);
  };
  const signingIn = Promise.all([keepSigningIn(), keepSigningIn(), keepSigningIn()]);
  await clerk.put('/me/password', { currentPassword: PASSWORD, password: 'slate-harbour-window-19' });
  await signingIn;
  for (const session of sessions) expect((await new Colleague(server.url, session).try('GET', '/me')).status).toBe(401);
});

test("the reset links that were made under an admin's old password end with it", async () => {
  const { admin, payer } = await Firm.open(server.url);
  const { token } = await admin.post(`/users/${payer.id}/reset-link`);
  await admin.put('/me/password', { currentPassword: PASSWORD, password: 'slate-harbour-window-19' });
  expect((await admin.try('POST', '/auth/reset-password', { token, password: PASSWORD })).codes).toEqual([
    'invalid_link',
  ]);
});

import { expect, test } from 'vitest';
import { Firm, signUp, useServer } from '#testing';

const server = useServer();

test('an account with no company accepts its own invite, once', async () => {
  const firm = await Firm.open(server.url);
  const [early, stranger] = await Promise.all([signUp(server.url, 'Eli Early'), signUp(server.url, 'Sid')]);
  const invite = (email) =>
    firm.admin.post(`/companies/${firm.id}/invites`, { email, role: 'approver', approvalLimit: 90 });
  const { token } = await invite(early.email);
  expect(await early.post('/auth/invite', { token })).toMatchObject({ hasAccount: true });
  expect((await stranger.try('POST', '/me/join', { token })).codes).toEqual(['wrong_email']);
  expect(await early.post('/me/join', { token })).toMatchObject({
    companyId: firm.id,
    role: 'approver',
    approvalLimit: 90,
  });
  expect((await early.try('POST', '/me/join', { token })).codes).toEqual(['invalid_link']);

  const { clerk: taken } = await Firm.open(server.url);
  expect((await taken.try('POST', '/me/join', await invite(taken.email))).codes).toEqual(['has_company']);
});

test('open invites are listed, and revoked by whoever could have made them', async () => {
  const [firm, other] = await Promise.all([Firm.open(server.url), Firm.open(server.url)]);
  const path = `/companies/${firm.id}/invites`;
  const { token } = await firm.admin.post(path, { email: 'new@example.test', role: 'approver' });
  const { items } = await firm.payer.get(path);
  expect(items).toMatchObject([{ email: 'new@example.test', role: 'approver', expired: false, canRevoke: false }]);
  const [{ id }] = items;
  expect((await firm.payer.try('POST', '/auth/invite', { token: id })).codes).toEqual(['invalid_link']);
  expect((await firm.payer.try('DELETE', `${path}/${id}`)).status).toBe(403);
  expect((await firm.payer.try('POST', path, { email: 'new@example.test', role: 'clerk' })).status).toBe(403);
  expect((await other.admin.try('DELETE', `/companies/${other.id}/invites/${id}`)).status).toBe(404);

  await firm.admin.delete(`${path}/${id}`);
  expect((await firm.admin.get(path)).items).toEqual([]);
  expect((await firm.admin.try('POST', '/auth/invite', { token })).codes).toEqual(['invalid_link']);
});

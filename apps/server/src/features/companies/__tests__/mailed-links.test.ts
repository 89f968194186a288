import { afterAll, expect, test } from 'vitest';
import { Firm, openMailbox, Colleague, signUp, useServer } from '#testing';

const mailbox = await openMailbox();
const server = useServer({ SMTP_URL: mailbox.url });
afterAll(() => mailbox.close());

const tokenIn = ({ text }) => new URL(text.match(/http\S+/)[0]).searchParams.get('token');

test('an invite is emailed, unless it is replaced or revoked first', async () => {
  const firm = await Firm.open(server.url);
  const path = `/companies/${firm.id}/invites`;
  const email = 'new@example.test';
  await firm.admin.post(path, { email, role: 'employee' });
  await firm.admin.post(path, { email, role: 'clerk' });
  await firm.admin.post(path, { email: 'wrong@example.test', role: 'clerk' });
  const wrong = (await firm.admin.get(path)).items.find((invite) => invite.email !== email);
  await firm.admin.delete(`${path}/${wrong.id}`);
  await server.sendMail();

  expect((await firm.admin.get(path)).items).toMatchObject([{ email, mail: { state: 'sent' } }]);
  const [letter, ...others] = [...mailbox.to(email), ...mailbox.to(wrong.email)];
  expect(others).toEqual([]);
  expect((await signUp(server.url, 'Nia', { email, inviteToken: tokenIn(letter) })).user.role).toBe('clerk');
});

test('a forgotten password is reset by email, once in a while, and never for someone deactivated', async () => {
  const firm = await Firm.open(server.url);
  const stranger = new Colleague(server.url);
  await firm.admin.patch(`/users/${firm.payer.id}`, { active: false });
  for (const email of [firm.clerk.email, firm.clerk.email, firm.payer.email, 'nobody@example.test'])
    expect(await stranger.post('/auth/forgot-password', { email })).toEqual({});
  await server.sendMail();

  const [letter, ...others] = mailbox.letters.filter(({ subject }) => subject.includes('new password'));
  expect([letter.recipients, others]).toEqual([[firm.clerk.email], []]);
  const reset = { token: tokenIn(letter), password: 'walnut-harbour-violin-31' };
  expect((await stranger.post('/auth/reset-password', reset)).user.id).toBe(firm.clerk.id);
  expect((await firm.clerk.try('GET', '/me')).status).toBe(401);
});

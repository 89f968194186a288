import { beforeAll, expect, test } from 'vitest';
import { firstAccountLink } from '#features/accounts';
import { Firm, PIXEL, signUp, useServer } from '#testing';

const server = useServer();
const question = { subject: 'Export', body: 'Where is it?' };
let operator, firm;

beforeAll(async () => {
  const inviteToken = new URL(await firstAccountLink(server.services)).searchParams.get('token');
  operator = await signUp(server.url, 'Sam Support', { inviteToken });
  await operator.post('/companies', { name: 'Desk', baseCurrency: 'USD', country: 'US', timeZone: 'UTC' });
  firm = await Firm.open(server.url);
});

test('each reply passes the turn, and support alerts the author', async () => {
  const { id, status } = await firm.clerk.post('/tickets', question);
  expect(status).toBe('open');
  const reply = (person) => person.post(`/tickets/${id}/messages`, { body: 'Under More.' });
  expect((await reply(operator)).status).toBe('awaiting_user');
  expect((await operator.post(`/tickets/${id}/resolve`)).status).toBe('resolved');
  expect((await operator.get('/tickets?status=resolved')).items).toMatchObject([{ id, companyName: 'Tern Joinery' }]);
  const reopened = await reply(firm.clerk);
  expect(reopened.status).toBe('open');
  expect(reopened.messages.map(({ from }) => from)).toEqual(['user', 'support', 'user']);
  const { items } = await firm.clerk.get('/notifications');
  expect(items.map(({ kind }) => kind)).toEqual(['ticket.resolved', 'ticket.replied']);
});

test('a colleague, even an admin, cannot reach a ticket', async () => {
  const { id } = await firm.clerk.post('/tickets', question);
  expect((await firm.admin.get('/tickets')).items).toEqual([]);
  expect((await firm.admin.try('GET', `/tickets/${id}`)).status).toBe(404);
  expect((await firm.admin.try('POST', `/tickets/${id}/messages`, { body: 'Hello' })).status).toBe(404);
  expect((await firm.admin.try('POST', `/tickets/${id}/resolve`, {})).status).toBe(404);
});

test("the operator reads a ticket's attachment and nothing else of the company", async () => {
  const [attachmentId, other] = [await firm.clerk.upload(PIXEL), await firm.clerk.upload(PIXEL)];
  const { id } = await firm.clerk.post('/tickets', { ...question, attachmentId });
  expect(await operator.get(`/tickets/${id}/attachments/${attachmentId}`)).toEqual(PIXEL);
  const vendor = await firm.vendor();
  for (const path of [`/tickets/${id}/attachments/${other}`, `/media/${other}`, `/vendors/${vendor.id}`]) {
    expect((await operator.try('GET', path)).status).toBe(404);
  }
  expect((await operator.try('POST', '/tickets', { ...question, attachmentId })).codes).toEqual(['unknown_file']);
});

test('the list pages from the latest change', async () => {
  const older = await firm.payer.post('/tickets', question);
  const newer = await firm.payer.post('/tickets', question);
  const first = await firm.payer.get('/tickets?limit=1');
  const second = await firm.payer.get(`/tickets?limit=1&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual([newer.id, older.id]);
});

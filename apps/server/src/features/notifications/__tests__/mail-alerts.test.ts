import { afterAll, expect, test } from 'vitest';
import { notify } from '#platform/notify';
import { writeUnattended } from '#platform/write';
import { Firm, openMailbox, useServer } from '#testing';
import { mailAlerts } from '../mail-alerts.ts';

const mailbox = await openMailbox();
afterAll(mailbox.close);
const server = useServer({ SMTP_URL: mailbox.url, PUBLIC_URL: 'https://pay.example.test' });

const BANK = { bankCode: '011000015', accountNumber: '4410923857' };

async function lettersTo({ email }) {
  await Promise.all([mailAlerts(server.services), mailAlerts(server.services)]);
  await server.sendMail();
  return mailbox.to(email).filter(({ text }) => text.includes('/settings/notifications'));
}

const failPayments = (firm, count) =>
  writeUnattended(server.services, firm.id, async (tx) => {
    for (let number = 0; number < count; number++) {
      const alert = { kind: 'payment.failed', title: 'Payment failed', body: `Payment ${number}` };
      await notify(tx, [firm.payer.id], { ...alert, refType: 'payment', refId: `p${number}` });
    }
  });

test('an approval request is mailed once to its holder, with a link, and a decision is not mailed', async () => {
  const firm = await Firm.open(server.url);
  const { id, version } = await firm.submitted(await firm.vendor({ name: '<b>Oak</b> & Co' }), [[1, 100]]);

  const [letter, ...others] = await lettersTo(firm.approver);
  expect(others).toEqual([]);
  expect(letter).toMatchObject({ subject: 'Approval needed', html: false });
  expect(letter.text).toContain('<b>Oak</b> & Co');
  expect(letter.text).toContain(`https://pay.example.test/invoice/${id}\n`);

  await firm.approver.post(`/invoices/${id}/approve`, { version });
  expect(await lettersTo(firm.clerk)).toEqual([]);
});

test('a bank change is mailed to the payers, with the account masked', async () => {
  const firm = await Firm.open(server.url);
  await firm.clerk.post('/vendors', { name: 'Oak', currency: 'USD', ...BANK });
  const [letter] = await lettersTo(firm.payer);
  expect(letter.subject).toBe('New bank details for Oak');
  expect(letter.text).toContain('3857');
  expect(letter.text).not.toContain(BANK.accountNumber);
});

test('500 failures wait out the quiet time, and make one letter that buries no bank change', async () => {
  const firm = await Firm.open(server.url);
  await failPayments(firm, 1);
  expect(await lettersTo(firm.payer)).toHaveLength(1);

  await failPayments(firm, 500);
  await firm.clerk.post('/vendors', { name: 'Oak', currency: 'USD', ...BANK });
  expect(await lettersTo(firm.payer)).toHaveLength(1);

  server.passMs(5 * 60_000);
  const [, digest, ...others] = await lettersTo(firm.payer);
  expect(others).toEqual([]);
  expect(digest.subject).toBe('501 alerts: Payment failed, New bank details for Oak');
  expect(digest.text).toContain('And 481 more:\nhttps://pay.example.test/alerts');
});

test('with notifications off nothing is mailed, then or later, and the list still has the alert', async () => {
  const firm = await Firm.open(server.url);
  await firm.payer.patch('/me', { pushEnabled: false });
  await failPayments(firm, 1);
  expect(await lettersTo(firm.payer)).toEqual([]);
  await firm.payer.patch('/me', { pushEnabled: true });
  expect(await lettersTo(firm.payer)).toEqual([]);
  expect(await firm.payer.get('/notifications')).toMatchObject({ unread: 1, items: [{ kind: 'payment.failed' }] });
});

test('an alert that was read, or a request that was decided, is no longer mailed', async () => {
  const firm = await Firm.open(server.url);
  await firm.approved(await firm.vendor(), [[1, 100]]);
  await failPayments(firm, 1);
  await firm.payer.post('/notifications/read');
  expect([await lettersTo(firm.approver), await lettersTo(firm.payer)]).toEqual([[], []]);
});

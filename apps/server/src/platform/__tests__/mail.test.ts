import { afterAll, beforeEach, expect, test } from 'vitest';
import { mailAbout, queueMail, withdrawMail } from '#platform/mail/queue';
import { sendWaitingMail } from '#platform/mail/send';
import { writeUnattended } from '#platform/write';
import { Firm, openMailbox, useServer } from '#testing';

const mailbox = await openMailbox();
afterAll(mailbox.close);
beforeEach(() => void (mailbox.refusal = null));
const server = useServer({ SMTP_URL: mailbox.url });

async function queued(to, fields = {}) {
  const firm = await Firm.open(server.url);
  const within = (work) => writeUnattended(server.services, firm.id, work);
  await within((tx) => queueMail(tx, { to, refType: 'note', refId: 'n1', subject: 'Hello', text: 'Hi', ...fields }));
  return async () => (await within((tx) => mailAbout(tx, 'note', ['n1']))).get('n1');
}

test('a letter is sent once with its enclosure, though two senders race, and a subject adds no header', async () => {
  const state = await queued('ann@example.test', { subject: 'PO\r\nBcc: eve@example.test', enclosure: 'note' });
  const enclosures = { note: async (_scope, id) => ({ filename: `${id}.txt`, content: Buffer.from('enclosed') }) };
  await Promise.all([sendWaitingMail(server.services, enclosures), sendWaitingMail(server.services, enclosures)]);

  const [letter, ...twins] = mailbox.to('ann@example.test');
  expect(twins).toEqual([]);
  expect(letter).toMatchObject({ recipients: ['ann@example.test'], subject: 'PO Bcc: eve@example.test' });
  expect(letter.attachments.map(({ filename, content }) => [filename, `${content}`])).toEqual([['n1.txt', 'enclosed']]);
  expect(await state()).toMatchObject({ state: 'sent', problem: null });
});

test('a busy mail server is tried again later', async () => {
  const state = await queued('bob@example.test');
  mailbox.refusal = 451;
  await server.sendMail();
  expect(await state()).toMatchObject({ state: 'waiting', problem: 'The mail server did not take it (451).' });

  mailbox.refusal = null;
  await server.sendMail();
  expect(mailbox.to('bob@example.test')).toHaveLength(0);
  server.passMs(61_000);
  await server.sendMail();
  expect(mailbox.to('bob@example.test')).toHaveLength(1);
});

test('a refused address is given up at once', async () => {
  const state = await queued('nobody@example.test');
  mailbox.refusal = 550;
  await server.sendMail();
  expect(await state()).toMatchObject({ state: 'failed', problem: expect.stringContaining('Check the address') });
});

test('a letter that is withdrawn while an earlier one is being sent stays unsent', async () => {
  await queued('first@example.test', { enclosure: 'note' });
  server.passMs(1000);
  const { id } = await Firm.open(server.url);
  const letter = { to: 'second@example.test', refType: 'note', refId: 'n2', subject: 'Hello', text: 'Hi' };
  await writeUnattended(server.services, id, (tx) => queueMail(tx, letter));
  async function note() {
    await writeUnattended(server.services, id, (tx) => withdrawMail(tx, ['n2']));
    return { filename: 'note.txt', content: Buffer.from('enclosed') };
  }
  await sendWaitingMail(server.services, { note });
  expect([mailbox.to('first@example.test').length, mailbox.to(letter.to).length]).toEqual([1, 0]);
});

import sharp from 'sharp';
import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { readSettings } from '#platform/settings';
import { Firm, invoicePdf, useServer } from '#testing';
import { hasDovecot, startDovecot } from '../../../../test/dovecot.ts';
import { fetchMail } from '../index.ts';

const imap = hasDovecot ? await startDovecot() : undefined;
afterAll(() => imap?.stop());
const server = useServer({ IMAP_URL: imap?.url }, { alone: true });

const picture = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } })
    .png()
    .toBuffer();

describe.skipIf(!imap)('invoices by mail', () => {
  let firm: Firm;
  let to: string;
  const report = vi.fn();
  const poll = () => fetchMail(server.services, report);
  const pdf = async (number: string) => ({
    filename: `${number}.pdf`,
    content: await invoicePdf('Kestrel Lumber', number, firm.today),
  });
  const names = async (of = firm) => (await of.clerk.get('/intake')).items.map(({ fileName }) => fileName);
  const alerts = async () => (await firm.clerk.get('/notifications')).items.map(({ body }) => body);
  beforeEach(async () => {
    report.mockClear();
    firm = await Firm.open(server.url);
    to = (await firm.clerk.get('/intake/address')).address;
  });

  it('become read drafts of the company addressed, without logos or signatures', async () => {
    const other = await Firm.open(server.url);
    expect(to).toMatch(/^payables\+[0-9a-f]{20}@example\.test$/);
    await imap.deliver({ to: 'payables@example.test', attachments: [await pdf('PRIVATE')] });
    await imap.deliver({
      to: to.toUpperCase(),
      html: '<img src="cid:logo"><img src="cid:poster">',
      attachments: [
        { filename: 'logo.png', cid: 'logo', content: await picture(200, 80) },
        { filename: 'poster.png', cid: 'poster', content: await picture(900, 1200) },
        { filename: 'banner.png', content: await picture(1200, 300) },
        { filename: 'smime.p7s', content: 'signature' },
        { filename: 'colours.xml', content: '<?xml version="1.0"?><theme/>' },
        { ...(await pdf('K-1')), contentType: 'application/octet-stream' },
        { filename: 'scan.png', content: await picture(1240, 1754) },
      ],
    });
    await poll();
    await server.readArrivals();

    expect((await firm.clerk.get('/intake')).items).toMatchObject([
      { source: 'mail', sender: 'billing@kestrel.example', number: 'K-1', total: 182.6 },
      { fileName: 'scan.png' },
    ]);
    expect(await names(other)).toEqual([]);
    expect(await alerts()).toEqual(['Arrived by mail from billing@kestrel.example: K-1.pdf']);
    const { messages, unseen } = await imap.asOwner((owner) => owner.status('INBOX', { messages: true, unseen: true }));
    expect(unseen).toBe(messages);
  });

  it('are found in a blind copy, a forwarded message and the text', async () => {
    const forwarded = await imap.compose({ attachments: [await pdf('K-2')] });
    const attached = { content: forwarded, contentType: 'message/rfc822', contentDisposition: 'attachment' };
    await imap.deliver({ to: 'boss@example.test', headers: { 'Delivered-To': to }, attachments: [attached] });
    const photo = { filename: 'photo.png', cid: 'photo', content: await picture(1600, 1200) };
    await imap.deliver({ cc: to, html: '<img src="cid:photo">', attachments: [photo] });
    await poll();
    expect(await names()).toEqual(['K-2.pdf', 'photo.png']);
  });

  it('arrive once, with two servers, a crash before the message is ticked off, a copy and a reminder', async () => {
    const attachments = [await pdf('K-3'), await pdf('K-4')];
    const message = await imap.compose({ to, attachments });
    await imap.deliver(message);
    await Promise.all([poll(), poll()]);
    expect(await names()).toEqual(['K-3.pdf', 'K-4.pdf']);

    await firm.clerk.delete(`/invoices/${(await firm.clerk.get('/intake')).items[0].id}`);
    const unticked = { nextTryAt: new Date(0).toISOString() };
    await server.services.db.updateTable('inboundMail').set(unticked).execute();
    await server.restart();
    await imap.deliver(message);
    await imap.deliver({ to, subject: 'Reminder', attachments: attachments.slice(1) });
    await poll();
    expect(await names()).toEqual(['K-4.pdf']);
    expect(report).not.toHaveBeenCalled();
  });

  it('are not held up by a message that fails, which is tried again later', async () => {
    await imap.deliver({ to, attachments: [await pdf('K-5')] });
    await imap.deliver(
      Buffer.from(`To: ${to}\r\nFrom: =?utf-8?q?=00?=\r\nContent-Type: multipart/mixed; boundary=\r\n\r\n--`),
    );
    await imap.deliver({ to, attachments: [await pdf('K-6')] });
    vi.spyOn(server.services.files, 'put').mockRejectedValueOnce(new Error('The disk is full'));
    await poll();
    expect(await names()).toEqual(['K-6.pdf']);
    expect(report).toHaveBeenCalledTimes(1);

    server.passMs(3 * 60_000);
    await poll();
    expect(await names()).toEqual(['K-6.pdf', 'K-5.pdf']);
  });

  it('that never open are given up, and the clerks are told', async () => {
    await imap.deliver({ to, subject: 'March', attachments: [await pdf('K-7')] });
    const put = vi.spyOn(server.services.files, 'put').mockRejectedValue(new Error('No'));
    for (let round = 0; round < 10; round++) {
      await poll();
      const waiting = server.services.db.updateTable('inboundMail').where('nextTryAt', 'is not', null);
      await waiting.set({ nextTryAt: new Date(0).toISOString() }).execute();
    }
    put.mockRestore();
    expect(await alerts()).toEqual(['From billing@kestrel.example, "March". It could not be opened.']);
  });

  it('leave out a file over 10 MB, and say so', async () => {
    const huge = { filename: 'huge.pdf', content: Buffer.from('%PDF-1.7\n'.padEnd(10.5 * 2 ** 20)) };
    await imap.deliver({ to, attachments: [huge, await pdf('K-8')] });
    await poll();
    expect(await names()).toEqual(['K-8.pdf']);
    expect(await alerts()).toContain('From billing@kestrel.example. huge.pdf is over 10 MB.');
  });

  it('no longer come to an address that an admin has replaced', async () => {
    expect((await firm.clerk.try('POST', '/intake/address', {})).status).toBe(403);
    const { address } = await firm.admin.post('/intake/address');
    await imap.deliver({ to, attachments: [await pdf('OLD')] });
    await imap.deliver({ to: address, attachments: [await pdf('NEW')] });
    await poll();
    expect(await names()).toEqual(['NEW.pdf']);
  });

  it('wait while the mailbox does not open, and the log says why', async () => {
    const settings = readSettings('real', { IMAP_URL: `${imap.url}/Missing` });
    await expect(fetchMail({ ...server.services, settings }, report)).rejects.toThrow(/did not open.*Missing/);
  });
});

it('IMAP_URL needs a password, and an address where the user name is none', () => {
  const read = (IMAP_URL: string, IMAP_ADDRESS?: string) => readSettings('real', { IMAP_URL, IMAP_ADDRESS }).imap;
  expect(() => read('imaps://ap@mail.example.test')).toThrow('password');
  expect(() => read('imaps://ap:secret@mail.example.test')).toThrow('IMAP_ADDRESS');
  expect(read('imaps://ap:p%40ss@mail.example.test/Bills', 'ap@example.test')).toMatchObject({
    port: 993,
    pass: 'p@ss',
    folder: 'Bills',
  });
});

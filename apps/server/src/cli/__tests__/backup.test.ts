import { randomBytes } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { issueConsoleResetLink } from '#features/companies';
import { sendWaitingMail } from '#platform/mail/send';
import { queueMail } from '#platform/mail/queue';
import { openServices } from '#platform/services';
import { writeUnattended } from '#platform/write';
import { openMailbox, Colleague, PIN } from '#testing';
import { foundSmallCompany } from '../../../test/small-company.ts';
import { restoreBackup, takeBackup } from '../backup.ts';
import { dump, emptyPlace, expectSmallCompany, served, signIn } from './support.ts';

const mailbox = await openMailbox();
afterAll(() => mailbox.close());

async function running(variables) {
  const settings = await emptyPlace(variables);
  const server = await served(settings);
  return { settings, server, file: join(settings.dataDir, 'backup.tar.gz'), ...(await foundSmallCompany(server.url)) };
}

test('a restore equals its source, and sends nothing until a payer has confirmed with the PIN', async () => {
  const { settings, server, file, firm, facts } = await running({ SMTP_URL: mailbox.url });
  const letter = { to: 'queued@example.test', subject: 'Hello', text: 'Hello', refType: 'user', refId: firm.admin.id };
  await writeUnattended(server.services, firm.id, (tx) => queueMail(tx, letter));
  expect(await takeBackup(settings, file)).toMatchObject({ files: 1, lost: [] });
  const target = await emptyPlace({ SMTP_URL: mailbox.url });
  const { takenAt } = await restoreBackup(target, file);

  const [source, copy] = [await dump(settings), await dump(target)];
  const changed = Object.keys(source).filter((table) => String(source[table]) !== String(copy[table]));
  expect(changed.filter((table) => !/^audit/.test(table)).sort()).toEqual(['companies', 'mail', 'notifications']);
  expect(copy.auditLog).toEqual(expect.arrayContaining(source.auditLog));

  const { url, services } = await served(target);
  const [payer, clerk] = [
    new Colleague(url, { accessToken: firm.payer.accessToken }),
    new Colleague(url, { accessToken: firm.clerk.accessToken }),
  ];
  expect(await clerk.get('/restore-review')).toEqual({ restoredFrom: takenAt });
  expect((await payer.try('POST', '/bank-files', { sourceAccountId: facts.accountId, pin: PIN })).codes).toEqual([
    'sending_paused',
  ]);
  expect((await payer.try('GET', `/bank-files/${facts.bankFile.id}/content`)).codes).toEqual(['sending_paused']);
  const held = await payer.post('/payments', firm.paymentBody([{ id: facts.partPaidId }], 1));
  expect(held.status).toBe('scheduled');
  await sendWaitingMail(services, {});
  expect(mailbox.to(letter.to)).toEqual([]);

  expect((await clerk.try('POST', '/restore-review/confirm', { pin: PIN })).status).toBe(403);
  expect((await payer.try('POST', '/restore-review/confirm', { pin: '135790' })).codes).toEqual(['wrong_pin']);
  expect(await payer.post('/restore-review/confirm', { pin: PIN })).toEqual({ restoredFrom: null });
  expect((await payer.get(`/payments/${held.id}`)).status).toBe('processing');
  await sendWaitingMail(services, {});
  expect(mailbox.to(letter.to)).toHaveLength(1);
});

test('a backup taken during writes holds each write whole or not at all', async () => {
  const { settings, file, firm, facts } = await running();
  let isWriting = true;
  const writing = (async () => {
    while (isWriting) await firm.vendor();
  })();
  await takeBackup(settings, file).finally(() => (isWriting = false));
  await writing;
  const target = await emptyPlace();
  await restoreBackup(target, file);

  const { vendors, auditLog } = await dump(target);
  expect(auditLog.filter((row) => row.includes('vendor.created'))).toHaveLength(vendors.length);
  const { url } = await served(target);
  await (await signIn(url, facts.emails.payer)).post('/restore-review/confirm', { pin: PIN });
  await expectSmallCompany(url, facts);
});

test('a restore refuses a target with data or another key, and a damaged backup leaves the target empty', async () => {
  const { settings, file } = await running();
  await takeBackup(settings, file);
  await expect(takeBackup(settings, file)).rejects.toThrow('exists already');
  await expect(restoreBackup(settings, file)).rejects.toThrow('already holds data');
  const keyed = await emptyPlace({ SECRET_KEY: randomBytes(64).toString('base64') });
  await expect(restoreBackup(keyed, file)).rejects.toThrow('another installation');

  const [target, whole, bad] = [await emptyPlace(), await readFile(file), `${file}.bad`];
  const flipped = whole.map((byte, place) => (place === whole.length >> 1 ? byte ^ 1 : byte));
  for (const bytes of [whole.subarray(0, -4), whole.subarray(0, whole.length >> 1), flipped, 'text', '']) {
    await writeFile(bad, bytes);
    await expect(restoreBackup(target, bad)).rejects.toThrow();
    expect(await dump(target)).toEqual({});
  }
  await expect(restoreBackup(target, file)).resolves.toMatchObject({ files: 1 });
});

test('a backup names an upload that is damaged, and a server names a key that is missing', async () => {
  const { settings, server, file, firm } = await running();
  const { sha256 } = JSON.parse((await dump(settings)).media[0]);
  await server.services.files.put(firm.id, sha256, Buffer.from('rot'));
  expect((await takeBackup(settings, file)).lost).toEqual([`${firm.id}/${sha256}`]);
  await rm(join(settings.dataDir, 'secret.key'));
  await expect(openServices(settings)).rejects.toThrow(/secret\.key in .* is missing/);
});

test('a reset link from the command line works once, is audited, and ends sessions and the PIN', async () => {
  const { server, firm } = await running();
  const link = new URL(await issueConsoleResetLink(server.services, firm.payer.email.toUpperCase()));
  const body = { token: link.searchParams.get('token'), password: 'another-long-phrase-77' };
  const reset = () => new Colleague(server.url).try('POST', '/auth/reset-password', body);
  const payer = new Colleague(server.url, (await reset()).body);

  expect((await reset()).codes).toEqual(['invalid_link']);
  expect((await firm.payer.try('GET', '/me')).status).toBe(401);
  expect(await payer.get('/me/pin')).toMatchObject({ isSet: false, lockedUntil: expect.any(String) });
  expect(String((await dump(server.services.settings)).auditLog)).toContain("server's command line");
  await expect(issueConsoleResetLink(server.services, 'nobody@example.test')).rejects.toThrow('No account');
});

import { expect, test } from 'vitest';
import { daysAfter, Firm, PIN, useServer } from '#testing';

const server = useServer();
const OWN_IBAN = 'DE89370400440532013000';
const ACH_ACCOUNT = { rail: 'nacha', bankCode: '011000015', accountNumber: '99001122', originatorId: '1234567890' };
const US_BANK = { bankCode: '021000021', accountNumber: '55501234' };

const reportTo = (firm) => (text) => {
  const form = new FormData();
  form.append('file', new Blob([text]), 'report');
  return firm.payer.try('POST', '/bank-reports', form);
};

async function exported(currency, account, vendorBank) {
  const firm = await Firm.open(server.url, { baseCurrency: currency });
  await firm.openAccount(account);
  const invoice = await firm.approved(await firm.vendor({ name: 'Łódź Meble & Syn', ...vendorBank }), [[1, 120.5]]);
  const { id } = await firm.payer.post('/payments', firm.paymentBody([invoice], 120.5));
  const file = await firm.payer.post('/bank-files', { sourceAccountId: firm.account.id, pin: PIN });
  const content = String(await firm.payer.get(`/bank-files/${file.id}/content`));
  return { firm, invoice, report: reportTo(firm), content, payment: await firm.payer.get(`/payments/${id}`) };
}
const sepa = () =>
  exported('EUR', { rail: 'pain001', accountNumber: OWN_IBAN }, { accountNumber: 'GB33BUKB20201555555555' });

const debit = (iban, reference, amount) => `<Document><BkToCstmrStmt><Stmt><Acct><Id><IBAN>${iban}</IBAN></Id></Acct>
  <Ntry><Amt Ccy="EUR">${amount}</Amt><CdtDbtInd>DBIT</CdtDbtInd><Sts><Cd>BOOK</Cd></Sts>
  <NtryDtls><TxDtls><Refs><EndToEndId>${reference}</EndToEndId></Refs></TxDtls></NtryDtls></Ntry></Stmt></BkToCstmrStmt></Document>`;

test('an ACH file is well formed, and its return reopens the invoice', async () => {
  const { firm, invoice, payment, content, report } = await exported('USD', ACH_ACCOUNT, US_BANK);
  const records = content.trimEnd().split('\r\n');
  expect(records.map(({ length }) => length)).toEqual(Array(10).fill(94));
  expect(records[2]).toBe(
    `622021000021${'55501234'.padEnd(17)}0000012050${invoice.number.padEnd(15)}LODZ MEBLE + SYN        1011000010000001`,
  );
  expect(records[5].trimEnd()).toBe('9000001000001000000020002100002000000000000000000012050');
  expect((await firm.payer.try('POST', `/payments/${payment.id}/cancel`, { reason: 'Late' })).codes).toEqual([
    'already_sent',
  ]);

  await report(records.toSpliced(3, 1, `799R02${payment.providerRef}`.padEnd(94)).join('\n'));
  expect(await firm.payer.get(`/payments/${payment.id}`)).toMatchObject({
    status: 'failed',
    failureReason: 'The account is closed (R02)',
  });
  expect(await firm.reread(invoice)).toMatchObject({ status: 'approved', available: 120.5 });
});

test('a booked debit pays once, and only for the right account and amount', async () => {
  const { firm, invoice, payment, report } = await sepa();
  expect((await report(debit('FR1420041010050500013M02606', payment.providerRef, 120.5))).codes).toEqual([
    'other_account',
  ]);
  expect((await report(debit(OWN_IBAN, payment.providerRef, 12.05))).body).toMatchObject({
    matched: [],
    unmatched: [{ reference: payment.providerRef }],
  });
  for (const isNew of [true, false]) {
    expect((await report(debit(OWN_IBAN, payment.providerRef, '120.50'))).body.matched).toMatchObject([
      { status: 'paid', isNew },
    ]);
  }
  expect((await firm.reread(invoice)).status).toBe('paid');
});

test('paid after a rejected file holds the invoice until the payer resolves it', async () => {
  const { firm, invoice, payment, content, report } = await sepa();
  const [, messageId] = /<MsgId>(.*?)</.exec(content);
  await report(
    `<Document><CstmrPmtStsRpt><OrgnlGrpInfAndSts><OrgnlMsgId>${messageId}</OrgnlMsgId><GrpSts>RJCT</GrpSts></OrgnlGrpInfAndSts></CstmrPmtStsRpt></Document>`,
  );
  await report(debit(OWN_IBAN, payment.providerRef, 120.5));
  expect((await firm.payer.try('POST', '/payments', firm.paymentBody([invoice], 120.5))).codes).toEqual(['on_hold']);
  await firm.payer.post(`/payments/${payment.id}/resolve`, { outcome: 'paid', note: 'On the statement', pin: PIN });
  expect(await firm.reread(invoice)).toMatchObject({ status: 'paid', onHold: false });
});

test('a late debit for a voided invoice holds the one that replaced it', async () => {
  const { firm, invoice, payment, report } = await sepa();
  await firm.payer.post(`/payments/${payment.id}/resolve`, {
    outcome: 'failed',
    note: 'Not on the statement',
    pin: PIN,
  });
  await firm.payer.post(`/invoices/${invoice.id}/void`, { reason: 'Entering it again' });
  const again = await firm.approved({ id: invoice.vendorId, currency: 'EUR' }, [[1, 120.5]], {
    number: invoice.number,
  });
  await report(debit(OWN_IBAN, payment.providerRef, 120.5));
  expect((await firm.payer.try('POST', '/payments', firm.paymentBody([again], 120.5))).codes).toEqual(['on_hold']);

  const word = { outcome: 'paid', note: 'On the statement after all', pin: PIN };
  const resolved = await firm.payer.post(`/payments/${payment.id}/resolve`, word);
  expect(resolved.events.at(-1).type).toBe('payment.overpaid');
  expect((await firm.payer.try('POST', '/payments', firm.paymentBody([again], 120.5))).codes).toEqual(['on_hold']);
  const other = await firm.approved({ id: invoice.vendorId, currency: 'EUR' }, [[1, 30]]);
  expect((await firm.payer.try('POST', '/payments', firm.paymentBody([other], 30))).status).toBe(201);
});

const refusal = (content, code) =>
  `<Document><CstmrPmtStsRpt><OrgnlGrpInfAndSts><OrgnlMsgId>${/<MsgId>(.*?)</.exec(content)[1]}</OrgnlMsgId><GrpSts>RJCT</GrpSts>
  <StsRsnInf><Rsn><Cd>${code}</Cd></Rsn></StsRsnInf></OrgnlGrpInfAndSts></CstmrPmtStsRpt></Document>`;

test("a refused second upload fails none of the first one's payments", async () => {
  const { firm, invoice, payment, content, report } = await sepa();
  expect((await report(refusal(content, 'DU01'))).body).toMatchObject({
    matched: [],
    unmatched: [{ why: expect.stringContaining('second copy') }],
  });
  expect((await firm.reread(invoice)).status).toBe('scheduled');
  await report(debit(OWN_IBAN, payment.providerRef, 120.5));
  await report(refusal(content, 'FF01'));
  expect((await firm.reread(invoice)).status).toBe('paid');
});

test('a part refund reopens nothing, and a return less fees reopens all', async () => {
  const { firm, invoice, payment, report } = await sepa();
  await report(debit(OWN_IBAN, payment.providerRef, 120.5));
  const credit = debit(OWN_IBAN, payment.providerRef, 110).replace('DBIT', 'CRDT');
  expect((await report(credit)).body.unmatched).toHaveLength(1);
  expect((await firm.reread(invoice)).status).toBe('paid');
  await report(credit.replace('</Refs>', '</Refs><RtrInf><Rsn><Cd>AC04</Cd></Rsn></RtrInf>'));
  expect(await firm.reread(invoice)).toMatchObject({ status: 'approved', available: 120.5 });
});

test('a payment is dated by its booking, not by the import', async () => {
  const { firm, payment, report } = await sepa();
  await server.passDays(firm, 4);
  const booked = daysAfter(firm.today, 1);
  await report(
    debit(OWN_IBAN, payment.providerRef, 120.5).replace('</Sts>', `</Sts><BookgDt><Dt>${booked}</Dt></BookgDt>`),
  );
  expect((await firm.payer.get(`/payments/${payment.id}`)).paidOn).toBe(booked);
});

test('a failed payment that was made again and then turns out paid is called paid twice', async () => {
  const { firm, invoice, payment, content, report } = await sepa();
  await report(refusal(content, 'FF01'));
  await firm.payer.post('/payments', firm.paymentBody([invoice], 120.5, { method: 'manual' }));
  await report(debit(OWN_IBAN, payment.providerRef, 120.5));
  await firm.payer.post(`/payments/${payment.id}/resolve`, { outcome: 'paid', note: 'On the statement', pin: PIN });
  expect((await firm.payer.get('/notifications')).items[0].title).toBe('Paid twice');
});

test('a file is withheld once its failed transfer has been paid again', async () => {
  const { firm, invoice, payment } = await sepa();
  const [file] = (await firm.payer.get('/bank-files')).items;
  const download = () => firm.payer.try('GET', `/bank-files/${file.id}/content`);
  await firm.payer.post(`/payments/${payment.id}/resolve`, { outcome: 'failed', note: 'Never uploaded', pin: PIN });
  expect((await download()).status).toBe(200);
  await firm.payer.post('/payments', firm.paymentBody([invoice], 120.5));
  expect((await download()).codes).toEqual(['paid_again']);
});

/** A file of one transfer of 10 to each IBAN. */
async function batchTo(...ibans) {
  const firm = await Firm.open(server.url, { baseCurrency: 'EUR' });
  await firm.openAccount({ rail: 'pain001', accountNumber: OWN_IBAN });
  for (const accountNumber of ibans) {
    const invoice = await firm.approved(await firm.vendor({ accountNumber }), [[1, 10]]);
    await firm.payer.post('/payments', firm.paymentBody([invoice], 10));
  }
  const { id } = await firm.payer.post('/bank-files', { sourceAccountId: firm.account.id, pin: PIN });
  const content = String(await firm.payer.get(`/bank-files/${id}/content`));
  const payments = async () => (await firm.payer.get(`/payments?bankFileId=${id}`)).items.toReversed();
  return {
    firm,
    report: reportTo(firm),
    payments,
    statuses: async () => (await payments()).map(({ status }) => status),
    batchIds: [...content.matchAll(/<PmtInfId>(.*?)</g)].map(([, batchId]) => batchId),
  };
}
const [BRITISH, FRENCH, TURKISH] = [
  'GB33BUKB20201555555555',
  'FR1420041010050500013M02606',
  'TR330006100519786457841326',
];
const status = (batch) =>
  `<Document><CstmrPmtStsRpt><OrgnlPmtInfAndSts>${batch}</OrgnlPmtInfAndSts></CstmrPmtStsRpt></Document>`;
const refusalOf = ({ providerRef }, code) =>
  status(`<TxInfAndSts><OrgnlEndToEndId>${providerRef}</OrgnlEndToEndId><TxSts>RJCT</TxSts>
    <StsRsnInf><Rsn><Cd>${code}</Cd></Rsn></StsRsnInf></TxInfAndSts>`);

test('one debit for a whole batch pays the transfers that add up to it', async () => {
  const { report, payments, statuses, batchIds } = await batchTo(BRITISH, FRENCH, FRENCH);
  const batchDebit = (amount) =>
    debit(OWN_IBAN, '', amount).replace(/<TxDtls>.*<\/TxDtls>/, `<Btch><PmtInfId>${batchIds[0]}</PmtInfId></Btch>`);
  expect((await report(batchDebit(20))).body.unmatched).toMatchObject([
    { why: 'The bank says 20, but the batch was 30.00 EUR.' },
  ]);
  await report(refusalOf((await payments())[1], 'AC04'));
  await report(batchDebit(20));
  expect(await statuses()).toEqual(['paid', 'failed', 'paid']);
  expect((await payments())[1].attention).toBeNull();
});

test('a refused batch outside SEPA fails none of the same day within it', async () => {
  const { report, statuses, batchIds } = await batchTo(FRENCH, TURKISH);
  await report(status(`<OrgnlPmtInfId>${batchIds[1]}</OrgnlPmtInfId><PmtInfSts>RJCT</PmtInfSts>`));
  expect(await statuses()).toEqual(['processing', 'failed']);
});

test('a statement that lists a return before its debit leaves the invoice to pay, not in doubt', async () => {
  const { firm, payment, report } = await sepa();
  const paid = debit(OWN_IBAN, payment.providerRef, 120.5);
  const [entry] = /<Ntry>.*<\/Ntry>/s.exec(paid);
  const { body } = await report(paid.replace(entry, entry.replace('DBIT', 'CRDT') + entry));
  expect(body.matched).toMatchObject([{ status: 'failed', isNew: true }]);
  expect((await firm.payer.get(`/payments/${payment.id}`)).actions).toEqual(['pay_again']);
});

test('a paid transfer is not reopened when the bank refuses a duplicate of it', async () => {
  const { firm, invoice, payment, report } = await sepa();
  await report(debit(OWN_IBAN, payment.providerRef, 120.5));
  expect((await report(refusalOf(payment, 'AM05'))).body.unmatched).toHaveLength(1);
  expect((await firm.reread(invoice)).status).toBe('paid');
});

test("the payer's late word dates a payment by the day it was sent", async () => {
  const { firm, payment } = await sepa();
  await server.passDays(firm, 9);
  const word = { outcome: 'paid', note: 'On the statement', pin: PIN };
  expect((await firm.payer.post(`/payments/${payment.id}/resolve`, word)).paidOn).toBe(firm.today);
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'files are dated and counted by the day in %s',
  async (timeZone) => {
    const firm = await Firm.open(server.url, { timeZone });
    await firm.openAccount(ACH_ACCOUNT);
    const invoice = await firm.approved(await firm.vendor(US_BANK), [[1, 20]]);
    for (const [turn, letter] of ['A', 'B'].entries()) {
      await firm.payer.post('/payments', firm.paymentBody([invoice], 10));
      const { id, fileName } = await firm.payer.post('/bank-files', { sourceAccountId: firm.account.id, pin: PIN });
      expect(fileName).toBe(`payments-${firm.today}-${turn + 1}.ach`);
      const header = String(await firm.payer.get(`/bank-files/${id}/content`));
      expect([header.slice(23, 29), header[33]]).toEqual([firm.today.slice(2).replaceAll('-', ''), letter]);
    }
  },
);

test('a corrected company id goes into the next file, and an account keeps the details that its files need', async () => {
  const firm = await Firm.open(server.url);
  await firm.openAccount(ACH_ACCOUNT);
  const edit = (body) => firm.payer.try('PATCH', `/source-accounts/${firm.account.id}`, body);
  expect((await edit({ originatorId: null })).codes).toEqual(['required']);
  expect((await edit({ bankCode: '011000016' })).codes).toEqual(['invalid_bank_details']);
  const { body } = await edit({ originatorId: '9876543210', accountNumber: firm.account.accountNumber });
  expect(body).toMatchObject({ bankCode: '011000015', accountNumber: '•••• 1122' });
  const invoice = await firm.approved(await firm.vendor(US_BANK), [[1, 20]]);
  await firm.payer.post('/payments', firm.paymentBody([invoice], 20));
  const { id } = await firm.payer.post('/bank-files', { sourceAccountId: firm.account.id, pin: PIN });
  expect(String(await firm.payer.get(`/bank-files/${id}/content`))).toMatch(/^101 0110000159876543210/);
});

test('a transfer too large for ACH is refused by name, and nothing is stored', async () => {
  const firm = await Firm.open(server.url);
  await firm.openAccount(ACH_ACCOUNT);
  const invoice = await firm.approved(await firm.vendor({ name: 'Shipyard', ...US_BANK }), [[1, 100_000_000]]);
  const { body } = await firm.payer.try('POST', '/payments', firm.paymentBody([invoice], 100_000_000));
  expect(body.reasons).toMatchObject([
    { code: 'too_large', message: expect.stringMatching(/99,999,999.99.*Shipyard/) },
  ]);
  expect((await firm.payer.get('/payments')).items).toEqual([]);
});

test.each([
  [2, ['payment', 'payment']],
  [11, ['payments']],
])('a refused batch of %i raises alerts about %j', async (count, about) => {
  const { firm, report, batchIds } = await batchTo(...Array(count).fill(FRENCH));
  await report(status(`<OrgnlPmtInfId>${batchIds[0]}</OrgnlPmtInfId><PmtInfSts>RJCT</PmtInfSts>`));
  const alerts = (await firm.payer.get('/notifications')).items.filter(({ kind }) => kind === 'payment.failed');
  expect(alerts.map(({ refType }) => refType)).toEqual(about);
});

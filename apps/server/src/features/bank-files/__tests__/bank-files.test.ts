import { expect, test } from 'vitest';
import { daysAfter, Firm, PIN, useServer } from '#testing';

const server = useServer();
const OWN_IBAN = 'DE89370400440532013000';

async function exported(currency, account, vendorBank) {
  const firm = await Firm.open(server.url, { baseCurrency: currency });
  await firm.openAccount(account);
  const invoice = await firm.approved(await firm.vendor({ name: 'Łódź Meble & Syn', ...vendorBank }), [[1, 120.5]]);
  const { id } = await firm.payer.post('/payments', firm.paymentBody([invoice], 120.5));
  const file = await firm.payer.post('/bank-files', { sourceAccountId: firm.account.id, pin: PIN });
  function report(text) {
    const form = new FormData();
    form.append('file', new Blob([text]), 'report');
    return firm.payer.try('POST', '/bank-reports', form);
  }
  const content = String(await firm.payer.get(`/bank-files/${file.id}/content`));
  return { firm, invoice, report, content, payment: await firm.payer.get(`/payments/${id}`) };
}
const sepa = () =>
  exported('EUR', { rail: 'pain001', accountNumber: OWN_IBAN }, { accountNumber: 'GB33BUKB20201555555555' });

const debit = (iban, reference, amount) => `<Document><BkToCstmrStmt><Stmt><Acct><Id><IBAN>${iban}</IBAN></Id></Acct>
  <Ntry><Amt Ccy="EUR">${amount}</Amt><CdtDbtInd>DBIT</CdtDbtInd><Sts><Cd>BOOK</Cd></Sts>
  <NtryDtls><TxDtls><Refs><EndToEndId>${reference}</EndToEndId></Refs></TxDtls></NtryDtls></Ntry></Stmt></BkToCstmrStmt></Document>`;

test('an ACH file is well formed, and its return reopens the invoice', async () => {
  const { firm, invoice, payment, content, report } = await exported(
    'USD',
    { rail: 'nacha', bankCode: '011000015', accountNumber: '99001122', originatorId: '1234567890' },
    { bankCode: '021000021', accountNumber: '55501234' },
  );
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

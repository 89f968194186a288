import { afterAll, expect, test } from 'vitest';
import { daysAfter, Firm, openMailbox, pdfText, PIN, useServer } from '#testing';

const mailbox = await openMailbox();
const server = useServer({ SMTP_URL: mailbox.url });
afterAll(mailbox.close);

async function payableFirm(email) {
  const firm = await Firm.open(server.url);
  await firm.openAccount({ rail: 'manual' });
  const vendor = await firm.vendor({ email, terms: { netDays: 30, discountPercent: 2, discountDays: 10 } });
  const invoice = await firm.approved(vendor, [[1, 1000]], { number: 'OAK-77' });
  const pay = (amount, fields) =>
    firm.payer.post('/payments', firm.paymentBody([invoice], amount, { method: 'manual', ...fields }));
  return { firm, vendor, invoice, pay };
}

test('a paid vendor is emailed one advice with the invoice, the credit and the discount', async () => {
  const { firm, vendor, invoice, pay } = await payableFirm('oak@vendor.test');
  const note = await firm.approved(vendor, [[1, 100]], { kind: 'credit_note', number: 'CN-5' });
  await firm.payer.post(`/invoices/${invoice.id}/credits`, { creditNoteId: note.id, amount: 100 });
  const path = `/payments/${(await pay(882, { takeDiscount: true, chequeNumber: '001204' })).id}/remittance`;
  expect((await firm.payer.try('POST', path, {})).codes).toEqual(['already_queued']);
  await server.sendMail();

  const [letter, ...others] = mailbox.to('oak@vendor.test');
  expect([letter.subject, others]).toEqual(['Remittance advice from Tern Joinery: 882.00 USD', []]);
  const text = await pdfText(letter.attachments[0].content);
  for (const words of ['OAK-77', 'CN-5', '1,000.00', '-100.00', '-18.00', '882.00 USD', '001204'])
    expect(text).toContain(words);
  expect(await pdfText(await firm.clerk.get(`${path}/pdf`))).toBe(text);
  expect((await firm.clerk.get(path)).mail).toMatchObject({ state: 'sent', to: 'oak@vendor.test' });
  expect((await firm.payer.post(path)).mail.state).toBe('waiting');
});

test('there is no advice before the money leaves, and no email without an address', async () => {
  const { firm, pay } = await payableFirm(null);
  const path = `/payments/${(await pay(10, { payDate: daysAfter(firm.today, 1) })).id}/remittance`;
  expect((await firm.payer.try('GET', `${path}/pdf`)).codes).toEqual(['not_sent']);
  await server.passDays(firm, 1);
  expect(await firm.payer.get(path)).toMatchObject({ emailTo: null, mail: null });
  expect((await firm.payer.try('POST', path, {})).codes).toEqual(['no_email']);
  expect(await pdfText(await firm.payer.get(`${path}/pdf`))).toContain('paid separately');
});

test('an advice that has not gone yet is withdrawn when its payment is reversed', async () => {
  const { firm, pay } = await payableFirm('elm@vendor.test');
  const { id } = await pay(10);
  await firm.payer.post(`/payments/${id}/resolve`, { outcome: 'failed', note: 'Wrong invoice', pin: PIN });
  await server.sendMail();
  expect(mailbox.to('elm@vendor.test')).toEqual([]);
});

test('the largest amount stays whole on the advice', async () => {
  const { firm, vendor } = await payableFirm();
  const invoice = await firm.approved(vendor, [[1, 888_888_888_888.88]]);
  const { id } = await firm.payer.post('/payments', firm.paymentBody([invoice], invoice.total, { method: 'manual' }));
  const text = await pdfText(await firm.payer.get(`/payments/${id}/remittance/pdf`));
  expect(text.match(/888,888,888,888\.88/g)).toHaveLength(4);
});

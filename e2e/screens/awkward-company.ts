// A company with one of everything, whose names are long and whose amounts have nine digits.
import { invoicePdf } from '../../apps/server/test/papers.ts';
import { ACH_ACCOUNT, daysAfter, Firm, PIN, US_BANK } from '../support/index.ts';
import sharp from 'sharp';

const VENDOR = 'Nordrhein-Westfälische Präzisionswerkzeugmaschinenfabrik und Söhne GmbH & Co. KG';
const GOODS = 'Five-axis machining centre with automatic pallet changer, installed and commissioned on site';
const PERSON = 'Maximiliana Featherstonehaugh-Cholmondeley de la Cruz';
const PRICE = 41_152_263.07;

export async function awkwardCompany(url: string) {
  const firm = await Firm.open(url, { name: 'The Amalgamated Transcontinental Shipbuilding and Joinery Corporation' });
  const { admin, clerk, payer, today } = firm;
  await Promise.all([admin, clerk].map((person) => person.patch('/me', { name: PERSON })));
  await firm.openAccount({ ...ACH_ACCOUNT, name: 'Principal operating and disbursement account', balance: 987e6 });
  const terms = { netDays: 30, discountPercent: 2, discountDays: 5 };
  const email = 'accounts.receivable.department@praezisionswerkzeugmaschinenfabrik.example';
  const vendor = await firm.vendor({ name: VENDOR, email, terms, ...US_BANK });

  const order = await firm.order(vendor, [[9, PRICE, GOODS]]);
  await clerk.post(`/purchase-orders/${order.id}/send`);
  await firm.receive(order, 2);
  const paper = await invoicePdf(VENDOR, 'RE-2027-000123456789-NRW', today);
  const imageId = await clerk.upload(paper);
  const invoice = await firm.submitted(vendor, [[3, PRICE]], { order, imageId, number: 'RE-2027-000123456789-NRW' });
  const draft = await firm.draft(vendor, [[3, PRICE]], { order, imageId });
  await firm.approved(vendor, [[4, PRICE]], { dueDate: daysAfter(today, -3) });
  const approved = await firm.approved(vendor, [[5, PRICE]], { dueDate: daysAfter(today, 3) });
  const payment = await payer.post('/payments', firm.paymentBody([approved], 99_999_999.99));
  await payer.post('/bank-files', { sourceAccountId: firm.account.id, pin: PIN });
  await payer.post('/payments', firm.paymentBody([approved], 12_345_678.9, { payDate: daysAfter(today, 2) }));
  await payer.post('/inflows', {
    name: VENDOR,
    sourceAccountId: firm.account.id,
    amount: 123_456_789,
    firstDate: daysAfter(today, 20),
    repeat: 'monthly',
  });
  await clerk.post('/invoices/intake', { fileKeys: [await clerk.upload(await invoicePdf(VENDOR, 'RE-2', today))] });

  const picture = await sharp({ create: { width: 300, height: 400, channels: 3, background: 'tan' } })
    .png()
    .toBuffer();
  const spent = { merchant: VENDOR, amount: 123_456_789.01, date: today };
  const receipt = await admin.post('/receipts', { fileKey: await admin.upload(picture), ...spent });
  const claim = { category: 'Travel', currency: firm.currency, paidBy: 'personal', receiptIds: [receipt.id] };
  const expense = await admin.post('/expenses', { ...spent, ...claim });
  await admin.post('/card-transactions', { cardLast4: '4242', ...spent });
  const ticket = await admin.post('/tickets', { subject: GOODS, body: `${email} ${GOODS}` });

  return { firm, vendor, order, invoice, draft, payment, receipt, expense, ticket };
}

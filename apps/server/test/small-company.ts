// A little of everything, made through calls that every release has. Backups and upgrades are judged on it.
import { daysAfter, Firm, PIN } from './firm.ts';

export const SCAN = Buffer.from('%PDF-1.4\n% The scan of a bill\n%%EOF\n');

export async function foundSmallCompany(url) {
  const firm = await Firm.open(url);
  const { clerk, payer, approver, admin } = firm;
  await firm.openAccount({
    rail: 'nacha',
    bankCode: '011000015',
    accountNumber: '99001122',
    originatorId: '1234567890',
    balance: 50_000,
  });
  const vendor = await firm.vendor({ name: 'Łódź Timber', bankCode: '021000021', accountNumber: '55501234' });
  const order = await firm.order(vendor, [[10, 120.5]]);
  await firm.receive(order, 6);
  const fileKey = await clerk.upload(SCAN);
  const filed = await firm.approved(vendor, [[6, 120.5]], { order, imageId: fileKey });
  const [partPaid, scheduled, due] = [
    await firm.approved(vendor, [[1, 400]], { tax: 33.33 }),
    await firm.approved(vendor, [[2, 99.99]]),
    await firm.approved(vendor, [[1, 75.25]]),
  ];
  const waiting = await firm.submitted(vendor, [[4, 130]], { order });
  await firm.draft(vendor, [[1, 12]]);

  const pay = (invoice, amount, fields) => payer.post('/payments', firm.paymentBody([invoice], amount, fields));
  await pay(partPaid, 100, { method: 'manual' });
  await pay(filed, 723);
  const bankFile = await payer.post('/bank-files', { sourceAccountId: firm.account.id, pin: PIN });
  await pay(scheduled, 199.98, { payDate: daysAfter(firm.today, 10) });
  await pay(due, 75.25);

  const receipt = await approver.post('/receipts', { fileKey: await approver.upload(SCAN) });
  const claim = { category: 'Taxi', amount: 18.4, currency: 'USD', date: firm.today, paidBy: 'personal' };
  const expense = await approver.post('/expenses', { ...claim, receiptIds: [receipt.id] });
  const { version } = await approver.post(`/expenses/${expense.id}/submit`);
  await admin.post(`/expenses/${expense.id}/approve`, { version });

  return {
    firm,
    facts: {
      madeAt: new Date().toISOString(),
      emails: { admin: admin.email, payer: payer.email },
      fileKey,
      orderId: order.id,
      partPaidId: partPaid.id,
      waitingId: waiting.id,
      accountId: firm.account.id,
      bankFile: { id: bankFile.id, content: String(await payer.get(`/bank-files/${bankFile.id}/content`)) },
    },
  };
}

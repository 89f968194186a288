// The document that tells a payee what a payment covers.
import { type MinorUnits, NO_MONEY, spellMoney, sumMoney } from '@payables/domain';
import { audit } from '#platform/audit';
import { fromJson } from '#platform/database/json';
import type { AllocationRow, PaymentRow } from '#platform/database/tables/index';
import { broken } from '#platform/errors';
import { type BusinessDocument, renderPdf } from '#platform/pdf';
import type { CompanyScope } from '#platform/scope';
import type { Tx } from '#platform/write';
import { loadPayment } from './record-event.ts';
import { adviceFileName, adviceNumber, mailRemittance, readRemittance } from './remittance-mail.ts';
import { allocationsOf } from './settlement.ts';

/** In points. A column of figures is as wide as its longest, which must never break over lines. */
const DIGIT_WIDTH = 5.5;

/** Until the money has left, a payment can still be cancelled or lose its discount. */
const hasLeft = ({ status, providerRef }: PaymentRow) => status === 'paid' || (status !== 'failed' && !!providerRef);

export async function loadAdvisable(scope: CompanyScope, id: string) {
  const payment = await loadPayment(scope, id);
  if (hasLeft(payment)) return payment;
  throw broken('not_sent', 'Only a payment that is with the bank or paid has a remittance advice.');
}

async function adviceLine({ db }: CompanyScope, { createdAt }: PaymentRow, share: AllocationRow) {
  const source = await (
    share.sourceType === 'invoice'
      ? db.selectFrom('invoices').select(['issueDate as date', 'total']).where('id', '=', share.sourceId)
      : db.selectFrom('expenses').select(['date', 'total']).where('id', '=', share.sourceId)
  ).executeTakeFirstOrThrow();
  const credits = await db
    .selectFrom('credits')
    .innerJoin('invoices', 'invoices.id', 'credits.creditNoteId')
    .select(['number', 'credits.amount'])
    .where('invoiceId', '=', share.sourceId)
    .where('credits.at', '<=', createdAt)
    .where((credit) => credit('undoneAt', 'is', null).or('undoneAt', '>', createdAt))
    .orderBy('credits.id')
    .execute();
  return { ...share, ...source, credits, credited: sumMoney(credits.map(({ amount }) => amount)) };
}

async function composeAdvice(scope: CompanyScope, payment: PaymentRow): Promise<BusinessDocument> {
  const { currency, bank, chequeNumber, providerRef } = payment;
  const lines = [];
  for (const share of await allocationsOf(scope, payment.id)) lines.push(await adviceLine(scope, payment, share));
  const figure = (money: MinorUnits) => spellMoney(money, currency).replace(` ${currency}`, '');
  const deduction = (money: MinorUnits) => (money > 0 ? `-${figure(money)}` : '');
  const total = (label: string, money: MinorUnits) =>
    money > NO_MONEY ? [{ label, value: spellMoney(money, currency) }] : [];
  const reference = chequeNumber ? { label: 'Cheque', value: chequeNumber } : null;
  const figureWidth = DIGIT_WIDTH * (Math.max(10, ...lines.map((line) => figure(line.total).length)) + 3);
  const isPart = lines.some((line) => line.amount + line.discount + line.credited < line.total);
  return {
    issuer: scope.company.name,
    country: scope.company.country,
    title: 'Remittance advice',
    reference: adviceNumber(payment),
    caution: payment.status === 'failed' ? 'This payment has since failed' : undefined,
    parties: [
      {
        label: 'Paid to',
        text: [payment.payeeName, bank && `Account ${fromJson(bank).maskedAccount}`].filter(Boolean).join('\n'),
      },
      ...(providerRef ? [{ label: 'Bank reference', text: providerRef }] : []),
    ],
    facts: [
      { label: payment.paidOn ? 'Paid on' : 'Pay date', value: payment.paidOn ?? payment.payDate },
      reference ?? { label: 'Method', value: bank ? 'Bank transfer' : 'Manual payment' },
      { label: 'Amount', value: spellMoney(payment.amount, currency) },
    ],
    columns: [
      { label: payment.payeeType === 'vendor' ? 'Invoice' : 'Expense' },
      { label: 'Date', width: 70 },
      ...['Amount', 'Discount', 'Paid now'].map((label) => ({ label, width: figureWidth, align: 'right' as const })),
    ],
    rows: lines.flatMap((line) => [
      [line.label, line.date ?? '', figure(line.total), deduction(line.discount), figure(line.amount)],
      ...line.credits.map(({ number, amount }) => [`Less credit note ${number}`, '', deduction(amount), '', '']),
    ]),
    totals: [
      ...total('Credits applied', sumMoney(lines.map(({ credited }) => credited))),
      ...total('Discounts taken', sumMoney(lines.map(({ discount }) => discount))),
      ...total('Total paid', payment.amount),
    ],
    notes: isPart
      ? [{ label: 'Part payments', text: 'Where a line is not paid in full, the rest was or will be paid separately.' }]
      : [],
  };
}

export const renderAdvice = async (scope: CompanyScope, payment: PaymentRow) =>
  renderPdf(await composeAdvice(scope, payment));

export async function encloseRemittance(scope: CompanyScope, id: string) {
  const payment = await loadPayment(scope, id);
  return { filename: adviceFileName(payment), content: await renderAdvice(scope, payment) };
}

export async function sendRemittance(tx: Tx, id: string) {
  const payment = await loadAdvisable(tx, id);
  const { mail } = await readRemittance(tx, payment);
  if (mail?.state === 'waiting') throw broken('already_queued', `An email to ${mail.to} is already on its way.`);
  const to = await mailRemittance(tx, payment);
  if (!to) throw broken('no_email', 'This needs a mail server and an address for the payee. Share the PDF instead.');
  const summary = `Emailed the remittance advice ${adviceNumber(payment)} to ${to}`;
  await audit(tx, { refType: 'payment', refId: id, action: 'payment.advised', summary });
  return readRemittance(tx, payment);
}

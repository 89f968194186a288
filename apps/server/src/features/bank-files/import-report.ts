import { type Answer, type BankReport, batchIdOf, readBankReport, UnreadableReport } from '@payables/bank-files';
import { type BankReportResult, spellMoney, sumMoney, toAmount } from '@payables/domain';
import type { FastifyRequest } from 'fastify';
import { hasEvent, hearAnswer } from '#features/payments';
import { audit } from '#platform/audit';
import { fromJson } from '#platform/database/json';
import type { PaymentRow } from '#platform/database/tables/index';
import { broken } from '#platform/errors';
import { uploadedBytes } from '#platform/http/upload';
import type { Tx } from '#platform/write';

export async function receiveReport(request: FastifyRequest) {
  const bytes = await uploadedBytes(request);
  try {
    return readBankReport(bytes);
  } catch (error) {
    throw error instanceof UnreadableReport ? broken('unreadable_report', error.message, 'file') : error;
  }
}

async function requireOwnAccount({ db, services }: Tx, { accounts }: BankReport) {
  const ours = await db.selectFrom('sourceAccounts').select('bank').execute();
  const numbers = ours.flatMap(({ bank }) => (bank ? services.secrets.unseal(fromJson(bank).sealedAccount) : []));
  if (accounts.length === 0 || accounts.some((account) => numbers.includes(account.replace(/\s/g, '').toUpperCase())))
    return;
  throw broken(
    'other_account',
    `This report is for an account ending in ${accounts[0]?.slice(-4)}, which is not one of your source accounts.`,
    'file',
  );
}

async function paymentsNamed({ db, services }: Tx, { about, reference }: Answer) {
  const filed = db.selectFrom('payments').selectAll().where('bankFileId', 'is not', null);
  if (about === 'payment') return filed.where('providerRef', '=', reference).execute();
  const [messageId = ''] = reference.split('-');
  const file = db.selectFrom('bankFiles').select('id').where('messageId', '=', messageId);
  const inFile = await filed.where('bankFileId', 'in', file).execute();
  const batchOf = ({ currency, payDate, bank }: PaymentRow) =>
    bank && batchIdOf(messageId, currency, payDate, services.secrets.unseal(fromJson(bank).sealedAccount));
  return about === 'file' ? inFile : inFile.filter((payment) => batchOf(payment) === reference);
}

/** The payments that a booked amount is for. A batch's debit may leave out those that the bank refused. */
function paymentsWorth(amount: number | undefined, payments: PaymentRow[]) {
  const worth = (some: PaymentRow[]) => toAmount(sumMoney(some.map((row) => row.amount)), some[0]?.currency ?? '');
  if (amount === undefined || amount === worth(payments)) return payments;
  const standing = payments.filter(({ status }) => status !== 'failed');
  return amount === worth(standing) ? standing : [];
}

function otherAmount({ about, amount = 0 }: Answer, payments: [PaymentRow, ...PaymentRow[]]) {
  const [{ currency, payeeName }] = payments;
  const sent = spellMoney(sumMoney(payments.map((row) => row.amount)), currency);
  return `The bank says ${amount}, but the ${about === 'payment' ? `payment to ${payeeName}` : about} was ${sent}.`;
}

/** Such a refusal may be of a second upload, and calling the payment failed would have it paid again. */
const isContradicted = ({ about, outcome, duplicate }: Answer, payment: PaymentRow) =>
  outcome === 'failed' &&
  (duplicate ? payment.status === 'paid' : about !== 'payment' && hasEvent(payment, 'statement:paid'));

export async function importReport(tx: Tx, report: BankReport) {
  await requireOwnAccount(tx, report);
  const isStatement = report.accounts.length > 0;
  const matched = new Map<string, BankReportResult['matched'][number]>();
  const unmatched = [...report.remarks];
  const answeredFor = new Set<string>();
  // Money leaves before it comes back, in whatever order a statement lists the two.
  const turnOf = ({ outcome }: Answer) => (isStatement && outcome === 'failed' ? 1 : 0);
  for (const answer of report.answers.toSorted((a, b) => turnOf(a) - turnOf(b))) {
    const { about, reference } = answer;
    const leaveOut = (why: string) => unmatched.push({ reference, why });
    const [first, ...others] = await paymentsNamed(tx, answer);
    if (!first) {
      leaveOut(`None of your bank files has this ${about}.`);
      continue;
    }
    const named = paymentsWorth(answer.amount, [first, ...others]);
    if (named.length === 0) leaveOut(otherAmount(answer, [first, ...others]));
    // What is said of a batch or file covers only the payments that nothing more exact was said of.
    const payments = named.filter(({ id }) => about === 'payment' || !answeredFor.has(id));
    for (const { id } of payments) answeredFor.add(id);
    // Our ids are never used twice, so the bank has the first upload.
    if (answer.duplicate === 'id') {
      leaveOut(`The bank refused a second copy of this ${about}. The first copy stands.`);
      continue;
    }
    for (const payment of payments) {
      const { id: paymentId, payeeName } = payment;
      if (isContradicted(answer, payment)) {
        leaveOut(`The bank refused this ${about}, but the payment to ${payeeName} is known to be paid.`);
        continue;
      }
      // A return on a statement is news even after a status report has said the same.
      const id = `${isStatement ? 'statement' : 'status'}:${answer.outcome}`;
      const { status } = await hearAnswer(tx, payment, { ...answer, id });
      const isNew = !hasEvent(payment, id) || !!matched.get(paymentId)?.isNew;
      matched.set(paymentId, { paymentId, payeeName, status, isNew });
    }
  }
  const summary = `Imported a bank report: ${matched.size} matched, ${unmatched.length} not`;
  await audit(tx, { refType: 'company', refId: tx.company.id, action: 'bank_report.imported', summary });
  return { matched: [...matched.values()], unmatched };
}

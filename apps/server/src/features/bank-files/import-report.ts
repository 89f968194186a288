import { type Answer, type BankReport, readBankReport, UnreadableReport } from '@payables/bank-files';
import { type BankReportResult, toAmount } from '@payables/domain';
import type { FastifyRequest } from 'fastify';
import { hasEvent, hearAnswer } from '#features/payments';
import { audit } from '#platform/audit';
import { fromJson } from '#platform/database/json';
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

function paymentsNamed({ db }: Tx, { about, reference }: Answer) {
  const filed = db.selectFrom('payments').selectAll().where('bankFileId', 'is not', null);
  if (about === 'payment') return filed.where('providerRef', '=', reference).execute();
  const [messageId = '', ...date] = reference.split('-');
  const inFile = filed.where(
    'bankFileId',
    'in',
    db.selectFrom('bankFiles').select('id').where('messageId', '=', messageId),
  );
  return (about === 'batch' ? inFile.where('payDate', '=', date.join('-')) : inFile).execute();
}

export async function importReport(tx: Tx, report: BankReport) {
  await requireOwnAccount(tx, report);
  const { matched, unmatched }: BankReportResult = { matched: [], unmatched: [...report.remarks] };
  const answeredFor = new Set<string>();
  for (const answer of report.answers) {
    const { about, reference, amount } = answer;
    const payments = await paymentsNamed(tx, answer);
    // Our ids are never used twice, so the bank has the first upload. Calling that failed would have it paid again.
    if (answer.isRepeat && payments.length > 0) {
      unmatched.push({ reference, why: `The bank refused a second copy of this ${about}. The first copy stands.` });
      for (const { id } of payments) answeredFor.add(id);
      continue;
    }
    if (payments.length === 0) unmatched.push({ reference, why: `None of your bank files has this ${about}.` });
    // What is said of a batch or file covers only the payments that nothing more exact was said of.
    for (const payment of payments.filter(({ id }) => about === 'payment' || !answeredFor.has(id))) {
      answeredFor.add(payment.id);
      const sent = toAmount(payment.amount, payment.currency);
      if (amount !== undefined && amount !== sent) {
        unmatched.push({
          reference,
          why: `The bank says ${amount}, but the payment to ${payment.payeeName} was ${sent}.`,
        });
        continue;
      }
      if (about !== 'payment' && answer.outcome === 'failed' && hasEvent(payment, 'statement:paid')) {
        unmatched.push({
          reference,
          why: `The bank refused this ${about}, but your statement shows the payment to ${payment.payeeName} as paid.`,
        });
        continue;
      }
      // A return on a statement is news even after a status report has said the same.
      const id = `${report.accounts.length > 0 ? 'statement' : 'status'}:${answer.outcome}`;
      const { status } = await hearAnswer(tx, payment, { ...answer, id });
      matched.push({ paymentId: payment.id, payeeName: payment.payeeName, status, isNew: !hasEvent(payment, id) });
    }
  }
  const summary = `Imported a bank report: ${matched.length} matched, ${unmatched.length} not`;
  await audit(tx, { refType: 'company', refId: tx.company.id, action: 'bank_report.imported', summary });
  return { matched, unmatched };
}

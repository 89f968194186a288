import { type CreditTransfer, writeNacha, writePain001 } from '@payables/bank-files';
import { addDays, BANK_NOTICE_DAYS, type Day, spellMoney, sumMoney, wallTimeIn } from '@payables/domain';
import { allocationsOf, dropLapsedDiscounts, holdOn, loadPayee, recordEvent } from '#features/payments';
import { loadSourceAccount } from '#features/source-accounts';
import { audit } from '#platform/audit';
import { together } from '#platform/database/batch';
import { fromJson, type Json, toJson } from '#platform/database/json';
import type { PaymentRow, StoredBank } from '#platform/database/tables/index';
import { broken } from '#platform/errors';
import { newId } from '#platform/ids';
import type { Scope } from '#platform/scope';
import { refuseWhilePaused } from '#platform/sending-pause';
import type { Tx } from '#platform/write';
import { presentBankFile } from './present.ts';

const MAX_ACH_TOTAL = 999_999_999_999;

/** The account's transfers that are in no file yet, checked once more, in the order of a file's batches. */
export async function readyToFile(scope: Scope, sourceAccountId: string, through: Day = scope.today) {
  if (through > addDays(scope.today, BANK_NOTICE_DAYS)) {
    throw broken('too_early', `A transfer can enter a file at most ${BANK_NOTICE_DAYS} days early.`, 'through');
  }
  const waiting = await scope.db
    .selectFrom('payments')
    .selectAll()
    .where('status', 'in', ['scheduled', 'processing'])
    .where('sourceAccountId', '=', sourceAccountId)
    .where('rail', 'in', ['nacha', 'pain001'])
    .where('method', '=', 'transfer')
    .where('providerRef', 'is', null)
    .where('payDate', '<=', through)
    .orderBy('id')
    .execute();
  const holds = await together(waiting, (payment) => holdOn(scope, payment));
  const ready = waiting.filter((_, place) => !holds[place]);
  const batchOf = (payment: PaymentRow) => `${bankDate(scope, payment)} ${payment.payeeType}`;
  return ready.sort((a, b) => batchOf(a).localeCompare(batchOf(b)));
}

/** A bank refuses a date in the past. */
const bankDate = ({ today }: Scope, { payDate }: PaymentRow) => (payDate > today ? payDate : today);

function unsealed({ services }: Scope, stored: Json<StoredBank> | null) {
  if (!stored) throw new Error('A transfer always has bank details at both ends.');
  const { bankCode, sealedAccount } = fromJson(stored);
  return { bankCode, accountNumber: services.secrets.unseal(sealedAccount) };
}

async function asTransfer(tx: Tx, payment: PaymentRow, reference: string): Promise<CreditTransfer> {
  const { name, town, country } = await loadPayee(tx, payment.payeeType, payment.payeeId);
  return {
    reference,
    payee: { name, town, country, ...unsealed(tx, payment.bank) },
    isStaff: payment.payeeType === 'employee',
    amount: payment.amount,
    payDate: bankDate(tx, payment),
    numbers: (await allocationsOf(tx, payment.id)).map(({ label }) => label),
  };
}

export async function exportBankFile(tx: Tx, sourceAccountId: string, through?: Day) {
  refuseWhilePaused(tx);
  const { rail, currency, originatorId, bank, name } = await loadSourceAccount(tx, sourceAccountId);
  const payments = await readyToFile(tx, sourceAccountId, through);
  if (payments.length === 0) throw broken('nothing_to_export', `No transfer from ${name} is waiting for a bank file.`);
  const total = sumMoney(payments.map(({ amount }) => amount));
  if (rail === 'nacha' && total > MAX_ACH_TOTAL)
    throw broken('too_large', 'These transfers add up to more than one ACH file can carry.');

  const count = tx.db.fn.countAll<number>().as('count');
  const filed = await tx.db
    .selectFrom('payments')
    .select(count)
    .where('bankFileId', 'is not', null)
    .executeTakeFirstOrThrow();
  const namePrefix = `payments-${tx.today}-`;
  const today = await tx.db
    .selectFrom('bankFiles')
    .select(count)
    .where('fileName', 'like', `${namePrefix}%`)
    .executeTakeFirstOrThrow();
  const payer = { name: tx.company.name, originatorId, ...unsealed(tx, bank) };
  const transfers = await together(payments, (payment, index) => {
    const traceNumber = `${payer.bankCode?.slice(0, 8)}${String(filed.count + index + 1).padStart(7, '0')}`;
    return asTransfer(tx, payment, rail === 'nacha' ? traceNumber : payment.id.replaceAll('-', ''));
  });

  const id = newId();
  const messageId = id.replaceAll('-', '').slice(-20).toUpperCase();
  const [writeFile, extension] = rail === 'nacha' ? [writeNacha, 'ach'] : [writePain001, 'xml'];
  const createdAt = wallTimeIn(tx.company.timeZone, new Date(tx.now));
  const content = writeFile({ messageId, createdAt, earlierToday: today.count, currency, payer, transfers });
  const file = {
    id,
    sourceAccountId,
    messageId,
    total,
    currency,
    createdAt: tx.now,
    fileName: `${namePrefix}${today.count + 1}.${extension}`,
    paymentIds: toJson(payments.map((payment) => payment.id)),
  };
  await tx.db
    .insertInto('bankFiles')
    .values({ ...file, sealedContent: tx.services.secrets.seal(content) })
    .execute();
  // One at a time, since two of them may share an invoice.
  const leaving = [];
  for (const payment of payments) leaving.push(await dropLapsedDiscounts(tx, payment));
  await together(leaving, (payment, index) => {
    const changes = {
      bankFileId: id,
      providerRef: transfers[index]?.reference,
      payDate: bankDate(tx, payment),
      sentAt: payment.status === 'processing' ? tx.now : null,
      chasedOn: null,
    };
    return recordEvent(tx, payment, { type: 'payment.exported', summary: `Put in ${file.fileName}` }, changes);
  });
  await audit(tx, {
    refType: 'bank_file',
    refId: id,
    action: 'bank_file.exported',
    summary: `Exported ${file.fileName}, for ${spellMoney(total, currency)}`,
  });
  return presentBankFile(tx, file);
}

// ISO 20022 statements (camt.053) and notifications of debits and credits (camt.054).
import { dayText } from '@payables/domain';
import { type Answer, type BankReport, explainReason, statedAmount, UnreadableReport } from './report.ts';
import { all, textAt } from './xml.ts';

function isDebit(entry: unknown) {
  const direction = textAt(entry, 'CdtDbtInd');
  if (direction !== 'CRDT' && direction !== 'DBIT')
    throw new UnreadableReport('An entry of this statement is marked neither DBIT nor CRDT.');
  return direction === 'DBIT';
}

const amountOf = (figure: string | undefined) => (figure ? { amount: statedAmount(figure) } : {});

function paidOn(entry: unknown) {
  const bookedOn = dayText.safeParse(textAt(entry, 'BookgDt/Dt', 'BookgDt/DtTm')?.slice(0, 10)).data;
  return { outcome: 'paid', ...(bookedOn && { bookedOn }) } as const;
}

/** A debit is a payment made. A credit with the same reference is that payment coming back. */
function paymentAnswers(entry: unknown) {
  const details = all(entry, 'NtryDtls/TxDtls');
  return details.flatMap((detail): Answer[] => {
    const reference = textAt(detail, 'Refs/EndToEndId');
    if (!reference || reference === 'NOTPROVIDED') return [];
    // The instructed amount comes first, since fees may have been taken off what was booked.
    const amount = amountOf(
      textAt(detail, 'AmtDtls/InstdAmt/Amt', 'Amt', 'AmtDtls/TxAmt/Amt') ??
        (details.length === 1 ? textAt(entry, 'Amt') : undefined),
    );
    const isMarkedReturn = all(detail, 'RtrInf').length > 0;
    // One debit can net a return against other payments. Without that mark, what was booked outranks the detail.
    const isNetted = isMarkedReturn && textAt(detail, 'CdtDbtInd') === 'CRDT';
    if (isDebit(entry) && !isNetted) return [{ about: 'payment', reference, ...paidOn(entry), ...amount }];
    const reason = explainReason(
      textAt(detail, 'RtrInf/Rsn/Cd'),
      textAt(detail, 'RtrInf/AddtlInf') ?? 'The money came back',
    );
    // A return undoes the whole payment, fees or not. Any other credit may be a part refund, so its amount counts.
    const isReturn = isMarkedReturn || textAt(entry, 'RvslInd') === 'true';
    return [{ about: 'payment', reference, outcome: 'failed', reason, ...(!isReturn && amount) }];
  });
}

/** Some banks book a batch as one debit and name none of its payments, whatever the file asked for. */
function batchAnswers(entry: unknown): Answer[] {
  const reference = textAt(entry, 'NtryDtls/Btch/PmtInfId', 'NtryDtls/TxDtls/Refs/PmtInfId');
  const figure = textAt(entry, 'Amt');
  return isDebit(entry) && reference && figure
    ? [{ about: 'batch', reference, ...paidOn(entry), ...amountOf(figure) }]
    : [];
}

export function readStatements(statements: unknown[]): BankReport {
  const byEntry = statements
    .flatMap((statement) => all(statement, 'Ntry'))
    .filter((entry) => textAt(entry, 'Sts', 'Sts/Cd') === 'BOOK')
    .map((entry) => {
      const named = paymentAnswers(entry);
      return named.length > 0 ? named : batchAnswers(entry);
    });
  const nameless = byEntry.filter((answers) => answers.length === 0).length;
  const why = `${nameless} of the booked entries. Mark any that is one of your transfers as paid yourself.`;
  return {
    accounts: statements.flatMap((statement) => textAt(statement, 'Acct/Id/IBAN', 'Acct/Id/Othr/Id') ?? []),
    answers: byEntry.flat(),
    remarks: nameless > 0 ? [{ reference: 'No payment reference', why }] : [],
  };
}

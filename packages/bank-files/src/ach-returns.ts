import { type Answer, type BankReport, explainReason, statedAmount, UnreadableReport } from './report.ts';

/** A return is an entry followed by a type 99 addenda record, which names the original trace number. */
export function readAchReturns(text: string): BankReport {
  // Some banks end each record with a line break, and some send one unbroken line.
  const records = (text.match(/[^\r\n]{1,94}/g) ?? []).filter((record) => record.trim());
  if (!records.some((record) => record.startsWith('9')))
    throw new UnreadableReport('This ACH file is cut off: it has no control record.');
  const answers = records.flatMap((record, index): Answer[] => {
    if (!record.startsWith('799')) return [];
    const amount = statedAmount(records[index - 1]?.slice(29, 39) ?? '') / 100;
    return [
      {
        about: 'payment',
        reference: record.slice(6, 21),
        outcome: 'failed',
        reason: explainReason(record.slice(3, 6)),
        amount,
      },
    ];
  });
  // A type 98 addenda is a notification of change: the payment went through, but the next one may not.
  const remarks = records
    .filter((record) => record.startsWith('798'))
    .map((record) => ({
      reference: record.slice(6, 21),
      why: `The payee's bank asks for corrected account details (${record.slice(3, 6)}). Check them with the payee.`,
    }));
  return { accounts: [], answers, remarks };
}

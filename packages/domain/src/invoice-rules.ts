import Big from 'big.js';
import type { Warning } from './approvals.ts';
import { addDays, type Day } from './dates.ts';
import { foldText, type Reason } from './fields.ts';
import { isTaxHigh, type MatchedInvoice } from './match.ts';
import { linesTotal, type MinorUnits, spellMoney, subtractMoney, sumMoney } from './money.ts';

export interface InvoiceFigures extends MatchedInvoice {
  vendorId: string | null;
  number: string | null;
  issueDate: Day | null;
  dueDate: Day | null;
  total: MinorUnits;
}

/** Runs of letters and of digits, without case, separators or leading zeros: INV-007 = inv7, but 1-23 ≠ 12-3. */
export function invoiceNumberKey(number: string) {
  const folded = foldText(number);
  return (
    folded
      .match(/\d+|[^\s\d!-/:-@[-`{-~\u00a0-\u00bf\u2000-\u206f\u2212]+/g)
      ?.map((run) => run.replace(/^0+(?=\d)/, ''))
      .join(' ') ?? folded
  );
}

/** What the total has beyond lines + tax. */
export const unexplainedAmount = ({
  lines,
  tax,
  total,
  currency,
}: Pick<InvoiceFigures, 'lines' | 'tax' | 'total' | 'currency'>) =>
  subtractMoney(total, sumMoney([linesTotal(lines, currency), tax]));

/** What keeps a draft from being submitted, as far as the draft itself can tell. */
export function incompleteReasons(invoice: InvoiceFigures): Reason[] {
  const { lines, currency, issueDate, dueDate, total } = invoice;
  const needs: [field: string, present: unknown, message: string][] = [
    ['vendorId', invoice.vendorId, 'Choose the vendor.'],
    ['number', invoice.number, 'Enter the invoice number.'],
    ['issueDate', issueDate, 'Enter the issue date.'],
    ['dueDate', dueDate, 'Enter the due date.'],
    ['lines', lines.length, 'Add at least one line.'],
    ['total', total > 0, 'Enter a total above 0.'],
  ];
  const reasons = needs
    .filter(([, present]) => !present)
    .map(([field, , message]) => ({ code: 'required', field, message }));
  const unexplained = unexplainedAmount(invoice);
  if (lines.length > 0 && total > 0 && Math.abs(unexplained) > lines.length) {
    const made = spellMoney(subtractMoney(total, unexplained), currency);
    reasons.push({
      code: 'total_mismatch',
      field: 'total',
      message: `Lines and tax make ${made}, but the total is ${spellMoney(total, currency)}.`,
    });
  }
  return reasons;
}

/** The warnings that need nothing but the invoice and the date. */
export function plausibilityWarnings(invoice: InvoiceFigures, today: Day): Warning[] {
  const { issueDate } = invoice;
  const warnings: Warning[] = [];
  if (invoice.lines.length > 0 && isTaxHigh(invoice))
    warnings.push({ code: 'high_tax', message: 'Tax is over 30% of the lines.' });
  if (issueDate && issueDate > today)
    warnings.push({ code: 'future_date', message: 'The issue date is in the future.' });
  if (issueDate && issueDate < addDays(today, -365))
    warnings.push({ code: 'old_date', message: 'The issue date is over a year ago.' });
  return warnings;
}

/** A rate far from the last approved one could slip a large item under a limit. */
export function rateWarnings(currency: string, fxRate: number, lastApprovedRate: number): Warning[] {
  if (new Big(fxRate).minus(lastApprovedRate).abs().lte(new Big(lastApprovedRate).times(0.05))) return [];
  return [
    {
      code: 'unusual_fx_rate',
      message: `The ${currency} rate of ${fxRate} is over 5% from the last approved rate, ${lastApprovedRate}.`,
    },
  ];
}

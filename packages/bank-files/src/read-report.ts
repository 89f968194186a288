import { readAchReturns } from './ach-returns.ts';
import { readIsoReport } from './iso-reports.ts';
import { type BankReport, UnreadableReport } from './report.ts';

/** Reads a pain.002, camt.053, camt.054 or ACH return file. */
export function readBankReport(bytes: Uint8Array): BankReport {
  const text = new TextDecoder().decode(bytes).trimStart();
  if (!text) throw new UnreadableReport('This file is empty.');
  if (text.includes('\0')) throw new UnreadableReport('This is not a UTF-8 text file. Upload it as the bank gave it.');
  if (text.startsWith('<')) return readIsoReport(text);
  if (text.startsWith('101')) return readAchReturns(text);
  throw new UnreadableReport('This is no pain.002, camt.053, camt.054 or ACH return file.');
}

import { readAchReturns } from './ach-returns.ts';
import { readStatements } from './camt.ts';
import { readStatusReport } from './pain002.ts';
import { type BankReport, UnreadableReport } from './report.ts';
import { all, parseXml } from './xml.ts';

function readIsoReport(xml: string) {
  const root = parseXml(xml);
  const [status] = all(root, 'Document/CstmrPmtStsRpt');
  if (status) return readStatusReport(status);
  const statements = [
    ...all(root, 'Document/BkToCstmrStmt/Stmt'),
    ...all(root, 'Document/BkToCstmrDbtCdtNtfctn/Ntfctn'),
  ];
  if (statements.length === 0) throw new UnreadableReport('This XML file is no pain.002, camt.053 or camt.054.');
  return readStatements(statements);
}

/** Reads a pain.002, camt.053, camt.054 or ACH return file. */
export function readBankReport(bytes: Uint8Array): BankReport {
  const text = new TextDecoder().decode(bytes).trimStart();
  if (!text) throw new UnreadableReport('This file is empty.');
  if (text.includes('\0')) throw new UnreadableReport('This is not a UTF-8 text file. Upload it as the bank gave it.');
  if (text.startsWith('<')) return readIsoReport(text);
  if (text.startsWith('101')) return readAchReturns(text);
  throw new UnreadableReport('This is no pain.002, camt.053, camt.054 or ACH return file.');
}

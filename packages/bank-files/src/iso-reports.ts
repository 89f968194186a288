import { XMLParser } from 'fast-xml-parser';
import { type Answer, type BankReport, explainReason, UnreadableReport } from './report.ts';

const parser = new XMLParser({ removeNSPrefix: true, parseTagValue: false });

/** A message, batch, transaction, end-to-end or instruction id that the bank has seen before. */
const REPEATED_ID = /^DU0[1-5]$/;

/** The elements at a slash-separated path, however often each step repeats. */
const all = (node: unknown, path: string): unknown[] =>
  path
    .split('/')
    .reduce<unknown[]>(
      (nodes, name) => nodes.flatMap((parent) => (parent as Record<string, unknown> | undefined)?.[name] ?? []),
      [node],
    );

/** The text at the first of these paths that has any. */
const textAt = (node: unknown, ...paths: string[]) =>
  paths.flatMap((path) => all(node, path)).find((value): value is string => typeof value === 'string' && value !== '');

function parse(xml: string): unknown {
  if (xml.includes('<!DOCTYPE')) throw new UnreadableReport('A bank report has no DOCTYPE.');
  try {
    return parser.parse(xml, true);
  } catch {
    throw new UnreadableReport('This XML file is damaged or cut off.');
  }
}

export function readIsoReport(xml: string): BankReport {
  const root = parse(xml);
  const [status] = all(root, 'Document/CstmrPmtStsRpt');
  if (status) return { accounts: [], answers: statusAnswers(status), remarks: [] };
  const statements = [
    ...all(root, 'Document/BkToCstmrStmt/Stmt'),
    ...all(root, 'Document/BkToCstmrDbtCdtNtfctn/Ntfctn'),
  ];
  if (statements.length === 0) throw new UnreadableReport('This XML file is no pain.002, camt.053 or camt.054.');
  return {
    accounts: statements.flatMap((statement) => textAt(statement, 'Acct/Id/IBAN', 'Acct/Id/Othr/Id') ?? []),
    answers: statements.flatMap((statement) => all(statement, 'Ntry')).flatMap(entryAnswers),
    remarks: [],
  };
}

function statusAnswers(report: unknown) {
  const answer =
    (about: Answer['about'], idPath: string, statusPath: string) =>
    (node: unknown): Answer[] => {
      const [reference, status] = [textAt(node, idPath), textAt(node, statusPath)];
      if (!reference || !status) return [];
      if (status !== 'RJCT')
        return [{ about, reference, outcome: status === 'ACSC' || status === 'ACCC' ? 'paid' : 'accepted' }];
      const code = textAt(node, 'StsRsnInf/Rsn/Cd', 'StsRsnInf/Rsn/Prtry');
      const reason = explainReason(code, textAt(node, 'StsRsnInf/AddtlInf'));
      return [{ about, reference, outcome: 'failed', reason, ...(REPEATED_ID.test(code ?? '') && { isRepeat: true }) }];
    };
  return [
    ...all(report, 'OrgnlPmtInfAndSts/TxInfAndSts').flatMap(answer('payment', 'OrgnlEndToEndId', 'TxSts')),
    ...all(report, 'OrgnlPmtInfAndSts').flatMap(answer('batch', 'OrgnlPmtInfId', 'PmtInfSts')),
    ...all(report, 'OrgnlGrpInfAndSts').flatMap(answer('file', 'OrgnlMsgId', 'GrpSts')),
  ];
}

/** A booked debit is a payment made. A booked credit with the same reference is that payment coming back. */
function entryAnswers(entry: unknown) {
  if (textAt(entry, 'Sts', 'Sts/Cd') !== 'BOOK') return [];
  const direction = textAt(entry, 'CdtDbtInd');
  if (direction !== 'CRDT' && direction !== 'DBIT')
    throw new UnreadableReport('An entry of this statement is marked neither DBIT nor CRDT.');
  const details = all(entry, 'NtryDtls/TxDtls');
  return details.flatMap((detail): Answer[] => {
    const reference = textAt(detail, 'Refs/EndToEndId');
    if (!reference) return [];
    // The instructed amount comes first, since fees may have been taken off what was booked.
    const figure =
      textAt(detail, 'AmtDtls/InstdAmt/Amt', 'Amt', 'AmtDtls/TxAmt/Amt') ??
      (details.length === 1 ? textAt(entry, 'Amt') : undefined);
    const amount = figure ? { amount: Number(figure) } : {};
    if (direction === 'CRDT') {
      const reason = explainReason(
        textAt(detail, 'RtrInf/Rsn/Cd'),
        textAt(detail, 'RtrInf/AddtlInf') ?? 'The money came back',
      );
      // A return undoes the whole payment, fees or not. Any other credit may be a part refund, so its amount counts.
      const isReturn = all(detail, 'RtrInf').length > 0 || textAt(entry, 'RvslInd') === 'true';
      return [{ about: 'payment', reference, outcome: 'failed', reason, ...(!isReturn && amount) }];
    }
    const bookedOn = /^\d{4}-\d\d-\d\d/.exec(textAt(entry, 'BookgDt/Dt', 'BookgDt/DtTm') ?? '')?.[0];
    return [{ about: 'payment', reference, outcome: 'paid', ...amount, ...(bookedOn && { bookedOn }) }];
  });
}

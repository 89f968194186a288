// ISO 20022 payment status report.
import { type Answer, type BankReport, explainReason } from './report.ts';
import { all, textAt } from './xml.ts';

const LEVELS = [
  { about: 'payment', path: 'OrgnlPmtInfAndSts/TxInfAndSts', id: 'OrgnlEndToEndId', status: 'TxSts' },
  { about: 'batch', path: 'OrgnlPmtInfAndSts', id: 'OrgnlPmtInfId', status: 'PmtInfSts' },
  { about: 'file', path: 'OrgnlGrpInfAndSts', id: 'OrgnlMsgId', status: 'GrpSts' },
] as const;

/** Any other status settles nothing. */
const OUTCOMES = new Map<string, Answer['outcome']>(
  Object.entries({ ACSC: 'paid', ACCC: 'paid', RJCT: 'failed' } as const),
);

/** A message, batch, transaction, end-to-end or instruction id that the bank has seen before. */
const REPEATED_ID = /^DU0[1-5]$/;

function refusalOf(node: unknown): Pick<Answer, 'reason' | 'duplicate'> {
  const code = textAt(node, 'StsRsnInf/Rsn/Cd', 'StsRsnInf/Rsn/Prtry');
  const duplicate = REPEATED_ID.test(code ?? '') ? 'id' : code === 'AM05' ? 'likeness' : undefined;
  return { reason: explainReason(code, textAt(node, 'StsRsnInf/AddtlInf')), ...(duplicate && { duplicate }) };
}

export function readStatusReport(document: unknown): BankReport {
  const report: BankReport = { accounts: [], answers: [], remarks: [] };
  for (const { about, path, ...at } of LEVELS) {
    for (const node of all(document, path)) {
      const [reference, status] = [textAt(node, at.id), textAt(node, at.status)];
      if (!reference || !status) continue;
      if (status === 'CANC') {
        const why = `The bank says that this ${about} was cancelled. Check your statement, then mark it as failed.`;
        report.remarks.push({ reference, why });
      }
      const outcome = OUTCOMES.get(status) ?? 'accepted';
      report.answers.push({ about, reference, outcome, ...(outcome === 'failed' && refusalOf(node)) });
    }
  }
  return report;
}

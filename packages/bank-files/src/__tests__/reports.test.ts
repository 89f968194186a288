import { expect, test } from 'vitest';
import { readBankReport } from '../index.ts';

const read = (text) => readBankReport(Buffer.from(text));

test('a status report gives its most exact answers first, and accepted is not paid', () => {
  const { answers } = read(`\uFEFF<n:Document xmlns:n="urn:x"><n:CstmrPmtStsRpt>
    <n:OrgnlGrpInfAndSts><n:OrgnlMsgId>M</n:OrgnlMsgId><n:GrpSts>ACCP</n:GrpSts></n:OrgnlGrpInfAndSts>
    <n:OrgnlPmtInfAndSts><n:TxInfAndSts><n:OrgnlEndToEndId>007</n:OrgnlEndToEndId><n:TxSts>RJCT</n:TxSts>
    <n:StsRsnInf><n:Rsn><n:Cd>AC04</n:Cd></n:Rsn></n:StsRsnInf></n:TxInfAndSts></n:OrgnlPmtInfAndSts></n:CstmrPmtStsRpt></n:Document>`);
  expect(answers).toEqual([
    { about: 'payment', reference: '007', outcome: 'failed', reason: 'The account is closed (AC04)' },
    { about: 'file', reference: 'M', outcome: 'accepted' },
  ]);
});

test.each([
  ['Date,Amount', 'no pain.002'],
  ['<Document><CstmrPmtStsRpt>', 'cut off'],
  ['101 011000015', 'cut off'],
  ['<Invoice/>', 'no pain.002'],
])('%s is refused with its cause', (text, cause) => expect(() => read(text)).toThrow(cause));

test('spaces after an ACH record do not hide the amount of a return', () => {
  const records = ['101', `621${'0'.repeat(26)}0000012354`, '799R01091400600000001', '9'];
  const { answers } = read(records.map((record) => record.padEnd(97)).join('\n'));
  expect(answers).toMatchObject([{ reference: '091400600000001', amount: 123.54 }]);
});

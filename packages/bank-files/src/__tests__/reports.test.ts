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

const statement = (...entries) =>
  read(
    `<Document><BkToCstmrStmt><Stmt><Acct><Id><IBAN>DE1</IBAN></Id></Acct>${entries
      .map(
        (details) =>
          `<Ntry><Amt>5</Amt><CdtDbtInd>DBIT</CdtDbtInd><Sts>BOOK</Sts><NtryDtls>${details}</NtryDtls></Ntry>`,
      )
      .join('')}</Stmt></BkToCstmrStmt></Document>`,
  );
const detail = (reference, more = '') => `<TxDtls><Refs><EndToEndId>${reference}</EndToEndId></Refs>${more}</TxDtls>`;

test('a return inside a net debit is money coming back', () => {
  const { answers } = statement(
    detail('A', '<Amt>7</Amt>') +
      detail('B', '<Amt>2</Amt><CdtDbtInd>CRDT</CdtDbtInd><RtrInf><Rsn><Cd>AC04</Cd></Rsn></RtrInf>'),
  );
  expect(answers).toMatchObject([
    { reference: 'A', outcome: 'paid', amount: 7 },
    { reference: 'B', outcome: 'failed', reason: 'The account is closed (AC04)' },
  ]);
});

test('entries that name no payment are counted, not dropped', () => {
  expect(statement('', detail('NOTPROVIDED'), detail('A'))).toMatchObject({
    answers: [{ reference: 'A', amount: 5 }],
    remarks: [{ why: expect.stringMatching(/^2 of the booked entries/) }],
  });
});

test('a cancellation at the bank is told, and settles nothing', () => {
  const { answers, remarks } = read(`<Document><CstmrPmtStsRpt><OrgnlGrpInfAndSts>
    <OrgnlMsgId>M</OrgnlMsgId><GrpSts>CANC</GrpSts></OrgnlGrpInfAndSts></CstmrPmtStsRpt></Document>`);
  expect(answers).toMatchObject([{ outcome: 'accepted' }]);
  expect(remarks).toMatchObject([{ reference: 'M', why: expect.stringContaining('cancelled') }]);
});

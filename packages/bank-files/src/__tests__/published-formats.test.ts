// Against ISO 20022 schemas and banks' published samples, which are not ours to distribute.
import { existsSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { validateXML } from 'xmllint-wasm';
import { readBankReport, writePain001 } from '../index.ts';

const folder = new URL('../../../../../shared/data/bank-formats/', import.meta.url);
const load = (name) => readFileSync(new URL(name, folder));
const samples = existsSync(folder) ? JSON.parse(load('expected.json')) : [];
const ofType = (...types) => samples.filter(({ type }) => types.includes(type));

const transfer = (reference, payee, amount, payDate) => ({
  reference,
  payee,
  amount,
  payDate,
  isStaff: false,
  numbers: Array(40).fill('Nº 7 <&>'),
});
const transfers = [
  transfer(
    'A1',
    {
      name: 'Łódź Meble & Syn',
      bankCode: null,
      accountNumber: 'PL61109010140000071219812874',
      town: 'Łódź',
      country: 'PL',
    },
    12_050,
    '2027-03-01',
  ),
  transfer('A4', { name: 'Ankara', bankCode: null, accountNumber: 'TR330006100519786457841326' }, 5, '2027-03-01'),
  transfer('A2', { name: '東京', bankCode: 'COBADEFFXXX', accountNumber: 'DE89370400440532013000' }, 1, '2027-03-01'),
  transfer(
    'A3',
    { name: 'Long '.repeat(40), bankCode: null, accountNumber: 'GB33BUKB20201555555555' },
    99_999_999_999,
    '2027-03-04',
  ),
];

describe.skipIf(samples.length === 0)('published formats', () => {
  test.each(['EUR', 'JPY', 'KWD'])('our pain.001 in %s is valid', async (currency) => {
    const payer = {
      name: 'Café Ærø',
      bankCode: null,
      accountNumber: 'FR1420041010050500013M02606',
      originatorId: null,
    };
    const xml = writePain001({
      messageId: 'M1',
      createdAt: '2027-03-01T09:30:00',
      earlierToday: 0,
      currency,
      payer,
      transfers,
    });
    const { errors } = await validateXML({ xml, schema: String(load('xsd/pain.001.001.09.xsd')) });
    expect(errors).toEqual([]);
  });

  test.each(ofType('nacha'))('$file gives its returns and its changes', ({ file, returns = [], changes = [] }) => {
    const { answers, remarks } = readBankReport(load(file));
    const told = ({ code, originalTrace }) => [originalTrace, expect.stringContaining(`(${code})`)];
    expect(answers.map(({ reference, reason }) => [reference, reason])).toEqual(returns.map(told));
    expect(remarks.map(({ reference, why }) => [reference, why])).toEqual(changes.map(told));
  });

  test.each(ofType('status-report'))('$file gives each status', ({ file, payments = [], ...group }) => {
    const told = (about, reference, status, code) =>
      status
        ? [
            {
              about,
              reference,
              ...(status === 'RJCT'
                ? { outcome: 'failed', reason: expect.stringContaining(code ?? '') }
                : { outcome: 'accepted' }),
            },
          ]
        : [];
    expect(readBankReport(load(file)).answers).toMatchObject([
      ...payments.flatMap(({ transactions = [] }) =>
        transactions.flatMap(({ endToEndId, status, reason }) => told('payment', endToEndId, status, reason)),
      ),
      ...payments.flatMap(({ id, status, reason }) => told('batch', id, status, reason)),
      ...told('file', group.originalMessageId, group.groupStatus, group.groupReason),
    ]);
  });

  test.each(ofType('statement', 'notification'))('$file gives its debits and credits', ({ file, endToEndIds = [] }) => {
    const report = readBankReport(load(file));
    const answers = report.answers.filter(({ about }) => about === 'payment');
    expect(report.accounts).not.toEqual([]);
    expect(answers.map(({ reference }) => reference)).toEqual(endToEndIds);
    const entries = String(load(file)).split('<Ntry>');
    for (const { reference, outcome, amount } of answers) {
      const entry = entries.find((text) => text.includes(`<EndToEndId>${reference}<`));
      expect(outcome).toBe(/<CdtDbtInd>(\w+)/.exec(entry)[1] === 'DBIT' ? 'paid' : 'failed');
      const figures = [...entry.matchAll(/<Amt Ccy="\w+">([^<]+)/g)].map(([, figure]) => Number(figure));
      expect([undefined, ...figures]).toContain(amount);
    }
  });
});

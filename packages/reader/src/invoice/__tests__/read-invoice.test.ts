import { describe, expect, it } from 'vitest';
import { fold } from '../../values/index.ts';
import { readInvoice } from '../index.ts';
import { BUYER, generateInvoice, type Generated } from './generator.ts';
import { Printer } from './printer.ts';

const context = { companyName: BUYER, country: 'US', today: '2027-01-06', vendorNames: [] };

describe('generated invoices', () => {
  const samples = Array.from({ length: 300 }, (_, seed) => {
    const wanted = generateInvoice(seed + 1);
    return { seed: seed + 1, wanted, found: readInvoice(wanted.pages, context) };
  });
  const fields = samples.flatMap(({ seed, wanted, found }) =>
    (Object.keys(wanted.fields) as (keyof Generated['fields'])[]).map((field) => ({
      seed,
      field,
      found: found[field],
      wanted: wanted.fields[field],
      sure: found.evidence[field]?.sure,
    })),
  );
  const wrong = fields.filter(({ found, wanted }) => fold(String(found)) !== fold(String(wanted)));

  it('never marks a wrong value sure', () => expect(wrong.filter(({ sure }) => sure)).toEqual([]));

  it('reads 99% of the fields and is sure of 70%', () => {
    expect(wrong.length / fields.length).toBeLessThan(0.01);
    expect(fields.filter(({ sure }) => sure).length / fields.length).toBeGreaterThan(0.7);
  });

  it('reads the kind and every line', () => {
    for (const { seed, wanted, found } of samples)
      expect(found, `seed ${seed}`).toMatchObject({ kind: wanted.kind, lines: wanted.lines });
  });
});

describe('readInvoice', () => {
  const table = () =>
    new Printer()
      .line([40, 'Harbor Supply LLC'])
      .gap()
      .line([40, 'Item'], [-330, 'Qty'], [-440, 'Price'], [-560, 'Amount'])
      .line([40, 'Rope'], [-330, '4'], [-440, '30.00'], [-560, '120.00']);
  const withSums = (...sums: [string, string][]) =>
    readInvoice(
      sums.reduce((printer, [label, amount]) => printer.line([-440, label], [-560, amount]), table()).pages,
      context,
    );

  it('tells the total from an amount due that holds an earlier balance', () => {
    const found = withSums(
      ['Tax', '12.00'],
      ['Total', '132.00'],
      ['Previous balance', '50.00'],
      ['Amount due', '182.00'],
    );
    expect(found).toMatchObject({ total: 132, tax: 12, evidence: { total: { sure: true, page: 1 } } });
    expect(found.evidence.total?.box?.x).toBeCloseTo(530 / 600);
  });

  it('is unsure of a total that does not add up', () => {
    expect(withSums(['Tax', '12.00'], ['Total', '182.00'])).toMatchObject({
      total: 182,
      evidence: { total: { sure: false } },
    });
  });

  it('takes tax that the prices hold back out, so that lines and tax make the total', () => {
    expect(withSums(['Total', '120.00'], ['Including VAT 20%', '20.00'])).toMatchObject({
      total: 120,
      tax: 20,
      lines: [{ desc: 'Rope', qty: 4, unitPrice: 30 }, { unitPrice: -20 }],
    });
  });

  it('settles day and month from another date, and is unsure without one', () => {
    const dated = () => new Printer().line([40, 'Invoice date: 04/03/2026']);
    expect(readInvoice(dated().pages, context).evidence.issueDate?.sure).toBe(false);
    expect(readInvoice(dated().line([40, 'Due date: 18/03/2026']).pages, context)).toMatchObject({
      issueDate: '2026-03-04',
      evidence: { issueDate: { sure: true } },
    });
  });

  it('spells a known vendor as the company does', () => {
    const { pages } = new Printer('ocr').line([40, 'Harbor Suppiy LLC']);
    expect(readInvoice(pages, { ...context, vendorNames: ['Harbor Supply'] }).vendorName).toBe('Harbor Supply');
  });

  it('offers an IBAN only if its check digits hold', () => {
    const ibanOf = (text: string) => readInvoice(new Printer().line([40, text]).pages, context).iban;
    expect(ibanOf('IBAN DE89 3704 0044 0532 0130 00 BIC COBADEFF')).toBe('DE89370400440532013000');
    expect(ibanOf('IBAN DE89 3704 0044 0532 0130 01')).toBeUndefined();
  });

  it('reads a blank document as nothing', () => expect(readInvoice([], context).lines).toEqual([]));
});

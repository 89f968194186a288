import { describe, expect, it } from 'vitest';
import { readInvoice } from '../index.ts';
import { Printer, type Run } from './printer.ts';

/** Reads lines of text as they stand here: two spaces part the cells. */
function read(text: string) {
  const printer = new Printer();
  for (const line of text.split('\n'))
    printer.line(...[...line.matchAll(/\S+(?: \S+)*/g)].map(({ 0: cell, index }): Run => [index * 6, cell]));
  return readInvoice(printer.pages, { companyName: 'Quayside', country: 'US', today: '2027-01-06', vendorNames: [] });
}

const TABLE = `
    Item                              Qty        Price        Amount
    Rope                                4        30.00        120.00`;

describe('labels', () => {
  it('may be letter-spaced', () => {
    expect(read('D U E D A T E\nMay 10, 2026').dueDate).toBe('2026-05-10');
  });

  it('may wrap in a row of headings', () => {
    const found = read(`
      Tipo              Numero            Data              Codice
      documento         documento         documento         cliente
      TD01              FPA 12/26         16-02-2026        M5UX`);
    expect(found).toMatchObject({ number: 'FPA 12/26', issueDate: '2026-02-16' });
  });

  it('leave an order number in doubt where it may be the shop’s own', () => {
    expect(read('Bestellnummer: 302-1144').evidence.poNumber?.sure).toBe(false);
    expect(read('Ihre Bestellnummer: 302-1144').evidence.poNumber?.sure).toBe(true);
  });
});

describe('the seller', () => {
  const buyer = '\nMax Berger\nLindenstr. 4\n10969 Berlin\n\n\n\n';

  it.each([
    ['Verkauft von Hansa Versand GmbH', 'Hansa Versand GmbH'],
    ['Lumio SAS au capital de 10 000 euros, RCS Paris', 'Lumio SAS'],
  ])('is found in "%s"', (line, name) => expect(read(buyer + line).vendorName).toBe(name));

  it('may be named after a street, and is not its slogan', () => {
    expect(read('Mill Lane Bakery\nFresh every morning\n45 Harbor Way').vendorName).toBe('Mill Lane Bakery');
  });

  it('is not the bank that is to be paid', () => {
    expect(read('Pay to:\nHarbor Bank\nAccount name: Salford & Co.').vendorName).toBe('Salford & Co.');
  });
});

describe('sums', () => {
  it('are not taken from one row of a tax table', () => {
    const found = read(`${TABLE}
    Chain                               2        30.00         60.00
                                                 Gesamt       180.00

    Satz        Netto        MwSt.        Brutto
    20%        100.00        20.00        120.00
    10%         54.55         5.45         60.00`);
    expect(found).toMatchObject({ total: 180, tax: 25.45 });
  });

  it('may name the tax after its figure', () => {
    const found = read(`${TABLE}
                                      Total        £120.00 (includes £20.00 VAT)`);
    expect(found).toMatchObject({ total: 120, tax: 20 });
  });

  it('take the prices without tax where a table has both', () => {
    const found = read(`
    Item              Qty        Net price        Gross price        Amount
    Rope                4            25.00              30.00        120.00
                                                  VAT 20%             20.00
                                                  Total              120.00`);
    expect(found.lines).toMatchObject([{ qty: 4, unitPrice: 25 }]);
  });

  it('add up the taxes that a hotel lists night by night', () => {
    const night = `
    Room                                                      189.00
    State tax                                                  11.34
    City tax                                                   15.62`;
    const found = read(`${night.repeat(3)}
                                                 Total        647.88`);
    expect(found).toMatchObject({ total: 647.88, tax: 80.88 });
  });

  it('say what is left to pay after a deposit', () => {
    const found = read(`${TABLE}
                                                 Total        120.00
                                                 Deposit      -50.00
                                                 Balance due   70.00`);
    expect(found).toMatchObject({ total: 120, amountDue: 70 });
  });
});

import { describe, expect, it } from 'vitest';
import { cii, ubl } from '../../__tests__/documents.ts';
import { hasGaps } from '../fill-gaps.ts';
import { parseEInvoice, toReading } from '../index.ts';

const parse = (xml: string) => parseEInvoice(Buffer.from(xml));
const read = (xml: string) => toReading(parse(xml));

describe('UBL', () => {
  const plain = ubl().toString();
  const withNet = plain.replace('<b:TaxInclusiveAmount>', '<b:TaxExclusiveAmount>60</b:TaxExclusiveAmount>$&');

  it('is read inside a Peppol envelope', () => {
    const envelope = `<StandardBusinessDocument><StandardBusinessDocumentHeader/>${plain.replace(/<\?.*\?>/, '')}</StandardBusinessDocument>`;
    expect(read(envelope)).toEqual(read(plain));
  });

  it.each([
    ['SelfBilledInvoice', 'invoice'],
    ['SelfBilledCreditNote', 'credit_note'],
  ])('takes a %s for an %s', (root, kind) => expect(read(ubl({ root }).toString())).toMatchObject({ kind, total: 72 }));

  it('counts a tax total that is stated twice only once', () => {
    expect(read(withNet.replace('"SEK">130.00', '"EUR">12.00')).tax).toBe(12);
  });

  it('works out a tax that is not stated', () => {
    expect(read(withNet.replace(/<a:TaxTotal>.*/g, '')).tax).toBe(12);
  });

  it('leaves out a date that does not exist and an order reference that says there is none', () => {
    const reading = read(plain.replace('2026-04-15', '2026-02-30').replace('PO-0003', 'n/a'));
    expect([reading.dueDate, reading.poNumber]).toEqual([undefined, undefined]);
  });

  it('says what is left to pay after a prepayment', () => {
    const prepaid = plain.replace('<b:PayableAmount>', '<b:PrepaidAmount>50</b:PrepaidAmount>$&');
    expect(read(prepaid)).toMatchObject({ total: 72, amountDue: 22 });
  });

  it('is unsure of lines that do not make the total', () => {
    expect(read(plain).evidence.lines).toEqual({ sure: true });
    expect(read(plain.replace('72.00', '92.00')).evidence.lines).toEqual({ sure: false });
  });
});

describe('CII', () => {
  const line = (name: string, qty: number, amount?: number, status = 'DETAIL') => `<IncludedSupplyChainTradeLineItem>
    <AssociatedDocumentLineDocument><LineStatusReasonCode>${status}</LineStatusReasonCode></AssociatedDocumentLineDocument>
    <SpecifiedTradeProduct><Name>${name}</Name></SpecifiedTradeProduct>
    <SpecifiedLineTradeDelivery><BilledQuantity>${qty}</BilledQuantity></SpecifiedLineTradeDelivery>
    <SpecifiedLineTradeSettlement><SpecifiedTradeSettlementLineMonetarySummation>
      <LineTotalAmount>${amount ?? ''}</LineTotalAmount>
    </SpecifiedTradeSettlementLineMonetarySummation></SpecifiedLineTradeSettlement>
  </IncludedSupplyChainTradeLineItem>`;
  const withLines = (...lines: string[]) =>
    cii.toString().replace('<ApplicableHeaderTradeAgreement>', `${lines.join('')}$&`);

  it('bills neither headings, nor a group beside its members', () => {
    const xml = withLines(
      line('Hardware', 0, 0),
      line('Kit', 1, 100.5, 'GROUP'),
      line('Frame', 2, 100.5),
      line('Screws', 8, 4, 'INFORMATION'),
    );
    expect(read(xml).lines).toEqual([{ desc: 'Frame', qty: 2, unitPrice: 50.25 }]);
  });

  it('looks to the print for lines that have no prices', () => {
    const stated = { ...parse(withLines(line('Frame', 2))), poNumber: '7', dueDate: '2026-04-15' };
    expect(hasGaps(stated)).toBe(true);
  });
});

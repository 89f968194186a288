import { invoiceBody, joinPages, type InvoiceReading } from '@payables/domain';

import { readState, unsureFields } from '../documentReading';
import { blankForm, blankLine, bodyOf, differenceOf, valuesFromReading, withChanges } from '../invoiceForm';

const start = blankForm('USD');
const boards = { desc: 'Oak boards', qty: 3, unitPrice: 10.1 };
const reading: InvoiceReading = {
  vendorId: 'timber',
  number: 'T-7',
  total: 30.3,
  poId: 'po-1',
  lines: [{ ...boards, poLineId: 'line-1' }],
  evidence: { number: { sure: false }, total: { sure: true } },
};

describe('filling the form from a reading', () => {
  it('fills an untouched form, with its links to the PO', () => {
    expect(valuesFromReading(reading, start, start)).toEqual({
      vendorId: 'timber',
      number: 'T-7',
      total: 30.3,
      poId: 'po-1',
      lines: [{ ...boards, poLineId: 'line-1', accountCode: '' }],
    });
  });

  it('leaves typed fields and lines alone', () => {
    const typed = { ...start, number: 'mine', lines: [blankLine] };
    expect(valuesFromReading(reading, typed, start)).toEqual({ vendorId: 'timber', total: 30.3, poId: 'po-1' });
  });

  it("does not link another vendor's PO", () => {
    const values = valuesFromReading(reading, { ...start, vendorId: 'glass' }, start);
    expect(values.poId).toBeUndefined();
    expect(values.lines?.[0]?.poLineId).toBeNull();
  });

  it('marks an unsure field until it is changed', () => {
    const filled = { ...start, ...valuesFromReading(reading, start, start) };
    expect(unsureFields(reading, filled)).toEqual(['number']);
    expect(unsureFields(reading, { ...filled, number: 'T-1' })).toEqual([]);
  });

  it('puts unsure and missing fields first, but not one that was typed', () => {
    const filled = { ...start, ...valuesFromReading(reading, start, start) };
    expect(readState({ reading, spots: {} }, filled)).toMatchObject({ first: ['number', 'issueDate'] });
    expect(readState({ reading, spots: {} }, { ...filled, number: 'T-1' })).toMatchObject({ first: ['issueDate'] });
  });

  it("takes the server's reading of an arrived draft into untouched fields only", () => {
    const read = { ...start, ...valuesFromReading(reading, start, start) };
    expect(withChanges({ ...start, number: 'mine' }, start, read)).toEqual({ ...read, number: 'mine' });
    expect(withChanges({ ...start, vendorId: 'glass' }, start, read)).toMatchObject({
      poId: null,
      lines: [{ poLineId: null }],
    });
  });

  it('takes the heading from the first page, the total from the last and the lines from both', () => {
    const box = { x: 0.7, y: 0.8, width: 0.1, height: 0.02 };
    const last = { number: '2', total: 60.6, lines: [boards], evidence: { total: { sure: true, box } } };
    const joined = joinPages([
      { fileKey: 'a', reading },
      { fileKey: 'b', reading: last },
    ]);
    expect(joined.reading).toMatchObject({ number: 'T-7', total: 60.6, lines: [boards, boards] });
    expect(joined.spots.total).toEqual({ fileKey: 'b', page: 1, box });
  });

  it('passes over a figure on a last page of terms, and is sure of lines only when all of them add up', () => {
    const first = { ...reading, evidence: { lines: { sure: true } } };
    const join = (last: InvoiceReading) =>
      joinPages([first, last].map((page, index) => ({ fileKey: String(index), reading: page }))).reading;
    expect(join({ total: 25, tax: 0, evidence: {} })).toMatchObject({
      total: 30.3,
      evidence: { lines: { sure: true } },
    });
    expect(join({ total: 99, lines: [boards], evidence: {} })).toMatchObject({
      total: 99,
      evidence: { lines: { sure: false } },
    });
  });
});

describe('the figures of the form', () => {
  const form = { ...start, lines: [{ ...blankLine, ...boards }], tax: 2 };

  it('takes a blank total to be lines plus tax, exactly', () => {
    expect(bodyOf(form, 'USD').total).toBe(32.3);
  });

  it('finds a difference only beyond a cent a line', () => {
    expect([32.31, 40, 30].map((total) => differenceOf({ ...form, total }))).toEqual([0, 7.7, -2.3]);
  });

  it('lets a blank draft be saved, but not a line without a price', () => {
    expect(invoiceBody.safeParse(bodyOf(start, 'USD')).success).toBe(true);
    const { error } = invoiceBody.safeParse(bodyOf({ ...start, lines: [blankLine] }, 'USD'));
    expect(error?.issues.map(({ path }) => path.join('.'))).toEqual(['lines.0.unitPrice']);
  });
});

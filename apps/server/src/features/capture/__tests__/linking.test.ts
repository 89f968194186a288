import { describe, expect, it } from 'vitest';
import { type CandidateOrder, findOrderByLines, printedSequence } from '../find-order.ts';
import { findVendor } from '../find-vendor.ts';
import { linkLines } from '../link-lines.ts';

const line = (desc: string, qty: number, unitPrice: number) => ({ desc, qty, unitPrice });
const order = (id: string, lines: ReturnType<typeof line>[], billed = {}): CandidateOrder => ({
  id,
  number: id,
  vendorId: 'vendor',
  currency: 'USD',
  billed,
  lines: lines.map((ordered, index) => ({ ...ordered, id: `${id}${index}`, accountCode: null })),
});
const linkedIds = (...input: Parameters<typeof linkLines>) => linkLines(...input).map((link) => link?.ordered.id);

describe('finding the vendor', () => {
  const vendors = ['Harbour Timber Ltd', 'Harbour Tiles Ltd', 'Müller & Söhne GmbH', 'Larkfield'].map((name) => ({
    name,
  }));

  it.each([
    ['HARBOUR TIMBER LIMITED', 'Harbour Timber Ltd', true],
    ['Muller & S0hne', 'Müller & Söhne GmbH', true],
    ['Harbour Tirnber Ltd.', 'Harbour Timber Ltd', false],
    ['Larkfield Catering Supplies', 'Larkfield', false],
  ])('takes %s for %s', (printed, name, sure) => {
    expect(findVendor(printed, vendors)).toEqual({ vendor: { name }, sure });
  });

  it.each(['Harbour Freight Ltd', 'Ltd', ''])('takes "%s" for nobody', (printed) => {
    expect(findVendor(printed, vendors)).toBeUndefined();
  });

  it('leaves two vendors of one name to a person', () => {
    expect(findVendor('Larkfield', [{ name: 'Larkfield Inc' }, { name: 'Larkfield GmbH' }])).toBeUndefined();
  });
});

describe('linking lines', () => {
  const timber = order('a', [line('Oak plank 2 m', 10, 14), line('Oak plank 3 m', 4, 21), line('Wood glue', 2, 6.5)]);

  it('pairs lines in any order and leaves freight and discounts alone', () => {
    const billed = [
      line('Glue, wood', 2, 6.5),
      line('OAK PLANK 3M', 4, 21),
      line('Freight', 1, 14),
      line('Oak plank 2 m', 1, -5),
    ];
    expect(linkedIds(billed, timber)).toEqual(['a2', 'a1', undefined, undefined]);
  });

  it('links an overpriced line, so that the match can show it', () => {
    expect(linkedIds([line('Wood glue', 3, 9)], timber)).toEqual(['a2']);
  });

  it('links other wording by price and quantity, and a line billed in parts', () => {
    const billed = [line('SKU 88-112', 4, 21), line('Oak plank 2 m', 6, 14), line('Oak plank 2 m', 3, 14)];
    expect(linkedIds(billed, order('a', [line('Oak plank 2 m', 10, 14), line('Beam', 4, 21)]))).toEqual([
      'a1',
      'a0',
      'a0',
    ]);
  });
});

describe('finding the order', () => {
  const paper = [line('Copy paper A4', 20, 4.5)];

  it.each([
    ['PO-0007', 7],
    ['P0-0007', 7],
    ['po 7', 7],
    ['7', 7],
    ['2024/7', undefined],
    ['SO-7', undefined],
  ])('reads %s as order %s', (printed, sequence) => expect(printedSequence(printed)).toBe(sequence));

  it('is sure of the only order that fits', () => {
    const found = findOrderByLines(paper, [order('a', [line('Toner', 1, 80)]), order('b', paper)]);
    expect(found).toMatchObject({ order: { id: 'b' }, sure: true });
  });

  it('takes the oldest unbilled of repeat orders, without being sure', () => {
    const found = findOrderByLines(paper, [order('a', paper, { a0: 20 }), order('b', paper), order('c', paper)]);
    expect(found).toMatchObject({ order: { id: 'b' }, sure: false });
  });

  it('finds none where nothing fits', () => {
    expect(findOrderByLines(paper, [order('a', [line('Toner', 1, 80)])])).toBeUndefined();
  });
});

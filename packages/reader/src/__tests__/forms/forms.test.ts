import { describe, expect, it } from 'vitest';
import { scoreFamily } from './score.ts';

describe.each(['invoices-a', 'receipts-a'])('the layouts of %s', (family) => {
  const score = scoreFamily(family, 10);

  it('marks no wrong value sure', () => expect(score.misses.filter(({ sure }) => sure)).toEqual([]));

  it('reads 98% of the fields and is sure of most', () => {
    expect(score.fields).toBeGreaterThan(0.98);
    expect(score.sure).toBeGreaterThan(0.55);
  });

  it.runIf(family.startsWith('invoices'))('reads 97% of the lines', () => expect(score.lines).toBeGreaterThan(0.97));
});

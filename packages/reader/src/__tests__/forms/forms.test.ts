import { describe, expect, it } from 'vitest';
import { scoreFamily } from './score.ts';

describe.each(['a', 'b', 'c'].flatMap((letter) => [`invoices-${letter}`, `receipts-${letter}`]))(
  'the layouts of %s',
  (family) => {
    const score = scoreFamily(family, 10);

    it('marks no wrong value sure', () => expect(score.misses.filter(({ sure }) => sure)).toEqual([]));

    it('reads 98% of the fields and is sure of most', () => {
      expect(score.fields).toBeGreaterThan(0.98);
      expect(score.sure).toBeGreaterThan(0.5);
    });

    it.runIf(family.startsWith('invoices'))('reads 95% of the lines', () => expect(score.lines).toBeGreaterThan(0.95));
  },
);

import { foldText } from '@payables/domain';
import { LRUCache } from 'lru-cache';
import { outline, overlap, skeleton } from './likeness.ts';

const LEGAL_FORMS =
  /^the\b|\b(?:inc|incorporated|llc|llp|ltd|limited|plc|corp|corporation|co|company|gmbh|ag|kg|sa|sas|sarl|sl|srl|spa|bv|nv|pty|pvt)\b/g;
const MIN_LIKENESS = 0.72;
/** A runner-up this close leaves the choice to a person. */
const MIN_LEAD = 0.05;

const tradingName = (name: string) => foldText(name).replaceAll('.', '').replace(LEGAL_FORMS, '').trim() || name;

/** A name is compared with every vendor's, and working theirs out again is most of the cost. */
const nameForms = new LRUCache<string, { letters: string; trading: string; shape: ReturnType<typeof outline> }>({
  max: 10_000,
  memoMethod: (name) => ({ letters: skeleton(name), trading: tradingName(name), shape: outline(tradingName(name)) }),
});

function scoreName(printed: string, known: string): number {
  const [read, stored] = [nameForms.memo(printed), nameForms.memo(known)];
  if (read.letters === stored.letters) return 1;
  // People store "Northwind" for "Northwind Traders International".
  const isShortForm = stored.trading.length >= 5 && read.trading.startsWith(`${stored.trading} `);
  return Math.max(0.94 * overlap(read.shape, stored.shape), isShortForm ? MIN_LIKENESS : 0);
}

/** Equal for names that differ only in case, spacing or legal form. */
export const vendorKey = (name: string) => tradingName(name).replace(/[^\p{L}\p{N}]/gu, '') || name;

export const isSameVendor = (first: string, second: string) =>
  Math.max(scoreName(first, second), scoreName(second, first)) >= MIN_LIKENESS;

/** The vendor that a printed name means, whatever its case, legal form or a misread letter. */
export function findVendor<Vendor extends { name: string }>(printed: string, vendors: Vendor[]) {
  const [best, next] = vendors
    .map((vendor) => ({ vendor, score: scoreName(printed, vendor.name) }))
    .sort((a, b) => b.score - a.score);
  if (!best || best.score < MIN_LIKENESS || best.score - (next?.score ?? 0) < MIN_LEAD) return undefined;
  return { vendor: best.vendor, sure: best.score >= 0.94 };
}

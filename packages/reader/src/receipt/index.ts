import type { ReceiptReading } from '@payables/domain';
import { evidenceOf } from '../invoice/evidence.ts';
import { layOut } from '../invoice/layout.ts';
import type { WordPage } from '../page.ts';
import { detectCurrency } from '../values/index.ts';
import { readAmount } from './amount.ts';
import { readDate } from './date.ts';
import { readMerchant } from './merchant.ts';

export interface ReceiptContext {
  country: string;
  today: string;
}

/** Reads a till receipt from the words on its pages. A field that was not found is left out. */
export function readReceipt(pages: WordPage[], context: ReceiptContext): ReceiptReading {
  const sheet = layOut(pages);
  const detected = detectCurrency(sheet.text, context.country, sheet.scanned);
  const findings = Object.entries({
    merchant: readMerchant(sheet),
    date: readDate(sheet, context, detected?.sure ? detected.code : undefined),
    amount: readAmount(sheet),
    currency: detected && { value: detected.code, sure: detected.sure },
  }).flatMap(([field, finding]) => (finding ? [{ field, finding }] : []));
  return {
    ...Object.fromEntries(findings.map(({ field, finding }) => [field, finding.value])),
    evidence: Object.fromEntries(findings.map(({ field, finding }) => [field, evidenceOf(sheet, finding)])),
  };
}

import type { ReceiptReading } from '@payables/domain';
import { layOut, type Sheet } from '../invoice/layout.ts';
import type { Finding } from '../invoice/types.ts';
import type { Page } from '../page.ts';
import { detectCurrency } from '../values/index.ts';
import { readAmount } from './amount.ts';
import { readDate } from './date.ts';
import { readMerchant } from './merchant.ts';

export interface ReceiptContext {
  country: string;
  today: string;
}

function evidenceOf({ pages }: Sheet, { sure, place }: Finding<unknown>) {
  const page = place && pages[place.page];
  if (!place || !page) return { sure };
  const { x, y, width, height } = place.box;
  const box = { x: x / page.width, y: y / page.height, width: width / page.width, height: height / page.height };
  return { sure, page: place.page + 1, box };
}

/** Reads a till receipt from the words on its pages. A field that was not found is left out. */
export function readReceipt(pages: Page[], context: ReceiptContext): ReceiptReading {
  const sheet = layOut(pages);
  const detected = detectCurrency(sheet.text, context.country);
  const findings = Object.entries({
    merchant: readMerchant(sheet),
    date: readDate(sheet, context),
    amount: readAmount(sheet),
    currency: detected && { value: detected.code, sure: detected.sure },
  }).flatMap(([field, finding]) => (finding ? [{ field, finding }] : []));
  return {
    ...Object.fromEntries(findings.map(({ field, finding }) => [field, finding.value])),
    evidence: Object.fromEntries(findings.map(({ field, finding }) => [field, evidenceOf(sheet, finding)])),
  };
}

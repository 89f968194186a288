/** An e-invoice as its XML states it, whatever the syntax. Signs are still the sender's. */
export interface StatedInvoice {
  isCreditNote: boolean;
  seller?: string;
  buyer?: string;
  number?: string;
  issueDate?: string;
  dueDate?: string;
  currency?: string;
  poNumber?: string;
  iban?: string;
  /** Usually one. Some senders state one for each tax, and some the same one twice. */
  taxTotals: number[];
  net?: number;
  total?: number;
  prepaid?: number;
  amountDue?: number;
  lines: StatedLine[];
  /** Charges, and as negative amounts allowances, on the invoice as a whole. */
  adjustments: { desc: string; amount: number }[];
}

export interface StatedLine {
  desc?: string;
  qty?: number;
  unitPrice?: number;
  amount?: number;
}

/** Headings and remarks are sent as lines too, with no price, or with nothing billed. */
export const pricedLines = ({ lines }: StatedInvoice): StatedLine[] =>
  lines.filter(({ qty, unitPrice, amount }) => (amount ?? unitPrice) !== undefined && (qty !== 0 || Boolean(amount)));

/** The credit notes among the document types of UNTDID 1001. */
export const isCreditCode = (code = '') =>
  ['81', '83', '261', '262', '296', '308', '381', '396', '420', '458', '532'].includes(code);

export function adjustment(indicator: string | undefined, reason: string | undefined, amount = 0) {
  const isCharge = indicator === 'true' || indicator === '1';
  return { desc: reason ?? (isCharge ? 'Charge' : 'Discount'), amount: isCharge ? amount : -amount };
}

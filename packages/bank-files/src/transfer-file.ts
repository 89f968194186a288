import type { Day, Money } from '@payables/domain';

export interface Party {
  name: string;
  bankCode: string | null;
  accountNumber: string;
  town?: string | null;
  country?: string | null;
}

export interface Transfer {
  /** The trace number or EndToEndId. */
  reference: string;
  payee: Party;
  isStaff: boolean;
  amount: Money;
  payDate: Day;
  /** The invoice numbers. */
  remittance: string;
}

export interface TransferFile {
  messageId: string;
  createdAt: string;
  /** How many files this account made earlier on the same day. */
  earlierToday: number;
  currency: string;
  payer: Party & { originatorId: string | null };
  transfers: Transfer[];
}

// Letters that Unicode does not split into a base and an accent.
const PLAIN: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  Æ: 'AE',
  œ: 'oe',
  Œ: 'OE',
  ø: 'o',
  Ø: 'O',
  ł: 'l',
  Ł: 'L',
  đ: 'd',
  Đ: 'D',
  ð: 'd',
  Ð: 'D',
  þ: 'th',
  Þ: 'Th',
  ı: 'i',
  '&': '+',
  '’': "'",
};

/** Text in the restricted Latin set of SEPA, which ACH takes too. */
export const bankText = (text: string, length: number) =>
  text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replace(/[^A-Za-z0-9/?:().,'+ -]/gu, (character) => PLAIN[character] ?? ' ')
    .replace(/\s+/g, ' ')
    .trim()
    .slice(0, length) || 'NOTPROVIDED';

export function batchBy(transfers: Transfer[], keyOf: (transfer: Transfer) => string) {
  const batches = new Map<string, [Transfer, ...Transfer[]]>();
  for (const transfer of transfers) {
    const batch = batches.get(keyOf(transfer));
    if (batch) batch.push(transfer);
    else batches.set(keyOf(transfer), [transfer]);
  }
  return [...batches.values()];
}

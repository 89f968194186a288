import type { MinorUnits, Repeat } from '@payables/domain';

export interface InflowRow {
  id: string;
  name: string;
  sourceAccountId: string;
  /** In the account's currency. */
  amount: MinorUnits;
  firstDate: string;
  repeat: Repeat;
  lastDate: string | null;
  createdAt: string;
}

/** Keyed by a source account's id, or by the company's for all accounts together. */
export interface CashMinimumRow {
  id: string;
  minimum: MinorUnits;
  /** The first day under it, as of the last sweep. */
  alertedDay: string | null;
}

import type { MinorUnits, StatementChoices } from '@payables/domain';
import type { Json } from '../json.ts';

export interface CardTransactionRow {
  id: string;
  cardLast4: string;
  date: string;
  merchant: string;
  amount: MinorUnits;
  currency: string;
  receiptId: string | null;
}

/** The answers given for a card's earlier statements. */
export interface CardHabitRow {
  id: string;
  cardLast4: string;
  choices: Json<StatementChoices>;
}

import { MAX_STATEMENT_ROWS, type StatementChoices, type StatementResult, type StatementRow } from '@payables/domain';

export interface Statement extends Pick<StatementResult, 'leftOut' | 'spending'> {
  rows: StatementRow[];
}

/** `choice` names the answer that would make the file readable. */
export class UnreadableStatement extends Error {
  constructor(
    message: string,
    readonly choice?: keyof StatementChoices,
  ) {
    super(message);
  }
}

export function limitRows(count: number) {
  if (count > MAX_STATEMENT_ROWS)
    throw new UnreadableStatement('This statement has over 50,000 rows. Export a shorter period.');
}

export const tidyMerchant = (text: string) => text.replace(/\s+/g, ' ').trim().slice(0, 200) || 'No description';

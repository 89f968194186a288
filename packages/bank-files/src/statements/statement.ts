import { MAX_STATEMENT_ROWS, type StatementResult, type StatementRow } from '@payables/domain';
import { UnreadableFile } from '../table.ts';

export interface Statement extends Pick<StatementResult, 'leftOut'> {
  /** A row has a currency only where the file names one. */
  rows: (Omit<StatementRow, 'currency'> & { currency?: string })[];
}

export const TOO_LONG = 'This statement has over 50,000 rows. Export a shorter period.';

export function limitRows(count: number) {
  if (count > MAX_STATEMENT_ROWS) throw new UnreadableFile(TOO_LONG);
}

const tidy = (text: string, most: number) => text.replace(/\s+/g, ' ').trim().slice(0, most);

export const tidyMerchant = (text: string) => tidy(text, 200) || 'No description';

export const leftOutRow = (row: number, cells: string[], cause: string) => ({
  row,
  text: `${tidy(cells.join(' '), 120)} · ${cause}`,
});

/** A file of which nothing can be read is refused, with the cause of its first row. */
export function requireRows(statement: Statement) {
  const [first] = statement.leftOut;
  if (statement.rows.length > 0) return statement;
  throw new UnreadableFile(
    first ? `No transaction could be read. Row ${first.row}: ${first.text}` : 'This file holds no transactions.',
  );
}

import { MAX_STATEMENT_ROWS, type StatementResult, type StatementRow } from '@payables/domain';
import { UnreadableFile } from '../table.ts';

export interface Statement extends Pick<StatementResult, 'leftOut' | 'spending'> {
  rows: StatementRow[];
}

export function limitRows(count: number) {
  if (count > MAX_STATEMENT_ROWS)
    throw new UnreadableFile('This statement has over 50,000 rows. Export a shorter period.');
}

export const tidyMerchant = (text: string) => text.replace(/\s+/g, ' ').trim().slice(0, 200) || 'No description';

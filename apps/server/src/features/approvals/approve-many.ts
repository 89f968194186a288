import type { BulkResult, ItemKind } from '@payables/domain';
import { sql } from 'kysely';
import { broken, Refusal } from '#platform/errors';
import type { Tx } from '#platform/write';
import { approveItem } from './decide-item.ts';
import type { ItemTypes } from './item-type.ts';
import { currentWarnings } from './submit-item.ts';

/** One item's refusal undoes that item alone. */
export async function approveMany(tx: Tx, types: ItemTypes, items: { id: string; kind: ItemKind; version: number }[]) {
  const results: BulkResult['results'] = [];
  for (const { id, kind, version } of items) {
    const type = types[kind];
    await sql`savepoint item`.execute(tx.db);
    try {
      const row = await type.load(tx, id);
      if (type.exceptions?.matchStatus(row) === 'exception' || (await currentWarnings(tx, type, row)).length > 0) {
        throw broken('needs_review', `This ${type.noun} has exceptions or warnings. Open it to decide.`);
      }
      await approveItem(tx, type, id, version);
      results.push({ id, approved: true, reasons: [] });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      await sql`rollback to savepoint item`.execute(tx.db);
      results.push({ id, approved: false, reasons: error.reasons });
    }
  }
  return { results };
}

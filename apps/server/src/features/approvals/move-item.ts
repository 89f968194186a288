import { updateRow } from '#platform/database/rows';
import type { ItemRow } from '#platform/database/tables/index';
import { broken, forbidden } from '#platform/errors';
import type { Scope } from '#platform/scope';
import type { Tx } from '#platform/write';
import type { ItemType } from './item-type.ts';

/** Gives the item a new status and version, and lets its own feature follow up. */
export async function moveItem(tx: Tx, type: ItemType, row: ItemRow<string>, status: string) {
  const moved = { status: status as 'draft', version: row.version + 1, fxRate: row.fxRate };
  await updateRow(tx, type.table, row.id, moved);
  await type.afterChange?.(tx, { ...row, ...moved });
}

export function requireEditor(scope: Scope, type: ItemType, row: ItemRow<string>) {
  if (type.mayEdit?.(scope, row) === false) throw forbidden(`Only its author can change this ${type.noun}.`);
}

export const notPending = (type: ItemType) => broken('not_pending', `This ${type.noun} is not waiting for a decision.`);

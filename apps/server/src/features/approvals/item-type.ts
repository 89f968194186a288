import type { Approvable, ItemKind, MatchStatus, Permission, Warning } from '@payables/domain';
import type * as z from 'zod';
import type { ItemRow } from '#platform/database/tables/index';
import type { Scope } from '#platform/scope';
import type { Tx } from '#platform/write';

/** What approvals need to know about invoices, POs or expenses. Approvals store `status`, `version` and `fxRate`. */
export interface ItemType<Row extends ItemRow<string> = ItemRow<string>> {
  kind: ItemKind;
  table: 'invoices' | 'purchaseOrders' | 'expenses';
  /** In a sentence: "this invoice". */
  noun: string;
  /** Who may submit and recall. */
  access: Permission;
  schema: z.ZodType<Approvable>;
  pendingStatus: Row['status'];
  rejectedStatus: Row['status'];
  /** Throws 404 for an item that the caller may not see. */
  load(scope: Scope, id: string): Promise<Row>;
  /** The whole record, as the API answers it. */
  read(scope: Scope, id: string): Promise<Approvable>;
  /** For lists and alerts: the vendor or person, and the number or category. */
  describe(scope: Scope, row: Row): Promise<{ title: string; subtitle: string }>;
  /** Narrows `access` to particular people. */
  mayEdit?(scope: Scope, row: Row): boolean;
  /** Throws if the item is not fit to submit. */
  checkSubmit?(tx: Tx, row: Row): Promise<void>;
  warnings?(scope: Scope, row: Row): Promise<Warning[]>;
  /** Runs after each change of status, with the row as it is now stored. */
  afterChange?(tx: Tx, row: Row): Promise<void>;
  /** For items that can have exceptions. An approved item with open ones is on hold. */
  exceptions?: {
    /** Brings the stored exceptions up to date. */
    recheck(tx: Tx, row: Row): Promise<Row>;
    matchStatus(row: Row): MatchStatus;
    areOpen(row: Row): boolean;
    override(tx: Tx, row: Row): Promise<void>;
  };
}

export type ItemTypes = Record<ItemKind, ItemType>;

export const isEditable = (row: ItemRow<string>) => row.status === 'draft' || row.status === 'rejected';

export const isHeld = (type: ItemType, row: ItemRow<string>) =>
  (row.status === 'approved' || row.status === 'scheduled') && type.exceptions?.areOpen(row) === true;

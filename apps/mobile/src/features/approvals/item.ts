import type { Approvable, Invoice, ItemKind } from '@payables/domain';

/** An invoice, PO or expense. Only an invoice can have exceptions. */
export type Item = Approvable & Partial<Pick<Invoice, 'needsOverride' | 'onHold' | 'exceptions'>>;

export interface ItemProps {
  kind: ItemKind;
  item: Item;
}

export const KIND_LABELS: Record<ItemKind, string> = {
  invoice: 'Invoice',
  purchase_order: 'Purchase order',
  expense: 'Expense',
};

/** "Ana", "Ana or Ben", "Ana, Ben or Cy": any one holder may decide. */
export function nameHolders({ holders }: Pick<Approvable, 'holders'>) {
  const names = holders.map(({ name }) => name);
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' or ');
}

import type { Approvable, Invoice, ItemKind } from '@payables/domain';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PillProps } from '@/components';

/** An invoice, PO or expense. Only an invoice can have exceptions. */
export type Item = Approvable & Partial<Pick<Invoice, 'needsOverride' | 'onHold' | 'exceptions'>>;

export interface ItemProps {
  kind: ItemKind;
  item: Item;
}

export const MATCH_PILLS = {
  matched: { label: 'Matched', tone: 'good', icon: Check },
  exception: { label: 'Exception', tone: 'bad', icon: TriangleAlert },
} satisfies Record<string, PillProps>;

/** "Ana", "Ana or Ben", "Ana, Ben or Cy": any one holder may decide. */
export function nameHolders({ holders }: Pick<Approvable, 'holders'>) {
  const names = holders.map(({ name }) => name);
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' or ');
}

import type { PurchaseOrder } from '@payables/domain';
import type { ReactNode } from 'react';
import { Loaded, PageFrame } from '@/components';
import { useSettled } from '@/data';
import { useOrderQuery } from '@/data/endpoints/orders';

interface Props {
  id: string;
  title: string;
  children: (order: PurchaseOrder) => ReactNode;
}

/** Holds a form's page until the PO that it starts from has loaded. */
export function WithOrder({ id, title, children }: Props) {
  const query = useOrderQuery(id);
  if (useSettled(query) && query.currentData) return children(query.currentData);
  return (
    <PageFrame title={title} nav="close">
      <Loaded query={{ ...query, data: undefined }}>{() => null}</Loaded>
    </PageFrame>
  );
}

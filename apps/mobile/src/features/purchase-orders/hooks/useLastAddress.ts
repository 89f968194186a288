import type { OrderBody } from '@payables/domain';
import { useEffect } from 'react';
import { useWatch, type Control, type UseFormSetValue } from 'react-hook-form';
import { useOrderSuggestionsQuery } from '@/data/endpoints/orders';

/** Starts a new PO with the address that the last one went to. An address that is typed or cleared is left alone. */
export function useLastAddress(control: Control<OrderBody>, setValue: UseFormSetValue<OrderBody>) {
  const isUnset = useWatch({ control, name: 'deliveryAddress' }) === undefined;
  const last = useOrderSuggestionsQuery('', { skip: !isUnset }).data?.deliveryAddress;
  useEffect(() => {
    if (isUnset && last) setValue('deliveryAddress', last);
  }, [isUnset, last, setValue]);
}

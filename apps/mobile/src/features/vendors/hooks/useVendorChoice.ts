import { foldText, type Vendor } from '@payables/domain';
import { itemsOf, showFailure, useMe } from '@/data';
import { useCreateVendorMutation } from '@/data/endpoints/vendors';
import { useVendorSearch } from './useVendorSearch';

interface Options {
  currency?: string | null;
  onPick: (vendor: Vendor) => void;
}

export function useVendorChoice({ currency, onPick }: Options) {
  const { company } = useMe();
  const { search, setSearch, query } = useVendorSearch();
  const [createVendor, { isLoading: adding }] = useCreateVendorMutation();
  const found = itemsOf(query.data);
  const name = search.trim();
  // Waits for the search, or a quick tap would add a vendor that is already on file.
  const isNew = !!query.currentData && !found.some((vendor) => foldText(vendor.name) === foldText(name));
  return {
    search,
    setSearch,
    query,
    vendors: found.filter((vendor) => vendor.active),
    newName: isNew ? name : '',
    adding,
    add: () =>
      createVendor({ name, currency: currency || company.baseCurrency })
        .unwrap()
        .then(onPick, showFailure),
  };
}

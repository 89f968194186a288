import type { Vendor } from '@payables/domain';
import { useState } from 'react';
import { flash } from '@/components';
import { showFailure } from '@/data';
import { useUpdateVendorMutation } from '@/data/endpoints/vendors';

export function useBankRemoval({ id }: Vendor) {
  const [visible, setVisible] = useState(false);
  const [updateVendor, { isLoading }] = useUpdateVendorMutation();
  const onConfirm = async () => {
    const { error } = await updateVendor({ id, bankCode: null, accountNumber: null });
    if (error) return showFailure(error);
    setVisible(false);
    flash.success('Bank details removed');
  };
  return { visible, loading: isLoading, ask: () => setVisible(true), onConfirm, onClose: () => setVisible(false) };
}

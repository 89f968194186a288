import { zodResolver } from '@hookform/resolvers/zod';
import type { Vendor } from '@payables/domain';
import { useForm, useWatch } from 'react-hook-form';
import { flash } from '@/components';
import { showFailure, useMe } from '@/data';
import { useCreateVendorMutation, useUpdateVendorMutation } from '@/data/endpoints/vendors';
import { useLeaving } from '@/navigation/useLeaving';
import { toVendorBody, toVendorForm, vendorFormSchema } from '../vendorForm';

export function useVendorEditor(vendor: Vendor | undefined) {
  const { company } = useMe();
  const [createVendor] = useCreateVendorMutation();
  const [updateVendor] = useUpdateVendorMutation();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(vendorFormSchema),
    defaultValues: toVendorForm(vendor, company.baseCurrency),
  });
  const [name, email] = useWatch({ control, name: ['name', 'email'] });
  const { left, leave } = useLeaving();
  const save = handleSubmit(async (form) => {
    const body = toVendorBody(form);
    try {
      const saved = await (vendor ? updateVendor({ id: vendor.id, ...body }) : createVendor(body)).unwrap();
      const waits = saved.bankChange && body.accountNumber;
      flash.success(waits ? 'Saved. The bank details wait for a second person.' : 'Vendor saved');
      leave();
    } catch (error) {
      showFailure(error, setError);
    }
  });
  // A vendor on file is looked at again only once its name or email changes.
  const isKnown = name === vendor?.name && email === (vendor.email ?? '');
  return {
    control,
    typed: isKnown ? null : { name, email },
    unsaved: formState.isDirty && !left,
    save,
    saving: formState.isSubmitting,
  };
}

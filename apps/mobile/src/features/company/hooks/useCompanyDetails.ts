import { zodResolver } from '@hookform/resolvers/zod';
import { companyBody } from '@payables/domain';
import { useForm } from 'react-hook-form';
import { flash } from '@/components';
import { showFailure, useMe } from '@/data';
import { useUpdateCompanyMutation } from '@/data/endpoints/company';

export function useCompanyDetails() {
  const { id, name, country, baseCurrency, timeZone } = useMe().company;
  const [updateCompany, update] = useUpdateCompanyMutation();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(companyBody),
    defaultValues: { name, country, baseCurrency, timeZone },
  });
  const save = handleSubmit(async (values) => {
    const { error } = await updateCompany({ id, ...values });
    if (error) showFailure(error, setError);
    else flash.success('Company details saved');
  });
  return { control, busy: update.isLoading, save };
}

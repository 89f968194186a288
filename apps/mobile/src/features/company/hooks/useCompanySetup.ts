import { zodResolver } from '@hookform/resolvers/zod';
import { companyBody, isCurrency } from '@payables/domain';
import { useForm } from 'react-hook-form';
import { showFailure, signOut } from '@/data';
import { useCreateCompanyMutation } from '@/data/endpoints/company';
import { deviceRegion } from '@/platform/region';
import countryNames from '../countries.json';

function firstGuess() {
  const { country, currency, timeZone } = deviceRegion();
  return {
    name: '',
    country: country && country in countryNames ? country : 'US',
    baseCurrency: currency && isCurrency(currency) ? currency : 'USD',
    timeZone: timeZone ?? 'UTC',
  };
}

export function useCompanySetup() {
  const [createCompany, creation] = useCreateCompanyMutation();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(companyBody),
    defaultValues: firstGuess(),
  });
  return {
    control,
    busy: creation.isLoading,
    submit: handleSubmit((values) =>
      createCompany(values)
        .unwrap()
        .catch((error: unknown) => showFailure(error, setError)),
    ),
    signOut,
  };
}

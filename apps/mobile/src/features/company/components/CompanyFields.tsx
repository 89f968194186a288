import { type companyBody } from '@payables/domain';
import type { Control } from 'react-hook-form';
import type * as z from 'zod';
import { PickField, TextField } from '@/components';
import { currencyChoices } from '@/format';
// Hermes has no Intl.DisplayNames.
import countryNames from '../countries.json';

export const countries = Object.entries(countryNames).map(([value, label]) => ({ value, label }));

export function CompanyFields({ control }: { control: Control<z.infer<typeof companyBody>> }) {
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Company name"
        autoCapitalize="words"
        autoComplete="organization"
      />
      <PickField control={control} name="country" label="Country" options={countries} />
      <PickField
        control={control}
        name="baseCurrency"
        label="Base currency"
        hint="Totals and approval limits use it. It is fixed once you have a document."
        options={currencyChoices}
      />
      <TextField
        control={control}
        name="timeZone"
        label="Time zone"
        hint="Decides when an invoice becomes overdue."
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}

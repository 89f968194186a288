import Building from 'lucide-react-native/icons/building';
import { Button, PickField, TextField } from '@/components';
import { WelcomePage } from '@/features/auth';
import { useCompanySetup } from '../hooks/useCompanySetup';

export function CompanySetupScreen() {
  const { control, countries, currencies, busy, submit, signOut } = useCompanySetup();
  return (
    <WelcomePage icon={Building} headline="Set up your company" subline="You become its admin.">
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
        options={currencies}
      />
      <TextField
        control={control}
        name="timeZone"
        label="Time zone"
        hint="Decides when an invoice becomes overdue."
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button label="Create company" loading={busy} onPress={submit} />
      <Button label="Sign out" variant="text" size="small" onPress={signOut} />
    </WelcomePage>
  );
}

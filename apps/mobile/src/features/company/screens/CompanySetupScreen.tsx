import Building from 'lucide-react-native/icons/building';
import { Button } from '@/components';
import { WelcomePage } from '@/features/auth';
import { CompanyFields } from '../components/CompanyFields';
import { useCompanySetup } from '../hooks/useCompanySetup';

export function CompanySetupScreen() {
  const { control, busy, submit, signOut } = useCompanySetup();
  return (
    <WelcomePage
      icon={Building}
      headline="Set up your company"
      subline="You become its admin. To join a company instead, open the invite link that its admin sends you."
    >
      <CompanyFields control={control} />
      <Button label="Create company" loading={busy} onPress={submit} />
      <Button label="Sign out" variant="text" size="small" onPress={signOut} />
    </WelcomePage>
  );
}

import KeyRound from 'lucide-react-native/icons/key-round';
import { Button, Notice, TextField } from '@/components';
import { LinkGate } from '../components/LinkGate';
import { WelcomePage } from '../components/WelcomePage';
import { usePasswordReset } from '../hooks/usePasswordReset';

export function NewPasswordScreen() {
  return (
    <LinkGate>
      <ResetPasswordForm />
    </LinkGate>
  );
}

function ResetPasswordForm() {
  const page = usePasswordReset();
  return (
    <WelcomePage icon={KeyRound} headline="Choose a new password" subline="This signs you out on every other device.">
      <TextField
        control={page.control}
        name="password"
        label="New password"
        hint="At least 8 characters."
        secureTextEntry
        autoCapitalize="none"
        autoComplete="new-password"
        onSubmitEditing={() => page.submit()}
      />
      {!!page.refusal && <Notice tone="bad" message={page.refusal} />}
      <Button label="Save password" loading={page.busy} onPress={page.submit} />
      <Button label="Go to sign-in" variant="text" size="small" onPress={page.openSignIn} />
    </WelcomePage>
  );
}

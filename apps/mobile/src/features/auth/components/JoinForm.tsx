import UserPlus from 'lucide-react-native/icons/user-plus';
import { Button, Notice, TextField } from '@/components';
import { useJoin } from '../hooks/useJoin';
import { WelcomePage } from './WelcomePage';

interface Props {
  token: string;
  email: string;
  headline: string;
  subline: string;
}

/** An invite for someone who has an account already. */
export function JoinForm({ token, email, ...greeting }: Props) {
  const { control, needsPassword, busy, refusal, submit } = useJoin(token, email);
  return (
    <WelcomePage icon={UserPlus} {...greeting}>
      {needsPassword && (
        <TextField
          control={control}
          name="password"
          label="Password"
          hint={`Of the account that you have as ${email}.`}
          secureTextEntry
          autoCapitalize="none"
          autoComplete="current-password"
          onSubmitEditing={() => submit()}
        />
      )}
      {!!refusal && <Notice tone="bad" message={refusal} />}
      <Button label={needsPassword ? 'Sign in and join' : 'Join'} loading={busy} onPress={submit} />
    </WelcomePage>
  );
}

import { Button, Card, PageFrame, Pair, Section, TextField } from '@/components';
import { useNameForm, usePasswordForm } from '../hooks/useProfile';

export function ProfileScreen() {
  const name = useNameForm();
  const password = usePasswordForm();
  return (
    <PageFrame title="Profile">
      <Card variant="form">
        <Pair label="Email" value={name.email} />
        <TextField control={name.control} name="name" label="Your name" autoComplete="name" autoCapitalize="words" />
        <Button label="Save name" loading={name.saving} onPress={name.save} />
      </Card>
      <Section title="Password">
        <Card variant="form">
          <TextField
            control={password.control}
            name="currentPassword"
            label="Current password"
            secureTextEntry
            autoCapitalize="none"
            autoComplete="current-password"
          />
          <TextField
            control={password.control}
            name="password"
            label="New password"
            hint="At least 8 characters. Your other devices are signed out."
            secureTextEntry
            autoCapitalize="none"
            autoComplete="new-password"
          />
          <Button label="Change password" variant="outlined" loading={password.saving} onPress={password.save} />
        </Card>
      </Section>
    </PageFrame>
  );
}

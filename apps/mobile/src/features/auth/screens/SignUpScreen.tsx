import Unlink from 'lucide-react-native/icons/unlink';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { Button, PageFrame, Spinner, TextField } from '@/components';
import { useSignedInEmail } from '@/data';
import { JoinForm } from '../components/JoinForm';
import { LinkGate } from '../components/LinkGate';
import { WelcomePage } from '../components/WelcomePage';
import { useInvitation } from '../hooks/useInvitation';
import { useSignUp } from '../hooks/useSignUp';

export function SignUpScreen() {
  const { token, email, hasAccount, greeting } = useInvitation();
  const signedInAs = useSignedInEmail();
  if (token && email && hasAccount && (!signedInAs || signedInAs === email))
    return <JoinForm token={token} email={email} {...greeting} />;
  return (
    <LinkGate>
      <SignUpForm />
    </LinkGate>
  );
}

function SignUpForm() {
  const page = useSignUp();
  if (page.checking)
    return (
      <PageFrame>
        <Spinner />
      </PageFrame>
    );
  if (page.linkEnded) {
    return (
      <WelcomePage
        icon={Unlink}
        headline="This link has ended"
        subline="It was used already or has expired. Ask your admin for a new one."
      >
        <Button label="Go to sign-in" onPress={page.openSignIn} />
      </WelcomePage>
    );
  }
  return (
    <WelcomePage icon={UserPlus} headline={page.headline} subline={page.subline}>
      <TextField control={page.control} name="name" label="Your name" autoComplete="name" autoCapitalize="words" />
      <TextField
        control={page.control}
        name="email"
        label="Email"
        editable={!page.emailFixed}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
      />
      <TextField
        control={page.control}
        name="password"
        label="Password"
        hint="At least 8 characters."
        secureTextEntry
        autoCapitalize="none"
        autoComplete="new-password"
        onSubmitEditing={() => page.submit()}
      />
      <Button label="Create account" loading={page.busy} onPress={page.submit} />
      <Button label="I already have an account" variant="text" size="small" onPress={page.openSignIn} />
    </WelcomePage>
  );
}

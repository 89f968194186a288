import { Redirect, router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components';
import { useSessionState } from '@/data';
import { SignOutButton } from '@/features/outbox';
import { WelcomePage } from './WelcomePage';

/** Keeps an invite or reset link alive when it is opened on a device where someone is signed in. */
export function LinkGate({ children }: { children: ReactNode }) {
  const session = useSessionState();
  const [formSeen, setFormSeen] = useState(false);
  if (session === 'signedOut' && !formSeen) setFormSeen(true);

  const home = session === 'ready' ? '/' : '/company-setup';
  if (session === 'signedOut') return children;
  if (formSeen) return <Redirect href={home} />;
  return (
    <WelcomePage icon={LogOut} headline="You are signed in" subline="To use this link on this device, sign out first.">
      <SignOutButton label="Sign out and continue" />
      <Button label="Stay signed in" variant="text" onPress={() => router.replace(home)} />
    </WelcomePage>
  );
}

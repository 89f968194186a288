import type { User } from '@payables/domain';
import KeyRound from 'lucide-react-native/icons/key-round';
import {
  Button,
  Card,
  ConfirmSheet,
  LeaveGuard,
  LinkCard,
  Notice,
  NumberField,
  PageFrame,
  Pair,
  PickField,
  Section,
} from '@/components';
import { usePerson } from '../hooks/usePerson';
import { ROLE_CHOICES } from '../people';

export function PersonEditor({ person }: { person: User }) {
  const page = usePerson(person);
  return (
    <PageFrame
      title={person.name}
      footer={<Button label="Save changes" size="footer" loading={page.saving} onPress={page.save} />}
    >
      {!person.active && <Notice tone="waiting" message={`${person.name} is deactivated and cannot sign in.`} />}
      <Card variant="form">
        <Pair label="Email" value={person.email} />
        <PickField control={page.control} name="role" label="Role" hint={page.roleHint} options={ROLE_CHOICES} />
        {page.limitField && <NumberField control={page.control} name="approvalLimit" {...page.limitField} />}
      </Card>
      <Section title="Access">
        {person.active ? (
          <>
            {page.link ? (
              <LinkCard label="Reset link" recipient={person.name} link={page.link} />
            ) : (
              <Button
                label="Create password reset link"
                icon={KeyRound}
                variant="outlined"
                loading={page.creatingLink}
                onPress={page.createLink}
              />
            )}
            <Button label="Deactivate" variant="danger" onPress={() => page.setConfirming(true)} />
          </>
        ) : (
          <Button label="Reactivate" variant="outlined" disabled={page.saving} onPress={() => page.setActive(true)} />
        )}
      </Section>
      <ConfirmSheet
        visible={page.confirming}
        title={`Deactivate ${person.name}?`}
        message="They are signed out at once, and approvals waiting on them go to someone else. Their history stays, and you can reactivate them later."
        confirmLabel="Deactivate now"
        danger
        loading={page.saving}
        onConfirm={() => page.setActive(false)}
        onClose={() => page.setConfirming(false)}
      />
      <LeaveGuard when={page.unsaved} />
    </PageFrame>
  );
}

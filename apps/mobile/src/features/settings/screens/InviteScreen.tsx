import { Button, Card, LinkCard, Notice, NumberField, PageFrame, PickField, TextField } from '@/components';
import { forRole } from '../components/forRole';
import { useInvite } from '../hooks/useInvite';

function InvitePage() {
  const { control, sendsMail, roles, roleHint, limitField, link, recipient, saving, save, startOver } = useInvite();
  if (link) {
    return (
      <PageFrame title="Invite ready">
        {sendsMail && <Notice tone="good" message={`An email with this link is on its way to ${recipient}.`} />}
        <LinkCard label="Invite link" recipient={recipient} link={link} />
        <Button label="Invite someone else" variant="text" onPress={startOver} />
      </PageFrame>
    );
  }
  return (
    <PageFrame
      title="Invite someone"
      footer={
        <Button
          label={sendsMail ? 'Send invite' : 'Create invite link'}
          size="footer"
          loading={saving}
          onPress={save}
        />
      }
    >
      <Card variant="form">
        <TextField
          control={control}
          name="email"
          label="Email"
          keyboardType="email-address"
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
        />
        <PickField control={control} name="role" label="Role" hint={roleHint} options={roles} />
        {limitField && <NumberField control={control} name="approvalLimit" {...limitField} />}
      </Card>
    </PageFrame>
  );
}

export const InviteScreen = forRole('treasury', InvitePage);

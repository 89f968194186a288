import type { OpenInvite } from '@payables/domain';
import { router } from 'expo-router';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import { useState } from 'react';
import { Button, Card, Copy, MailRow, Row, Section, Sheet, flash } from '@/components';
import { showFailure, useMe } from '@/data';
import { useOpenInvitesQuery, useRevokeInviteMutation } from '@/data/endpoints/company';
import { formatDay } from '@/format';
import { ROLE_NAMES } from '../people';

const describe = ({ role, expired, expiresAt }: OpenInvite) =>
  `${ROLE_NAMES[role]} · The link ${expired ? 'expired on' : 'works until'} ${formatDay(expiresAt)}`;

export function OpenInvites() {
  const companyId = useMe().company.id;
  const invites = useOpenInvitesQuery(companyId).data?.items ?? [];
  const [revokeInvite, revoking] = useRevokeInviteMutation();
  const [opened, setOpened] = useState<OpenInvite>();
  const close = () => setOpened(undefined);

  const revoke = async ({ id }: OpenInvite) => {
    await revokeInvite({ companyId, id })
      .unwrap()
      .then(() => flash.success('Invite revoked'), showFailure);
    close();
  };
  const inviteAgain = ({ email, role, approvalLimit }: OpenInvite) => {
    close();
    router.push({ pathname: '/settings/invite', params: { email, role, limit: approvalLimit ?? undefined } });
  };

  if (invites.length === 0) return null;
  return (
    <Section title="Invited, not yet joined" small>
      <Card variant="rows">
        {invites.map((invite) => (
          <Row
            key={invite.id}
            icon={MailPlus}
            tone={invite.mail?.state === 'failed' ? 'bad' : invite.expired ? 'neutral' : 'waiting'}
            title={invite.email}
            note={`${describe(invite)}${invite.mail?.state === 'failed' ? '\nThe email failed' : ''}`}
            onPress={invite.canRevoke ? () => setOpened(invite) : undefined}
          />
        ))}
      </Card>
      {opened && (
        <Sheet visible title={opened.email} onClose={close}>
          <Copy muted>{`${describe(opened)}. A new invite ends the old link.`}</Copy>
          {opened.mail && (
            <Card variant="rows">
              <MailRow mail={opened.mail} />
            </Card>
          )}
          <Button label="Invite again" variant="outlined" onPress={() => inviteAgain(opened)} />
          <Button label="Revoke invite" variant="danger" loading={revoking.isLoading} onPress={() => revoke(opened)} />
        </Sheet>
      )}
    </Section>
  );
}

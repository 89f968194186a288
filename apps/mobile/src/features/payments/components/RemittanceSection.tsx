import { can, type Payment } from '@payables/domain';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import { Button, Card, Loaded, MailRow, Row, Section } from '@/components';
import { shareDownload, showFailure, useMe } from '@/data';
import { useRemittanceQuery, useSendRemittanceMutation } from '@/data/endpoints/payments';

const POLL_MS = 2_000;

export function RemittanceSection({ payment: { id, status, payeeName } }: { payment: Payment }) {
  const pays = can(useMe().user.role, 'treasury');
  const query = useRemittanceQuery(id);
  useRemittanceQuery(id, {
    skip: query.data?.mail?.state !== 'waiting',
    pollingInterval: POLL_MS,
    skipPollingIfUnfocused: true,
  });
  const [send, { isLoading }] = useSendRemittanceMutation();
  const email = () => send(id).unwrap().catch(showFailure);
  return (
    <Section small title="Remittance advice">
      <Loaded query={query}>
        {({ fileName, emailTo, mail }) => {
          const unsent = {
            title: 'Not emailed yet',
            note: status === 'paid' ? emailTo : `Goes to ${emailTo} once paid`,
            tone: 'neutral',
          } as const;
          const offer = pays && emailTo && mail?.state !== 'waiting' && (
            <Button
              label={mail ? 'Resend' : 'Email now'}
              variant="text"
              size="small"
              loading={isLoading}
              onPress={email}
            />
          );
          return (
            <Card variant="rows">
              <Row
                icon={FileText}
                title="Share the PDF"
                note={`Tells ${payeeName} what this covers`}
                onPress={() => shareDownload(`/payments/${id}/remittance/pdf`, fileName, 'application/pdf')}
              />
              {mail ? (
                <MailRow mail={mail} right={offer} />
              ) : (
                !!emailTo && <Row icon={Mail} {...unsent} right={offer} />
              )}
            </Card>
          );
        }}
      </Loaded>
    </Section>
  );
}

import { can, type MailState, type Payment } from '@payables/domain';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import { Button, Card, Loaded, Row, Section } from '@/components';
import { showFailure, useMe } from '@/data';
import { useRemittanceQuery, useSendRemittanceMutation } from '@/data/endpoints/payments';
import { formatDateTime } from '@/format';
import { shareDownload } from '../shareDownload';

const POLL_MS = 2_000;

function describeMail({ state, to, problem, sentAt }: MailState) {
  if (state === 'sent')
    return { title: 'Emailed', note: `${to}\n${formatDateTime(sentAt ?? '')}`, tone: 'good' } as const;
  if (state === 'failed') return { title: 'Email failed', note: `${to}\n${problem}`, tone: 'bad' } as const;
  return {
    title: 'Sending…',
    note: problem ? `${to}\n${problem} It will be tried again.` : to,
    tone: 'waiting',
  } as const;
}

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
          const offersEmail = pays && emailTo && mail?.state !== 'waiting';
          return (
            <Card variant="rows">
              <Row
                icon={FileText}
                title="Share the PDF"
                note={`Tells ${payeeName} what this covers`}
                onPress={() =>
                  shareDownload(query.refetch, `/payments/${id}/remittance/pdf`, fileName, 'application/pdf')
                }
              />
              {!!(mail ?? emailTo) && (
                <Row
                  icon={Mail}
                  {...(mail ? describeMail(mail) : unsent)}
                  right={
                    offersEmail && (
                      <Button
                        label={mail ? 'Resend' : 'Email now'}
                        variant="text"
                        size="small"
                        loading={isLoading}
                        onPress={email}
                      />
                    )
                  }
                />
              )}
            </Card>
          );
        }}
      </Loaded>
    </Section>
  );
}

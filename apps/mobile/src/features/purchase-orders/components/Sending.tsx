import { PORTAL_LINK_DAYS, type PurchaseOrder } from '@payables/domain';
import Link from 'lucide-react-native/icons/link';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Card, ConfirmSheet, Copy, LinkCard, MailRow, Row, Section } from '@/components';
import { formatDate, formatDateTime } from '@/format';
import { useSending } from '../hooks/useSending';

function withoutLink({ sending, vendorName }: PurchaseOrder) {
  if (!sending)
    return `${vendorName} gets a link to confirm this PO, send the invoice and follow its payment. It lasts ${PORTAL_LINK_DAYS} days.`;
  return sending.link === 'expired'
    ? `The link expired on ${formatDateTime(sending.expiresAt)}.`
    : 'The link no longer works.';
}

/** The vendor's link to a PO, and the email that carries it. */
export function Sending({ order }: { order: PurchaseOrder }) {
  const { busy, asking, setAsking, send, revoke } = useSending(order);
  const [unfolded, setUnfolded] = useState(false);
  const { portalUrl, sending, vendorName } = order;
  const maySend = order.actions.includes('send');
  if (!sending && !maySend) return null;
  const mail = sending?.mail;
  const hasReachedVendor = !!(order.acknowledgement ?? order.decline ?? order.proposal) || mail?.state === 'sent';
  const folded = hasReachedVendor && !unfolded;
  const sheet = { loading: busy, onClose: () => setAsking(undefined) };
  return (
    <Section title="Vendor portal" small>
      {portalUrl && sending ? (
        <>
          {(mail ?? folded) && (
            <Card variant="rows">
              {mail && <MailRow mail={mail} />}
              {folded && (
                <Row
                  icon={Link}
                  tone="info"
                  title="Share, resend or revoke the link"
                  note={`It works until ${formatDate(sending.expiresAt)}`}
                  onPress={() => setUnfolded(true)}
                />
              )}
            </Card>
          )}
          {!folded && (
            <LinkCard
              label="Link ready"
              recipient={vendorName}
              link={{ url: portalUrl, expiresAt: sending.expiresAt }}
              reusable
            >
              <View style={{ flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' }}>
                {maySend && <Button label="Send again" variant="text" size="small" onPress={() => setAsking('send')} />}
                <Button label="Revoke link" variant="text" size="small" onPress={() => setAsking('revoke-link')} />
              </View>
            </LinkCard>
          )}
        </>
      ) : (
        <Card variant="form">
          <Copy muted>{withoutLink(order)}</Copy>
          {maySend && (
            <Button label={sending ? 'Send again' : 'Send to vendor'} icon={Send} loading={busy} onPress={send} />
          )}
        </Card>
      )}
      <ConfirmSheet
        {...sheet}
        visible={asking === 'send'}
        title="Send again?"
        message={`The current link stops working, ${mail ? 'and the new one is emailed' : 'so pass the new one on'} to ${vendorName}.`}
        confirmLabel={mail ? 'Email a new link' : 'Make a new link'}
        onConfirm={send}
      />
      <ConfirmSheet
        {...sheet}
        visible={asking === 'revoke-link'}
        title="Revoke the link?"
        message="Nobody can open it any more. The PO itself stays as it is."
        confirmLabel="Revoke"
        danger
        onConfirm={revoke}
      />
    </Section>
  );
}

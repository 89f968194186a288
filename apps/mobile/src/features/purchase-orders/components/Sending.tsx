import { PORTAL_LINK_DAYS, type PurchaseOrder } from '@payables/domain';
import Send from 'lucide-react-native/icons/send';
import { View } from 'react-native';
import { Button, Card, ConfirmSheet, Copy, LinkCard, Notice, Section } from '@/components';
import { formatDateTime } from '@/format';
import { useSending } from '../hooks/useSending';

function withoutLink({ sending, vendorName }: PurchaseOrder) {
  if (!sending)
    return `Make a link where ${vendorName} can read and confirm this PO. It lasts ${PORTAL_LINK_DAYS} days.`;
  return sending.link === 'expired'
    ? `The link expired on ${formatDateTime(sending.expiresAt)}.`
    : 'The link no longer works.';
}

/** The vendor's link to a PO, and the vendor's answer. */
export function Sending({ order }: { order: PurchaseOrder }) {
  const { busy, asking, setAsking, send, revoke } = useSending(order.id);
  const { portalUrl, sending, acknowledgement, decline, vendorName } = order;
  const maySend = order.actions.includes('send');
  if (!sending && !maySend) return null;
  const sheet = { loading: busy, onClose: () => setAsking(undefined) };
  return (
    <Section title="Vendor portal" small>
      {acknowledgement && (
        <Notice
          tone="good"
          title={`Acknowledged by ${acknowledgement.name}`}
          message={formatDateTime(acknowledgement.at)}
        />
      )}
      {decline && <Notice tone="bad" title={`Declined on ${formatDateTime(decline.at)}`} message={decline.comment} />}
      {portalUrl && sending ? (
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
        message={`The current link stops working, so pass the new one on to ${vendorName}.`}
        confirmLabel="Make a new link"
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

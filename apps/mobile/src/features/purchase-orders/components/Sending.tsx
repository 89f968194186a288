import { PORTAL_LINK_DAYS, type PurchaseOrder } from '@payables/domain';
import Link from 'lucide-react-native/icons/link';
import Mail from 'lucide-react-native/icons/mail';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, ConfirmSheet, Copy, LinkCard, MailRow, Row, Section, type ButtonProps } from '@/components';
import { serverAddress } from '@/data';
import { useServerInfoQuery } from '@/data/endpoints/account';
import { useVendorQuery } from '@/data/endpoints/vendors';
import { formatFullDate, formatDateTime } from '@/format';
import { openRecord } from '@/navigation';
import { space } from '@/theme';
import { useSending } from '../hooks/useSending';
import { awaitsSending } from '../orderLook';

export function SendButton({ order, variant }: { order: PurchaseOrder; variant?: ButtonProps['variant'] }) {
  const { busy, send } = useSending(order);
  const label = order.sending ? 'Send again' : 'Send to vendor';
  return <Button label={label} icon={Send} variant={variant} loading={busy} onPress={send} />;
}

/** What sending would do, or what became of the last link. */
function WithoutLink({ order }: { order: PurchaseOrder }) {
  const { sending, vendorId, vendorName } = order;
  const sendsMail = useServerInfoQuery(serverAddress()).data?.sendsMail;
  const vendor = useVendorQuery(vendorId, { skip: !sendsMail }).currentData;
  // The device keeps no links, so a copy of the PO from there lacks a link that still works.
  const isLive = sending?.link === 'live';
  const maySend = order.actions.includes('send') && !isLive;
  const story = !sending
    ? `${vendorName} gets a link to confirm this PO, send the invoice and follow its payment. It lasts ${PORTAL_LINK_DAYS} days.`
    : sending.link === 'expired'
      ? `The link expired on ${formatDateTime(sending.expiresAt)}.`
      : isLive
        ? `The link works until ${formatFullDate(sending.expiresAt)}. It is shown once you are online.`
        : 'The link no longer works.';
  return (
    <Card variant="rows">
      <View style={styles.story}>
        <Copy muted>{story}</Copy>
        {maySend && !awaitsSending(order) && <SendButton order={order} variant="outlined" />}
      </View>
      {maySend && vendor && (
        <Row
          icon={Mail}
          tone={vendor.email ? 'info' : 'waiting'}
          title={vendor.email ? 'By email, with the PDF' : 'No email address on file'}
          note={vendor.email ?? 'Add one, or pass the link on yourself.'}
          onPress={() => openRecord('vendor', vendorId)}
        />
      )}
    </Card>
  );
}

/** The vendor's link to a PO, and the email that carries it. */
export function Sending({ order }: { order: PurchaseOrder }) {
  const { busy, asking, setAsking, send, revoke } = useSending(order);
  const [unfolded, setUnfolded] = useState(false);
  const { portalUrl, sending, vendorName } = order;
  const maySend = order.actions.includes('send');
  if (!sending && !maySend) return null;
  const mail = sending?.mail;
  const isOnItsWay = !!(order.acknowledgement ?? order.decline ?? order.proposal) || (!!mail && !mail.problem);
  const folded = isOnItsWay && !unfolded;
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
                  note={`It works until ${formatFullDate(sending.expiresAt)}`}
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
              <View style={styles.choices}>
                {maySend && <Button label="Send again" variant="text" size="small" onPress={() => setAsking('send')} />}
                <Button label="Revoke link" variant="text" size="small" onPress={() => setAsking('revoke-link')} />
              </View>
            </LinkCard>
          )}
        </>
      ) : (
        <WithoutLink order={order} />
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

const styles = StyleSheet.create({
  story: { gap: space.md, padding: space.lg },
  choices: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});

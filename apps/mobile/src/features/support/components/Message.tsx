import type { Ticket, TicketMessage } from '@payables/domain';
import { StyleSheet, View } from 'react-native';
import { Copy } from '@/components';
import { formatSince } from '@/format';
import { radius, space, usePalette } from '@/theme';
import { Screenshot } from './Screenshot';

interface Props {
  ticket: Ticket;
  message: TicketMessage;
  isOperator: boolean;
}

export function Message({ ticket, message, isOperator }: Props) {
  const palette = usePalette();
  const isOwn = (message.from === 'support') === isOperator;
  const other = isOperator ? ticket.userName : 'Support';
  return (
    <View
      style={[
        styles.bubble,
        isOwn ? styles.own : styles.theirs,
        { backgroundColor: isOwn ? palette.tones.good.tint : palette.card },
      ]}
    >
      <Copy variant="captionStrong">{`${isOwn ? 'You' : other} · ${formatSince(message.at)}`}</Copy>
      <Copy selectable>{message.body}</Copy>
      {!!message.attachmentId && <Screenshot ticketId={ticket.id} fileKey={message.attachmentId} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { gap: space.sm, padding: space.lg, borderRadius: radius.xl },
  own: { marginLeft: space.xxxl, borderBottomRightRadius: radius.xs },
  theirs: { marginRight: space.xxxl, borderBottomLeftRadius: radius.xs },
});

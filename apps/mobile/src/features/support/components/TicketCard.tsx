import type { Ticket } from '@payables/domain';
import { StyleSheet, View } from 'react-native';
import { Card, Copy, Pill } from '@/components';
import { formatSince } from '@/format';
import { openRecord } from '@/navigation';
import { space } from '@/theme';
import { statusPill } from '../ticketLook';

export function TicketCard({ ticket, isOperator }: { ticket: Ticket; isOperator: boolean }) {
  return (
    <Card onPress={() => openRecord('ticket', ticket.id)}>
      <View style={styles.words}>
        <Copy variant="strong" numberOfLines={2}>
          {ticket.subject}
        </Copy>
        {isOperator && <Copy variant="small">{`${ticket.userName} · ${ticket.companyName}`}</Copy>}
        <Copy variant="small" muted numberOfLines={2}>
          {ticket.messages.at(-1)?.body}
        </Copy>
      </View>
      <View style={styles.foot}>
        <Pill {...statusPill(ticket.status, isOperator)} />
        <Copy variant="caption" muted>
          {formatSince(ticket.updatedAt)}
        </Copy>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { gap: space.xs },
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});

import { useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Copy, LeaveGuard, Loaded, PageFrame, Pill, TextField } from '@/components';
import { space } from '@/theme';
import { Message } from '../components/Message';
import { useThread } from '../hooks/useThread';
import { statusPill } from '../ticketLook';

export function TicketScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { isOperator, query, control, ...thread } = useThread(id);
  return (
    <PageFrame title="Ticket" onRefresh={query.refetch}>
      <Loaded query={query}>
        {(ticket) => (
          <>
            <View style={styles.head}>
              <Copy variant="heading">{ticket.subject}</Copy>
              {isOperator && <Copy variant="small" muted>{`${ticket.userName} · ${ticket.companyName}`}</Copy>}
              <Pill {...statusPill(ticket.status, isOperator)} />
            </View>
            {ticket.messages.map((message, index) => (
              <Message key={index} ticket={ticket} message={message} isOperator={isOperator} />
            ))}
            <Card variant="form">
              <TextField
                control={control}
                name="body"
                label="Reply"
                hint={ticket.status === 'resolved' ? 'A reply reopens this ticket.' : undefined}
                multiline
              />
              <Button label="Send reply" loading={thread.sending} onPress={thread.send} />
            </Card>
            {ticket.status !== 'resolved' && (
              <Button label="Mark as resolved" variant="outlined" loading={thread.resolving} onPress={thread.resolve} />
            )}
          </>
        )}
      </Loaded>
      <LeaveGuard when={thread.unsent} />
    </PageFrame>
  );
}

const styles = StyleSheet.create({ head: { alignItems: 'flex-start', gap: space.sm } });

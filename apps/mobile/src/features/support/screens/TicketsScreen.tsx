import type { Ticket, TicketStatus } from '@payables/domain';
import { router } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { Chips, Fab, PageFrame, PagedList } from '@/components';
import { TicketCard } from '../components/TicketCard';
import { useTickets } from '../hooks/useTickets';
import { statusPill } from '../ticketLook';

const STATUSES: TicketStatus[] = ['open', 'awaiting_user', 'resolved'];
const filters = STATUSES.map((value) => ({ value, label: statusPill(value, true).label }));
const emptyDesk = { title: 'No tickets here', message: 'Choose another status to see the rest.' };
const noneRaised = { title: 'No tickets yet', message: 'Tap + to ask a question or report a problem.' };

export function TicketsScreen() {
  const { isOperator, status, setStatus, query } = useTickets();
  return (
    <PageFrame
      title={isOperator ? 'Support desk' : 'Support'}
      scroll={false}
      header={isOperator ? <Chips label="Status" options={filters} value={status} onChange={setStatus} /> : undefined}
      fab={isOperator ? undefined : <Fab label="New ticket" onPress={() => router.push('/ticket/new')} />}
    >
      <PagedList<Ticket>
        query={query}
        renderItem={(ticket) => <TicketCard ticket={ticket} isOperator={isOperator} />}
        empty={{ icon: LifeBuoy, ...(isOperator ? emptyDesk : noneRaised) }}
      />
    </PageFrame>
  );
}

import type { TicketMessage, TicketStatus } from '@payables/domain';
import type { Json } from '../json.ts';

export interface TicketRow {
  id: string;
  userId: string;
  subject: string;
  status: TicketStatus;
  messages: Json<TicketMessage[]>;
  updatedAt: string;
}

import type { Acknowledgement, Decline, Proposal } from '@payables/domain';
import type { Json } from '../json.ts';

/** One sending of one revision. The link itself is not stored: it is the id with its signature. */
export interface PortalLinkRow {
  id: string;
  poId: string;
  revision: number;
  sentBy: string;
  sentAt: string;
  expiresAt: string;
  /** When it was revoked or replaced. */
  endedAt: string | null;
  acknowledgement: Json<Acknowledgement> | null;
  decline: Json<Decline> | null;
  proposal: Json<Proposal> | null;
  /** The first time only. */
  openedAt: string | null;
  /** When the next reminder to the buyer may fall due. */
  chaseAt: string | null;
}

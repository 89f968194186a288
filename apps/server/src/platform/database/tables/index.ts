import type { CompanyRow, OneTimeLinkRow, RefreshTokenRow, SessionRow, SignInFailureRow, UserRow } from './accounts.ts';
import type { CardHabitRow, CardTransactionRow } from './cards.ts';
import type { ArrivalRow, InboundMailRow, IntakeAddressRow, MailboxRow, MailedFileRow } from './intake.ts';
import type { CashMinimumRow, InflowRow } from './forecast.ts';
import type { ApprovalRow, AssignmentRow, CreditRow, InvoiceRow } from './invoices.ts';
import type { AccrualRow, LedgerRow, UnpostedRow } from './ledger.ts';
import type { MailRow } from './mail.ts';
import type { ExpenseRow, GoodsReceiptRow, OrderRevisionRow, OrderRow, ReceiptRow, VendorRow } from './ordering.ts';
import type {
  AllocationRow,
  BankFileRow,
  PaymentRow,
  PinRow,
  SourceAccountRow,
  StaffBankRow,
  StandInRow,
} from './payments.ts';
import type { PortalLinkRow } from './portal.ts';
import type { ReadingRow, VendorAliasRow, VendorLessonsRow } from './reading.ts';
import type { AuditRow, IdempotencyRow, InstallationRow, MediaRow, NotificationRow } from './records.ts';
import type { TicketRow } from './tickets.ts';

export type * from './accounts.ts';
export type * from './forecast.ts';
export type * from './invoices.ts';
export type * from './ordering.ts';
export type * from './payments.ts';
export type * from './reading.ts';
export type * from './records.ts';
export type * from './tickets.ts';

/** Tables keyed by user, with no company column. */
interface UserTables {
  sessions: SessionRow;
  refreshTokens: RefreshTokenRow;
  idempotencyKeys: IdempotencyRow;
}
export const USER_TABLES: string[] = ['sessions', 'refreshTokens', 'idempotencyKeys'] satisfies (keyof UserTables)[];

/** What a feature sees. `companyId` is left out of the rows, because the scope reads and writes it. */
export interface CompanyTables extends UserTables {
  companies: CompanyRow;
  users: UserRow;
  oneTimeLinks: Omit<OneTimeLinkRow, 'companyId'>;
  auditLog: AuditRow;
  notifications: NotificationRow;
  mail: MailRow;
  media: MediaRow;
  vendors: VendorRow;
  purchaseOrders: OrderRow;
  orderRevisions: OrderRevisionRow;
  goodsReceipts: GoodsReceiptRow;
  portalLinks: PortalLinkRow;
  receipts: ReceiptRow;
  expenses: ExpenseRow;
  invoices: InvoiceRow;
  readings: ReadingRow;
  vendorLessons: VendorLessonsRow;
  vendorAliases: VendorAliasRow;
  credits: CreditRow;
  ledger: LedgerRow;
  accruals: AccrualRow;
  unposted: UnpostedRow;
  arrivals: ArrivalRow;
  intakeAddresses: IntakeAddressRow;
  inboundMail: InboundMailRow;
  mailedFiles: MailedFileRow;
  approvals: ApprovalRow;
  assignments: AssignmentRow;
  pins: PinRow;
  staffBanks: StaffBankRow;
  sourceAccounts: SourceAccountRow;
  payments: PaymentRow;
  allocations: AllocationRow;
  inflows: InflowRow;
  cashMinimums: CashMinimumRow;
  bankFiles: BankFileRow;
  standIns: StandInRow;
  cardTransactions: CardTransactionRow;
  cardHabits: CardHabitRow;
  tickets: TicketRow;
}

/** What can be reached before the company is known. */
export interface AllTables extends UserTables {
  installation: InstallationRow;
  companies: CompanyRow;
  users: UserRow;
  oneTimeLinks: OneTimeLinkRow;
  signInFailures: SignInFailureRow;
  rateCounts: { key: string; taken: number; endsAt: number };
  /** One reader and one mailbox serve every company. */
  arrivals: ArrivalRow & { companyId: string };
  intakeAddresses: IntakeAddressRow & { companyId: string };
  inboundMail: InboundMailRow & { companyId: string };
  mailboxes: MailboxRow;
  /** Only to find the company that a signed link belongs to. */
  portalLinks: { id: string; companyId: string };
  /** The operator answers every company's. */
  tickets: TicketRow & { companyId: string };
  /** One sender serves every company. */
  mail: MailRow & { companyId: string };
  /** Only to find the people who have alerts to be mailed. */
  notifications: Pick<NotificationRow, 'userId' | 'toMail'> & { companyId: string };
  /** Only to find the companies that have work waiting. */
  payments: { companyId: string };
}

import type {
  ExpenseStatus,
  GoodsReceipt,
  MinorUnits,
  OrderedLine,
  OrderStatus,
  Quantities,
  Terms,
} from '@payables/domain';
import type { Flag, Json } from '../json.ts';

export interface StoredBank {
  bankCode: string | null;
  maskedAccount: string;
  /** `secrets.seal` of the account number, in upper case and without spaces. */
  sealedAccount: string;
  enteredBy: string;
  enteredAt: string;
}

export interface VendorRow {
  id: string;
  name: string;
  /** `foldText` of the name. */
  searchName: string;
  email: string | null;
  currency: string;
  town: string | null;
  country: string | null;
  terms: Json<Terms>;
  active: Flag;
  bank: Json<StoredBank> | null;
  pendingBank: Json<StoredBank> | null;
  /** Stays set after details are removed, so that adding them again counts as a replacement. */
  everBanked: Flag;
}

/** What invoices, POs and expenses have in common. Their trail and routing are in `approvals`, under the same id. */
export interface ItemRow<Status extends string> {
  id: string;
  status: Status;
  version: number;
  currency: string;
  fxRate: number | null;
  total: MinorUnits;
  /** Null for an invoice that arrived by itself. */
  createdBy: string | null;
  createdAt: string;
}

export interface OrderRow extends ItemRow<OrderStatus> {
  createdBy: string;
  sequence: number;
  number: string;
  revision: number;
  vendorId: string;
  deliveryDate: string;
  /** The delivery date in force while goods are still to come. */
  awaitedBy: string | null;
  deliveryAddress: string | null;
  vendorNote: string | null;
  /** The attached receipts that the vendor can open. */
  sharedIds: Json<string[]>;
  lines: Json<OrderedLine[]>;
  /** The last approved revision, which invoices match against. Null until the first approval. */
  approvedLines: Json<OrderedLine[]> | null;
  /** Net of returns. */
  received: Json<Quantities>;
  /** Kept by the match. */
  billed: Json<Quantities>;
}

/** A PO as it was approved. */
export interface OrderRevisionRow extends Pick<OrderRow, 'deliveryDate' | 'deliveryAddress' | 'vendorNote' | 'lines'> {
  id: string;
  poId: string;
  revision: number;
}

export interface GoodsReceiptRow {
  id: string;
  poId: string;
  lines: Json<GoodsReceipt['lines']>;
  photoId: string | null;
  reason: string | null;
  receivedBy: string;
  receivedAt: string;
}

export interface ReceiptRow {
  id: string;
  userId: string;
  fileKey: string;
  merchant: string | null;
  /** As printed, in a currency that may not be known. */
  amount: number | null;
  currency: string | null;
  date: string | null;
  paidByCard: Flag;
  linkedType: 'purchase_order' | 'expense' | null;
  linkedId: string | null;
  createdAt: string;
}

export interface ExpenseRow extends ItemRow<ExpenseStatus> {
  createdBy: string;
  category: string;
  date: string;
  paidBy: 'personal' | 'company_card';
}

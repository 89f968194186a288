import type { Activity } from '@payables/domain';
import type { Flag, Json } from '../json.ts';

export interface InstallationRow {
  id: number;
  mode: 'real' | 'demo' | 'moved';
  keyCheck: string;
}

export interface IdempotencyRow {
  userId: string;
  key: string;
  fingerprint: string;
  sealedAnswer: string;
}

export interface AuditRow {
  id: string;
  at: string;
  userId: string | null;
  userName: string;
  refType: string;
  refId: string;
  action: string;
  summary: string;
  changes: Json<Activity['changes']>;
  searchText: string;
  /** In the company's chain, from 1. */
  place: number;
  seal: string;
}

export interface NotificationRow {
  id: string;
  userId: string;
  kind: string;
  refType: string;
  refId: string;
  title: string;
  body: string;
  read: Flag;
  /** Set until it has been put in a letter, or passed over. */
  toMail: 1 | null;
  at: string;
}

export interface MediaRow {
  id: string;
  sha256: string;
  mediaType: string;
  size: number;
  /** Null for a file that came by mail or through the portal. */
  uploadedBy: string | null;
}

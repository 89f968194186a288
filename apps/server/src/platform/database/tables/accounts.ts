import type { Role } from '@payables/domain';
import type { Flag, Json } from '../json.ts';

/** Where the company's audit log ends. */
export interface AuditHead {
  auditLength: number;
  auditHead: string;
}

export interface CompanyRow extends AuditHead {
  id: string;
  name: string;
  baseCurrency: string;
  country: string;
  timeZone: string;
  /** Limits and `secondApproverAbove` are amounts as entered, since the base currency can change until first use. */
  approvalLimits: Json<Record<Role, number>>;
  priceTolerancePercent: number;
  secondApproverAbove: number | null;
  /** How far the company's business clock is ahead of the real one. Only the demo moves it. */
  clockOffsetMs: number;
  /** While sending is paused after a restore: when the backup was taken. */
  restoredFrom: string | null;
  /** When a server last took on the company's sweeps, by the real clock. */
  sweptAt: string | null;
  createdAt: string;
}

export interface UserRow {
  id: string;
  companyId: string | null;
  email: string;
  name: string;
  passwordHash: string;
  role: Role | null;
  approvalLimit: number | null;
  active: Flag;
  isOperator: Flag;
  pushEnabled: Flag;
  seenModules: Json<string[]>;
  standInId: string | null;
  awayUntil: string | null;
  invitedBy: string | null;
  createdAt: string;
}

export interface SessionRow {
  id: string;
  userId: string;
  /** `sha256` of the access token. */
  accessHash: string;
  accessExpiresAt: string;
}

/** Deleted with its session. */
export interface RefreshTokenRow {
  hash: string;
  sessionId: string;
  expiresAt: string;
  usedAt: string | null;
  attemptHash: string | null;
}

export interface OneTimeLinkRow {
  hash: string;
  purpose: 'first_account' | 'invite' | 'reset';
  companyId: string | null;
  email: string | null;
  role: Role | null;
  approvalLimit: number | null;
  userId: string | null;
  createdBy: string | null;
  expiresAt: string;
}

export interface SignInFailureRow {
  email: string;
  failures: number;
  lastAt: string;
}

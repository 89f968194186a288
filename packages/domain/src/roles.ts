import { MAX_TOTAL } from './money.ts';

export const ROLES = ['employee', 'clerk', 'approver', 'payer', 'admin'] as const;
export type Role = (typeof ROLES)[number];

const GRANTS = {
  /** Own receipts and expenses; receiving goods. */
  member: ROLES,
  /** Invoices, POs, vendors and the dashboard. */
  books: ['clerk', 'approver', 'payer', 'admin'],
  /** Approving within a limit; confirming someone else's change of bank details. */
  review: ['approver', 'payer', 'admin'],
  /** Voiding an approved invoice; inviting clerks and employees. */
  treasury: ['payer', 'admin'],
  /** Roles, limits, company settings and the audit log. */
  administer: ['admin'],
} as const satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof GRANTS;

export const can = (role: Role | null | undefined, permission: Permission) =>
  GRANTS[permission].some((granted) => granted === role);

export const DEFAULT_APPROVAL_LIMITS: Record<Role, number> = {
  employee: 0,
  clerk: 0,
  approver: 10_000,
  payer: 0,
  admin: MAX_TOTAL,
};

/** The most that a person may approve, as an amount in base currency. A personal limit wins over the role's. */
export const limitOf = (person: { role: Role | null; approvalLimit: number | null }, limits: Record<Role, number>) =>
  person.role && can(person.role, 'review') ? (person.approvalLimit ?? limits[person.role]) : 0;

import { limitOf, MAX_TOTAL, ROLES, type Company, type Role, type User } from '@payables/domain';
import { formatAmount } from '@/format';

export const ROLE_NAMES: Record<Role, string> = {
  employee: 'Employee',
  clerk: 'Clerk',
  approver: 'Approver',
  payer: 'Payer',
  admin: 'Admin',
};

const ROLE_DUTIES: Record<Role, string> = {
  employee: 'Files their own receipts and expenses, and receives goods',
  clerk: 'Enters invoices, POs and vendors',
  approver: 'Does what a clerk does, and approves up to a limit',
  payer: 'Pays bills and watches cash flow, and approves if given a limit',
  admin: 'Does everything, and manages people and rules',
};

export const ROLE_CHOICES = ROLES.map((role) => ({ value: role, label: ROLE_NAMES[role], note: ROLE_DUTIES[role] }));

export const roleName = ({ role }: User) => (role ? ROLE_NAMES[role] : 'No role');

export function describeLimit(limit: number, currency: string): string {
  if (limit <= 0) return 'Does not approve';
  return limit >= MAX_TOTAL ? 'Approves any amount' : `Approves up to ${formatAmount(limit, currency)}`;
}

export function describePerson(person: User, company: Company): string {
  const limit = limitOf(person, company.approvalLimits);
  return limit > 0 ? `${roleName(person)} · ${describeLimit(limit, company.baseCurrency)}` : roleName(person);
}

export const isAway = ({ standInId, awayUntil }: User, today: string) =>
  !!standInId && !!awayUntil && awayUntil >= today;

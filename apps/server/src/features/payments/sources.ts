// What a payment can pay: an approved invoice, or an approved expense that its owner paid for.
import { type Debt, earlyDiscount, type Reason, subtractMoney, sumMoney } from '@payables/domain';
import { isHeld } from '#features/approvals';
import { cardWarnings } from '#features/expenses';
import { invoiceApproval, isApproved } from '#features/invoices';
import { findRow } from '#platform/database/rows';
import type { ExpenseRow, InvoiceRow } from '#platform/database/tables/index';
import type { CompanyScope } from '#platform/scope';
import { doubtOnVoided, inDoubt, paidAsVoided } from './late-debits.ts';
import { loadPayee, type Payee } from './payees.ts';
import { atLeastZero, paymentsOn } from './settlement.ts';

export interface Source extends Debt {
  id: string;
  type: 'invoice' | 'expense';
  label: string;
  currency: string;
  fxRate: number;
  payee: Payee;
  obstacle: Reason | null;
  /** Payments not yet made would take it past its total, because a failed one turned out to be paid. */
  isOvercommitted: boolean;
}

const notApproved = (label: string) => ({
  code: 'not_approved',
  message: `${label} is not an approved invoice or personal expense.`,
});

export async function invoiceSource(scope: CompanyScope, row: InvoiceRow): Promise<Source> {
  const { id, currency } = row;
  const label = row.number ?? 'This draft';
  const payee = await loadPayee(scope, 'vendor', row.vendorId ?? '');
  const available = atLeastZero(subtractMoney(row.balance, row.reserved));
  const held = isHeld(invoiceApproval, row)
    ? { code: 'on_hold', message: `${label} has a new exception, which must clear or be overridden.` }
    : ((await doubtOnVoided(scope, payee.id)) ?? (await paidAsVoided(scope, row)));
  return {
    id,
    type: 'invoice',
    label,
    currency,
    payee,
    available,
    fxRate: row.fxRate ?? 1,
    dueDate: row.dueDate ?? scope.today,
    isOvercommitted: row.reserved > row.balance,
    discount: payee.terms && row.issueDate ? earlyDiscount(payee.terms, row.issueDate, available, currency) : null,
    obstacle: row.kind !== 'invoice' || !isApproved(row) ? notApproved(label) : row.disputed ? inDoubt(label) : held,
  };
}

export async function expenseSource(scope: CompanyScope, row: ExpenseRow): Promise<Source> {
  const label = `${row.category} ${row.date}`;
  const { paid, reserved, disputed } = await paymentsOn(scope, row.id);
  const [onCard] = await cardWarnings(scope, row);
  const isPayable = row.paidBy === 'personal' && (row.status === 'approved' || row.status === 'reimbursed');
  return {
    id: row.id,
    type: 'expense',
    label,
    currency: row.currency,
    fxRate: row.fxRate ?? 1,
    dueDate: row.date,
    isOvercommitted: paid + reserved > row.total,
    payee: await loadPayee(scope, 'employee', row.createdBy),
    available: atLeastZero(subtractMoney(row.total, sumMoney([paid, reserved]))),
    discount: null,
    obstacle: !isPayable
      ? notApproved(label)
      : disputed
        ? inDoubt(label)
        : onCard
          ? { ...onCard, code: 'on_hold' }
          : null,
  };
}

export async function findSource(scope: CompanyScope, id: string) {
  const invoice = await findRow(scope, 'invoices', id);
  if (invoice) return invoiceSource(scope, invoice);
  const expense = await findRow(scope, 'expenses', id);
  return expense && expenseSource(scope, expense);
}

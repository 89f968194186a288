// Who a payment goes to: a vendor, or a colleague who is reimbursed.
import type { Reason, Terms } from '@payables/domain';
import { fromJson } from '#platform/database/json';
import { findRow } from '#platform/database/rows';
import type { PaymentRow, StoredBank } from '#platform/database/tables/index';
import type { CompanyScope } from '#platform/scope';

export interface Payee {
  type: PaymentRow['payeeType'];
  id: string;
  name: string;
  bank: StoredBank | null;
  isChanging: boolean;
  town: string | null;
  country: string | null;
  email: string | null;
  terms?: Terms;
}

export async function loadPayee(scope: CompanyScope, type: Payee['type'], id: string): Promise<Payee> {
  const vendor = type === 'vendor' ? await findRow(scope, 'vendors', id) : undefined;
  const account = vendor ?? (await findRow(scope, 'staffBanks', id));
  const holder = vendor ?? (await scope.people()).get(id);
  return {
    type,
    id,
    name: holder?.name ?? '',
    email: holder?.email ?? null,
    bank: account?.bank ? fromJson(account.bank) : null,
    isChanging: Boolean(account?.pendingBank),
    town: vendor?.town ?? null,
    country: vendor?.country ?? null,
    terms: vendor && fromJson(vendor.terms),
  };
}

export function transferObstacle({ name, bank, isChanging }: Payee): Reason | null {
  if (isChanging)
    return { code: 'bank_change_pending', message: `New bank details for ${name} wait for a second person.` };
  return bank ? null : { code: 'no_bank_details', message: `${name} has no bank details.` };
}

export const ownClaim = ({ user }: CompanyScope, payeeId: string): Reason | null =>
  payeeId === user?.id ? { code: 'self_approval', message: 'Someone else must pay your own reimbursement.' } : null;

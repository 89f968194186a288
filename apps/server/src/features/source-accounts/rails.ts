import type { Rail } from '@payables/domain';
import type { StoredBank } from '#platform/database/tables/index';
import type { CompanyScope } from '#platform/scope';

/** ACH reaches US accounts, and pain.001 reaches IBANs. */
export function railReaches({ services }: CompanyScope, rail: Rail, bank: StoredBank) {
  if (rail === 'nacha') return /^\d{9}$/.test(bank.bankCode ?? '');
  return rail === 'pain001' && /^[A-Z]{2}/.test(services.secrets.unseal(bank.sealedAccount));
}

import {
  dayIn,
  type Money,
  type Rail,
  type SourceAccount,
  type SourceAccountBody,
  spellMoney,
  subtractMoney,
  toAmount,
} from '@payables/domain';
import { sealBank } from '#features/vendors';
import { enteredMoney } from '#platform/amounts';
import { audit } from '#platform/audit';
import { fromJson, toJson } from '#platform/database/json';
import type { SourceAccountRow, StoredBank } from '#platform/database/tables/index';
import { broken, notFound } from '#platform/errors';
import { newId } from '#platform/ids';
import type { CompanyScope, Scope } from '#platform/scope';
import type { Tx } from '#platform/write';

export const loadSourceAccount = ({ db }: CompanyScope, id: string) =>
  db
    .selectFrom('sourceAccounts')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('source account'));

/** ACH reaches US accounts, and pain.001 reaches IBANs. */
export function railReaches({ services }: CompanyScope, rail: Rail, bank: StoredBank) {
  if (rail === 'nacha') return /^\d{9}$/.test(bank.bankCode ?? '');
  return rail === 'pain001' && /^[A-Z]{2}/.test(services.secrets.unseal(bank.sealedAccount));
}

export async function presentSourceAccount({ db, company }: Scope, row: SourceAccountRow): Promise<SourceAccount> {
  const balanceDate = dayIn(company.timeZone, new Date(row.balanceAt));
  const { spent } = await db
    .selectFrom('payments')
    .select(({ fn }) => fn.sum<Money | null>('amount').as('spent'))
    .where('sourceAccountId', '=', row.id)
    .where('status', 'in', ['scheduled', 'processing', 'paid'])
    .where((payment) => payment('sentAt', 'is', null).or('sentAt', '>=', row.balanceAt))
    // What was paid before the balance was read is already out of it, however late it was recorded.
    .where((payment) => payment('paidOn', 'is', null).or('paidOn', '>=', balanceDate))
    .executeTakeFirstOrThrow();
  const bank = row.bank && fromJson(row.bank);
  return {
    ...row,
    bankCode: bank?.bankCode ?? null,
    accountNumber: bank?.maskedAccount ?? null,
    balance: toAmount(row.balance, row.currency),
    balanceDate,
    projectedBalance: toAmount(spent ? subtractMoney(row.balance, spent) : row.balance, row.currency),
  };
}

export async function createSourceAccount(tx: Tx, { name, currency, rail, originatorId, ...body }: SourceAccountBody) {
  if (rail === 'stand_in' && !tx.services.settings.isDemo)
    throw broken('demo_only', 'The stand-in exists only in the demo.', 'rail');
  const bank = body.accountNumber ? sealBank(tx, body.bankCode, body.accountNumber) : null;
  if ((rail === 'nacha' || rail === 'pain001') && !(bank && railReaches(tx, rail, bank))) {
    throw broken(
      'required',
      rail === 'nacha' ? 'Enter a routing number and an account number.' : 'Enter the IBAN.',
      'accountNumber',
    );
  }
  if (rail === 'nacha' && currency !== 'USD') throw broken('currency_mismatch', 'ACH pays in USD only.', 'currency');
  if (rail === 'nacha' && !originatorId)
    throw broken('required', 'Enter the company id that your bank gave you for ACH.', 'originatorId');

  const balance = enteredMoney(body.balance ?? 0, currency, 'balance');
  const row = {
    id: newId(),
    name,
    currency,
    rail,
    bank: bank && toJson(bank),
    originatorId: originatorId || null,
    balance,
    balanceAt: tx.now,
  };
  await tx.db.insertInto('sourceAccounts').values(row).execute();
  await audit(tx, {
    refType: 'source_account',
    refId: row.id,
    action: 'source_account.created',
    summary: `Added the source account ${name}`,
  });
  return presentSourceAccount(tx, row);
}

export async function editSourceAccount(tx: Tx, id: string, edit: { name?: string; balance?: number }) {
  const stored = await loadSourceAccount(tx, id);
  const changes = {
    name: edit.name ?? stored.name,
    ...(edit.balance !== undefined && {
      balance: enteredMoney(edit.balance, stored.currency, 'balance'),
      balanceAt: tx.now,
    }),
  };
  await tx.db.updateTable('sourceAccounts').set(changes).where('id', '=', id).execute();
  const row = { ...stored, ...changes };
  const summary = `Edited ${row.name}, with a balance of ${spellMoney(row.balance, row.currency)}`;
  await audit(tx, { refType: 'source_account', refId: id, action: 'source_account.edited', summary });
  return presentSourceAccount(tx, row);
}

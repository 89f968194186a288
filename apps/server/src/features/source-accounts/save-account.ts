import { type SourceAccountBody, type SourceAccountPatch, spellMoney } from '@payables/domain';
import { sealBank } from '#features/vendors';
import { enteredMoney } from '#platform/amounts';
import { audit } from '#platform/audit';
import { fromJson, toJson } from '#platform/database/json';
import type { SourceAccountRow } from '#platform/database/tables/index';
import { broken } from '#platform/errors';
import { newId } from '#platform/ids';
import type { Tx } from '#platform/write';
import { loadSourceAccount, presentSourceAccount } from './queries.ts';
import { railReaches } from './rails.ts';

/** An account that pays by bank file needs all that the file says of it. */
function requireFileDetails(tx: Tx, { rail, bank, currency, originatorId }: SourceAccountRow) {
  if (rail !== 'nacha' && rail !== 'pain001') return;
  if (!bank || !railReaches(tx, rail, fromJson(bank))) {
    const message = rail === 'nacha' ? 'Enter a routing number and an account number.' : 'Enter the IBAN.';
    throw broken('required', message, 'accountNumber');
  }
  if (rail === 'nacha' && currency !== 'USD') throw broken('currency_mismatch', 'ACH pays in USD only.', 'currency');
  if (rail === 'nacha' && !originatorId)
    throw broken('required', 'Enter the company id that your bank gave you for ACH.', 'originatorId');
}

function bankAfter(tx: Tx, stored: SourceAccountRow['bank'], { bankCode, accountNumber }: SourceAccountPatch) {
  if (bankCode === undefined && accountNumber === undefined) return stored;
  const onFile = stored && fromJson(stored);
  const keepsNumber = onFile && (accountNumber === undefined || accountNumber === onFile.maskedAccount);
  const number = keepsNumber ? tx.services.secrets.unseal(onFile.sealedAccount) : accountNumber;
  return number ? toJson(sealBank(tx, bankCode === undefined ? onFile?.bankCode : bankCode, number)) : null;
}

const record = (tx: Tx, { id }: SourceAccountRow, deed: string, summary: string) =>
  audit(tx, { refType: 'source_account', refId: id, action: `source_account.${deed}`, summary });

export async function createSourceAccount(tx: Tx, { name, currency, rail, balance, ...details }: SourceAccountBody) {
  if (rail === 'stand_in' && !tx.services.settings.isDemo)
    throw broken('demo_only', 'The stand-in exists only in the demo.', 'rail');
  const row: SourceAccountRow = {
    id: newId(),
    name,
    currency,
    rail,
    bank: bankAfter(tx, null, details),
    originatorId: details.originatorId || null,
    balance: enteredMoney(balance ?? 0, currency, 'balance'),
    balanceAt: tx.now,
    isMain: 0,
  };
  requireFileDetails(tx, row);
  await tx.db.insertInto('sourceAccounts').values(row).execute();
  await record(tx, row, 'created', `Added the source account ${name}`);
  return presentSourceAccount(tx, row);
}

export async function editSourceAccount(tx: Tx, id: string, edit: SourceAccountPatch) {
  const stored = await loadSourceAccount(tx, id);
  const { currency } = stored;
  const changes: Partial<SourceAccountRow> = {
    name: edit.name ?? stored.name,
    bank: bankAfter(tx, stored.bank, edit),
    ...(edit.originatorId !== undefined && { originatorId: edit.originatorId || null }),
    ...(edit.balance !== undefined && { balance: enteredMoney(edit.balance, currency, 'balance'), balanceAt: tx.now }),
    ...(edit.isMain && { isMain: 1 }),
  };
  const row = { ...stored, ...changes };
  requireFileDetails(tx, row);
  if (edit.isMain)
    await tx.db.updateTable('sourceAccounts').set({ isMain: 0 }).where('currency', '=', currency).execute();
  await tx.db.updateTable('sourceAccounts').set(changes).where('id', '=', id).execute();
  const facts = [
    `Edited ${row.name}`,
    edit.balance !== undefined && `a balance of ${spellMoney(row.balance, currency)}`,
    row.bank && row.bank !== stored.bank && `account ${fromJson(row.bank).maskedAccount}`,
    edit.isMain && `the main account in ${currency}`,
  ];
  await record(tx, row, 'edited', facts.filter(Boolean).join(', '));
  return presentSourceAccount(tx, row);
}

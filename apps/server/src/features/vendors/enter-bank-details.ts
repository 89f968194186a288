import { can, LIVE_STATUSES, type VendorBody } from '@payables/domain';
import { audit } from '#platform/audit';
import { fromJson, toJson } from '#platform/database/json';
import type { StoredBank, VendorRow } from '#platform/database/tables/index';
import { refuseIfAny } from '#platform/errors';
import { notify, peopleWho } from '#platform/notify';
import type { Tx } from '#platform/write';
import { bankDetailFaults, compactBankText, maskAccount } from './bank-details.ts';

type Entry = Pick<VendorBody, 'bankCode' | 'accountNumber'>;

/** Checks bank details as they were typed, and makes them fit to store. */
export function sealBank(tx: Tx, typedCode: string | null | undefined, typedAccount: string): StoredBank {
  const [bankCode, accountNumber] = [compactBankText(typedCode ?? '') || null, compactBankText(typedAccount)];
  refuseIfAny(bankDetailFaults({ bankCode, accountNumber }));
  return {
    bankCode,
    maskedAccount: maskAccount(accountNumber),
    sealedAccount: tx.services.secrets.seal(accountNumber),
    enteredBy: tx.user.id,
    enteredAt: tx.now,
  };
}

/** A part that is left out stays as it is, and so does a masked number that is sent back as it was read. */
export async function enterBankDetails(tx: Tx, vendor: VendorRow, entry: Entry) {
  if (entry.bankCode === undefined && entry.accountNumber === undefined) return;
  const { secrets } = tx.services;
  const onFile = vendor.bank && fromJson(vendor.bank);
  const accountOnFile = onFile ? secrets.unseal(onFile.sealedAccount) : '';
  const keepsAccount = entry.accountNumber === undefined || entry.accountNumber === onFile?.maskedAccount;
  const accountNumber = keepsAccount ? accountOnFile : compactBankText(entry.accountNumber ?? '');
  if (!accountNumber && !entry.bankCode) return removeBankDetails(tx, vendor);

  const entered = sealBank(tx, entry.bankCode === undefined ? onFile?.bankCode : entry.bankCode, accountNumber);
  if (accountNumber === accountOnFile && entered.bankCode === onFile?.bankCode) return;

  if (await worksAtOnce(tx, vendor)) {
    await storeBank(tx, vendor, { bank: toJson(entered), pendingBank: null, everBanked: 1 });
    await auditBank(tx, vendor, 'bank_entered', `Entered account ${entered.maskedAccount} for ${vendor.name}`);
    return;
  }
  await storeBank(tx, vendor, { pendingBank: toJson(entered) });
  await auditBank(tx, vendor, 'bank_change_requested', `Asked to pay ${vendor.name} at ${entered.maskedAccount}`);
  await alertTreasury(tx, vendor, {
    kind: 'vendor.bank_change',
    title: `New bank details for ${vendor.name}`,
    body: `${tx.user.name} entered account ${entered.maskedAccount}. A second person must check and confirm it.`,
  });
}

async function worksAtOnce({ db, user }: Tx, vendor: VendorRow) {
  if (vendor.everBanked || !can(user.role, 'treasury')) return false;
  const liveInvoice = await db
    .selectFrom('invoices')
    .select('id')
    .where('vendorId', '=', vendor.id)
    .where('status', 'in', LIVE_STATUSES)
    .limit(1)
    .executeTakeFirst();
  return !liveInvoice;
}

async function removeBankDetails(tx: Tx, vendor: VendorRow) {
  if (!vendor.bank && !vendor.pendingBank) return;
  await storeBank(tx, vendor, { bank: null, pendingBank: null });
  await auditBank(tx, vendor, 'bank_removed', `Removed the bank details of ${vendor.name}`);
  await alertTreasury(tx, vendor, {
    kind: 'vendor.bank_removed',
    title: `Bank details removed for ${vendor.name}`,
    body: `${tx.user.name} removed them.`,
  });
}

async function alertTreasury(tx: Tx, vendor: VendorRow, alert: { kind: string; title: string; body: string }) {
  await notify(tx, await peopleWho(tx, 'treasury'), { ...alert, refType: 'vendor', refId: vendor.id });
}

export const storeBank = (
  { db }: Tx,
  vendor: VendorRow,
  columns: Partial<Pick<VendorRow, 'bank' | 'pendingBank' | 'everBanked'>>,
) => db.updateTable('vendors').set(columns).where('id', '=', vendor.id).execute();

export const auditBank = (tx: Tx, vendor: VendorRow, event: string, summary: string) =>
  audit(tx, { refType: 'vendor', refId: vendor.id, action: `vendor.${event}`, summary });

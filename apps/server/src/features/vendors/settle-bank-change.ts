import { type bankConfirmBody, can } from '@payables/domain';
import type * as z from 'zod';
import { fromJson } from '#platform/database/json';
import type { StoredBank, VendorRow } from '#platform/database/tables/index';
import { broken, forbidden, Refusal } from '#platform/errors';
import { notify } from '#platform/notify';
import type { Scope } from '#platform/scope';
import type { Tx } from '#platform/write';
import { auditBank, storeBank } from './enter-bank-details.ts';
import { isSecondPerson, loadVendor, readVendor } from './queries.ts';

type Verdict = z.infer<typeof bankConfirmBody>;

function waitingChange(pendingBank: VendorRow['pendingBank'], requestedAt?: string) {
  if (!pendingBank) throw broken('no_bank_change', 'No change of bank details is waiting.');
  const change = fromJson(pendingBank);
  if (requestedAt && requestedAt !== change.enteredAt)
    throw new Refusal(409, [
      { code: 'stale_version', message: 'These details were changed again. Check the new ones.' },
    ]);
  return change;
}

/** The waiting change, if the caller may confirm it. */
export async function requireSecondPerson(tx: Tx, pendingBank: VendorRow['pendingBank'], requestedAt?: string) {
  const change = waitingChange(pendingBank, requestedAt);
  if (await isSecondPerson(tx, change)) return change;
  throw broken('self_approval', 'Someone else must confirm a change made by you or by a person you invited.');
}

export const mayDecline = ({ user }: Scope, { enteredBy }: StoredBank) =>
  can(user.role, 'review') || user.id === enteredBy;

/** The waiting change, if the caller may decline it. Its author may, to take it back. */
export function requireDecliner(tx: Tx, pendingBank: VendorRow['pendingBank'], requestedAt?: string) {
  const change = waitingChange(pendingBank, requestedAt);
  if (mayDecline(tx, change)) return change;
  throw forbidden();
}

export async function confirmBankChange(tx: Tx, id: string, verdict: Verdict) {
  const vendor = await loadVendor(tx, id);
  const change = await requireSecondPerson(tx, vendor.pendingBank, verdict.requestedAt);
  await storeBank(tx, vendor, { bank: vendor.pendingBank, pendingBank: null, everBanked: 1 });
  const summary = `Confirmed account ${change.maskedAccount} for ${vendor.name}: ${verdict.note}`;
  await auditBank(tx, vendor, 'bank_change_confirmed', summary);
  return readVendor(tx, id);
}

export async function declineBankChange(tx: Tx, id: string, verdict: Verdict) {
  const vendor = await loadVendor(tx, id);
  const change = requireDecliner(tx, vendor.pendingBank, verdict.requestedAt);
  await storeBank(tx, vendor, { pendingBank: null });
  const summary = `Declined account ${change.maskedAccount} for ${vendor.name}: ${verdict.note}`;
  await auditBank(tx, vendor, 'bank_change_declined', summary);
  await notify(tx, [change.enteredBy], {
    kind: 'vendor.bank_declined',
    refType: 'vendor',
    refId: id,
    title: `Bank details declined for ${vendor.name}`,
    body: `${tx.user.name}: ${verdict.note}`,
  });
  return readVendor(tx, id);
}

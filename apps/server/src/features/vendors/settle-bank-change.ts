import { type bankConfirmBody, can } from '@payables/domain';
import type * as z from 'zod';
import { fromJson } from '#platform/database/json';
import { broken, forbidden, Refusal } from '#platform/errors';
import { notify } from '#platform/notify';
import type { Tx } from '#platform/write';
import { auditBank, storeBank } from './enter-bank-details.ts';
import { isSecondPerson, loadVendor, readVendor } from './queries.ts';

type Verdict = z.infer<typeof bankConfirmBody>;

async function loadChange(tx: Tx, id: string, { requestedAt }: Verdict) {
  const vendor = await loadVendor(tx, id);
  if (!vendor.pendingBank) throw broken('no_bank_change', 'No change of bank details is waiting.');
  const change = fromJson(vendor.pendingBank);
  if (requestedAt && requestedAt !== change.enteredAt)
    throw new Refusal(409, [
      { code: 'stale_version', message: 'These details were changed again. Check the new ones.' },
    ]);
  return { vendor, change };
}

export async function confirmBankChange(tx: Tx, id: string, verdict: Verdict) {
  const { vendor, change } = await loadChange(tx, id, verdict);
  if (!(await isSecondPerson(tx, change)))
    throw broken('self_approval', 'Someone else must confirm a change made by you or by a person you invited.');
  await storeBank(tx, vendor, { bank: vendor.pendingBank, pendingBank: null, everBanked: 1 });
  const summary = `Confirmed account ${change.maskedAccount} for ${vendor.name}: ${verdict.note}`;
  await auditBank(tx, vendor, 'bank_change_confirmed', summary);
  return readVendor(tx, id);
}

export async function declineBankChange(tx: Tx, id: string, verdict: Verdict) {
  const { vendor, change } = await loadChange(tx, id, verdict);
  if (!can(tx.user.role, 'review') && tx.user.id !== change.enteredBy) throw forbidden();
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

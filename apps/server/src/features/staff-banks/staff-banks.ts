// The accounts that expenses are reimbursed to. Like a vendor's, a change waits for a second person.
import { type bankConfirmBody, can, type StaffBank } from '@payables/domain';
import type * as z from 'zod';
import { isSecondPerson, mayDecline, requireDecliner, requireSecondPerson, sealBank } from '#features/vendors';
import { audit } from '#platform/audit';
import { fromJson, toJson } from '#platform/database/json';
import type { StaffBankRow } from '#platform/database/tables/index';
import { forbidden, notFound } from '#platform/errors';
import { notify, peopleWho } from '#platform/notify';
import type { Scope } from '#platform/scope';
import type { Tx } from '#platform/write';

const loadStaffBank = async ({ db }: Scope, id: string): Promise<StaffBankRow> =>
  (await db.selectFrom('staffBanks').selectAll().where('id', '=', id).executeTakeFirst()) ?? {
    id,
    bank: null,
    pendingBank: null,
  };

async function storeStaffBank(tx: Tx, { id, bank, pendingBank }: StaffBankRow, event: string, summary: string) {
  await tx.db.deleteFrom('staffBanks').where('id', '=', id).execute();
  await tx.db.insertInto('staffBanks').values({ id, bank, pendingBank }).execute();
  await audit(tx, { refType: 'staff_bank', refId: id, action: `staff_bank.${event}`, summary });
  return readStaffBank(tx, id);
}

export async function readStaffBank(scope: Scope, userId: string): Promise<StaffBank> {
  const person = (await scope.people()).get(userId);
  if (!person) throw notFound('person');
  const row = await loadStaffBank(scope, userId);
  const [bank, change] = [row.bank && fromJson(row.bank), row.pendingBank && fromJson(row.pendingBank)];
  return {
    userId,
    userName: person.name,
    bankCode: bank?.bankCode ?? null,
    accountNumber: bank?.maskedAccount ?? null,
    bankChange: change && {
      bankCode: change.bankCode,
      accountNumber: change.maskedAccount,
      requestedAt: change.enteredAt,
      canConfirm: await isSecondPerson(scope, change),
      canDecline: mayDecline(scope, change),
    },
  };
}

export async function enterOwnBank(tx: Tx, bankCode: string | null | undefined, accountNumber: string) {
  const { id, name, role } = tx.user;
  const entered = sealBank(tx, bankCode, accountNumber);
  const row = await loadStaffBank(tx, id);
  const summary = `${name} entered account ${entered.maskedAccount} for reimbursements`;
  const claim = await tx.db
    .selectFrom('expenses')
    .select('id')
    .where('createdBy', '=', id)
    .where('status', 'in', ['pending', 'approved'])
    .limit(1)
    .executeTakeFirst();
  if (!row.bank && !claim && can(role, 'treasury'))
    return storeStaffBank(tx, { id, bank: toJson(entered), pendingBank: null }, 'entered', summary);

  await notify(tx, await peopleWho(tx, 'treasury'), {
    kind: 'staff_bank.bank_change',
    refType: 'staff_bank',
    refId: id,
    title: `New bank details for ${name}`,
    body: `${summary}. A second person must check and confirm it.`,
  });
  return storeStaffBank(tx, { ...row, pendingBank: toJson(entered) }, 'change_requested', summary);
}

type Verdict = z.infer<typeof bankConfirmBody>;

/** The holder hears of every verdict, so that a change made in their name does not pass unseen. */
const tellHolder = (tx: Tx, userId: string, verdict: 'confirmed' | 'declined', summary: string) =>
  notify(tx, [userId], {
    kind: `staff_bank.${verdict}`,
    refType: 'staff_bank',
    refId: userId,
    title: `Your bank details were ${verdict}`,
    body: `${tx.user.name}: ${summary}`,
  });

export async function confirmStaffBank(tx: Tx, userId: string, { note, requestedAt }: Verdict) {
  const { userName } = await readStaffBank(tx, userId);
  const { pendingBank } = await loadStaffBank(tx, userId);
  const change = await requireSecondPerson(tx, pendingBank, requestedAt);
  const summary = `Confirmed account ${change.maskedAccount} for ${userName}: ${note}`;
  await tellHolder(tx, userId, 'confirmed', summary);
  return storeStaffBank(tx, { id: userId, bank: pendingBank, pendingBank: null }, 'change_confirmed', summary);
}

export async function declineStaffBank(tx: Tx, userId: string, { note, requestedAt }: Verdict) {
  if (userId !== tx.user.id && !can(tx.user.role, 'review')) throw forbidden();
  const { userName } = await readStaffBank(tx, userId);
  const row = await loadStaffBank(tx, userId);
  const change = requireDecliner(tx, row.pendingBank, requestedAt);
  const summary = `Declined account ${change.maskedAccount} for ${userName}: ${note}`;
  await tellHolder(tx, userId, 'declined', summary);
  return storeStaffBank(tx, { ...row, pendingBank: null }, 'change_declined', summary);
}

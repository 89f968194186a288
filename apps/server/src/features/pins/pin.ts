import { hash, verify } from '@node-rs/argon2';
import { addMinutes, DAY_MINUTES, PIN_LOCK_MINUTES, PIN_TRIES, type PinState, type Reason } from '@payables/domain';
import { audit } from '#platform/audit';
import type { PinRow } from '#platform/database/tables/index';
import { broken, refuseIfAny } from '#platform/errors';
import type { Guard } from '#platform/http/route';
import { notify, peopleWho } from '#platform/notify';
import type { Scope } from '#platform/scope';
import type { Tx } from '#platform/write';

const loadPin = async ({ db, user }: Scope): Promise<PinRow> =>
  (await db.selectFrom('pins').selectAll().where('id', '=', user.id).executeTakeFirst()) ?? {
    id: user.id,
    hash: null,
    misses: 0,
    lockedUntil: null,
  };

async function storePin(tx: Tx, changes: Partial<PinRow>) {
  const pin = { ...(await loadPin(tx)), ...changes };
  await tx.db.deleteFrom('pins').where('id', '=', pin.id).execute();
  await tx.db
    .insertInto('pins')
    .values({ id: pin.id, hash: pin.hash, misses: pin.misses, lockedUntil: pin.lockedUntil })
    .execute();
}

/** A million PINs are soon tried against a stolen database, so the hash also depends on the server's key. */
const keyed = ({ services, user }: Scope, pin: string) => services.secrets.sign(`${user.id} ${pin}`);

export async function readPinState(scope: Scope): Promise<PinState> {
  const { hash: stored, misses, lockedUntil } = await loadPin(scope);
  return {
    isSet: stored !== null,
    triesLeft: PIN_TRIES - misses,
    lockedUntil: lockedUntil && lockedUntil > scope.now ? lockedUntil : null,
  };
}

export const hashPin = (scope: Scope, pin: string) => hash(keyed(scope, pin));

/** A new PIN does not lift a lock. */
export async function setPin(tx: Tx, pinHash: string) {
  await storePin(tx, { hash: pinHash, misses: 0 });
  await audit(tx, {
    refType: 'user',
    refId: tx.user.id,
    action: 'user.pin_set',
    summary: `${tx.user.name} set their PIN`,
  });
  return readPinState(tx);
}

/** Whoever held a reset link may not be the user, so paying waits a day. */
export const suspendPin = (tx: Tx) =>
  storePin(tx, { hash: null, misses: 0, lockedUntil: addMinutes(tx.now, DAY_MINUTES) });

function lockedFor({ now }: Scope, until: string): Reason {
  const minutes = Math.ceil((Date.parse(until) - Date.parse(now)) / 60_000);
  const wait = minutes > 90 ? `${Math.ceil(minutes / 60)} hours` : `${minutes} minutes`;
  return { code: 'pin_locked', field: 'pin', message: `Paying is locked. Try again in ${wait}.` };
}

/** Guesses are hashed in parallel but judged one at a time, so the sixth learns nothing, even if it was right. */
export const requirePin: Guard<{ pin: string }> = async (scope, { pin }, write) => {
  const { hash: stored } = await loadPin(scope);
  if (!stored) throw broken('pin_not_set', 'Set your PIN before you pay.', 'pin');
  const isRight = await verify(stored, keyed(scope, pin));
  refuseIfAny(await write((tx) => judgeGuess(tx, isRight)));
};

async function judgeGuess(tx: Tx, isRight: boolean): Promise<Reason[]> {
  const { misses, lockedUntil } = await loadPin(tx);
  if (lockedUntil && lockedUntil > tx.now) return [lockedFor(tx, lockedUntil)];
  if (isRight) {
    if (misses > 0) await storePin(tx, { misses: 0 });
    return [];
  }
  const left = PIN_TRIES - misses - 1;
  const wrong = { code: 'wrong_pin', field: 'pin', message: 'Wrong PIN.' };
  if (left > 0) {
    await storePin(tx, { misses: misses + 1 });
    return [{ ...wrong, message: `Wrong PIN. ${left} ${left === 1 ? 'try' : 'tries'} left.` }];
  }
  const until = addMinutes(tx.now, PIN_LOCK_MINUTES);
  await storePin(tx, { misses: 0, lockedUntil: until });
  const about = { refType: 'user', refId: tx.user.id };
  const summary = `${PIN_TRIES} wrong PINs were entered for ${tx.user.name}`;
  await audit(tx, { ...about, action: 'user.pin_locked', summary });
  await notify(tx, await peopleWho(tx, 'administer'), {
    ...about,
    kind: 'pin.locked',
    title: 'Paying was locked',
    body: summary,
  });
  return [wrong, lockedFor(tx, until)];
}

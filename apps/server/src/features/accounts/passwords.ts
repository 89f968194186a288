// Hashing is slow on purpose, so call these outside any transaction.
import { hash, verify } from '@node-rs/argon2';
import { addMinutes } from '@payables/domain';
import type { Database } from '#platform/database/open';
import type { UserRow } from '#platform/database/tables/index';
import { broken, Refusal } from '#platform/errors';
import type { Services } from '#platform/services';

const MAX_FAILURES = 10;
const LOCK_MINUTES = 15;

/** Keyboards compose accented letters in different ways. */
const normalized = (password: string) => password.normalize('NFKC');

export async function hashNewPassword(password: string) {
  // Loaded late, as the list is large and seldom needed.
  const { dictionary } = await import('@zxcvbn-ts/language-common');
  if (dictionary['passwords-common'].includes(normalized(password).toLowerCase()) || new Set(password).size === 1)
    throw broken('common_password', 'Many people use this password. Choose another.', 'password');
  return hash(normalized(password));
}

/** Counts a guess before it is checked, so that guesses made in parallel count too. */
async function countGuess({ db, clock }: Services, email: string) {
  const now = clock();
  const forgottenBefore = addMinutes(now, -LOCK_MINUTES);
  await db.deleteFrom('signInFailures').where('lastAt', '<', forgottenBefore).execute();
  const counted = await db
    .insertInto('signInFailures')
    .values({ email, failures: 1, lastAt: now.toISOString() })
    .onConflict((conflict) =>
      conflict
        .column('email')
        .doUpdateSet((row) => ({ failures: row('signInFailures.failures', '+', 1), lastAt: now.toISOString() }))
        .where('signInFailures.failures', '<', MAX_FAILURES),
    )
    .returning('failures')
    .executeTakeFirst();
  if (counted) return;
  const message = `Too many wrong passwords. Try again in ${LOCK_MINUTES} minutes.`;
  throw new Refusal(429, [{ code: 'too_many_attempts', message }]);
}

/**
 * Locks the user's row if the password that was checked is still theirs. Checking is slow, and whoever knows the old
 * password must not get in behind a change of it.
 */
export const holdPassword = (trx: Database, { id, passwordHash }: UserRow) =>
  trx
    .updateTable('users')
    .set({ passwordHash })
    .where('id', '=', id)
    .where('passwordHash', '=', passwordHash)
    .returningAll()
    .executeTakeFirst();

export const forgetGuesses = ({ db }: Services, email: string) =>
  db.deleteFrom('signInFailures').where('email', '=', email).execute();

/** The user that this email and password belong to, if any. An unknown email takes as long and locks alike. */
export async function checkPassword(services: Services, email: string, password: string) {
  await countGuess(services, email);
  const user = await services.db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
  if (!user) return hash(password).then(() => null);
  if (!(await verify(user.passwordHash, normalized(password)))) return null;
  await forgetGuesses(services, email);
  return user;
}

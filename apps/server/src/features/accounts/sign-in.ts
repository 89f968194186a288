import { Refusal } from '#platform/errors';
import type { Services } from '#platform/services';
import { checkPassword, holdPassword } from './passwords.ts';
import { startSession } from './sessions.ts';

const turnedAway = (code: string, message: string) => new Refusal(401, [{ code, message }]);

export async function signIn(services: Services, email: string, password: string) {
  const checked = await checkPassword(services, email, password);
  return services.db.transaction().execute(async (trx) => {
    const user = checked && (await holdPassword(trx, checked));
    if (!user) throw turnedAway('wrong_password', 'The email or password is wrong.');
    if (!user.active) throw turnedAway('deactivated', 'This account is deactivated. Ask your admin.');
    return startSession(services, trx, user);
  });
}

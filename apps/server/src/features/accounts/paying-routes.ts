// The routes that ask for the password again, since an unlocked phone must not be enough to redirect money.
import { pinBody, pinStateSchema, staffBankBody, staffBankSchema } from '@payables/domain';
import { hashPin, readPinState, setPin } from '#features/pins';
import { enterOwnBank } from '#features/staff-banks';
import { broken } from '#platform/errors';
import { authorize, type Caller } from '#platform/http/authenticate';
import { personal, query, type Route } from '#platform/http/route';
import { readScope } from '#platform/scope';
import type { Services } from '#platform/services';
import { write } from '#platform/write';
import { checkPassword } from './passwords.ts';

async function reauthorize(services: Services, caller: Caller, password: string) {
  const member = authorize(caller, 'member');
  if (!(await checkPassword(services, caller.email, password)))
    throw broken('wrong_password', 'This is not your password.', 'password');
  return member;
}

export const payingRoutes: Route[] = [
  query({
    path: '/me/pin',
    summary: "Read whether the caller's PIN is set or locked",
    access: 'member',
    response: pinStateSchema,
    run: readPinState,
  }),
  personal({
    method: 'PUT',
    path: '/me/pin',
    summary: 'Set or change the PIN that confirms payments',
    body: pinBody,
    response: pinStateSchema,
    async run({ services, caller }, { body }) {
      const user = await reauthorize(services, caller, body.password);
      const pinHash = await hashPin(await readScope(services, user.companyId, user), body.pin);
      return write(services, user, 'member', null, (tx) => setPin(tx, pinHash));
    },
  }),
  personal({
    method: 'PUT',
    path: '/me/bank',
    summary: "Enter the caller's account for reimbursements",
    body: staffBankBody,
    response: staffBankSchema,
    async run({ services, caller }, { body }) {
      const user = await reauthorize(services, caller, body.password);
      return write(services, user, 'member', null, (tx) => enterOwnBank(tx, body.bankCode, body.accountNumber));
    },
  }),
];

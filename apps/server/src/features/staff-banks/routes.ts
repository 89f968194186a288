import { activitySchema, bankConfirmBody, pageOf, pageQuery, staffBankSchema } from '@payables/domain';
import { listBankHistory } from '#features/vendors';
import { command, query } from '#platform/http/route';
import { confirmStaffBank, declineStaffBank, readStaffBank } from './staff-banks.ts';

const response = staffBankSchema;
const history = { query: pageQuery, response: pageOf(activitySchema) };

export const staffBankRoutes = [
  query({
    path: '/me/bank',
    summary: "Read the caller's account for reimbursements",
    access: 'member',
    response,
    run: (scope) => readStaffBank(scope, scope.user.id),
  }),
  query({
    path: '/users/:id/bank',
    summary: "Read a colleague's account for reimbursements",
    access: 'review',
    response,
    run: (scope, { params }) => readStaffBank(scope, params.id),
  }),
  command({
    path: '/users/:id/bank-change/confirm',
    summary: "Confirm a colleague's new bank details",
    access: 'review',
    body: bankConfirmBody,
    response,
    run: (tx, { params, body }) => confirmStaffBank(tx, params.id, body),
  }),
  command({
    path: '/users/:id/bank-change/decline',
    summary: "Decline a colleague's new bank details, or take back your own",
    access: 'member',
    body: bankConfirmBody,
    response,
    run: (tx, { params, body }) => declineStaffBank(tx, params.id, body),
  }),
  query({
    ...history,
    path: '/me/bank-history',
    summary: "List the changes to the caller's account, and who checked them",
    access: 'member',
    run: (scope, { query }) => listBankHistory(scope, scope.user.id, query),
  }),
  query({
    ...history,
    path: '/users/:id/bank-history',
    summary: "List the changes to a colleague's account, and who checked them",
    access: 'review',
    run: async (scope, { params, query }) =>
      listBankHistory(scope, (await readStaffBank(scope, params.id)).userId, query),
  }),
];

import { bankConfirmBody, staffBankSchema } from '@payables/domain';
import { command, query } from '#platform/http/route';
import { confirmStaffBank, readStaffBank } from './staff-banks.ts';

const response = staffBankSchema;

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
];

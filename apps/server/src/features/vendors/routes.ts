import {
  activitySchema,
  bankConfirmBody,
  pageOf,
  pageQuery,
  vendorBody,
  vendorImportSchema,
  vendorPatch,
  vendorQuery,
  vendorSchema,
  vendorTwinQuery,
  vendorTwinsSchema,
} from '@payables/domain';
import { command, query } from '#platform/http/route';
import { listBankHistory } from './bank-history.ts';
import { createVendor } from './create-vendor.ts';
import { editVendor } from './edit-vendor.ts';
import { importVendors, planVendorImport, receiveVendorList } from './import-vendors.ts';
import { listVendors, loadVendor, readVendor } from './queries.ts';
import { confirmBankChange, declineBankChange } from './settle-bank-change.ts';
import { findTwins } from './twins.ts';

export const vendorRoutes = [
  query({
    path: '/vendors',
    summary: 'List vendors by name',
    access: 'books',
    query: vendorQuery,
    response: pageOf(vendorSchema),
    run: (scope, input) => listVendors(scope, input.query),
  }),
  query({
    path: '/vendors/twins',
    summary: 'List the vendors on file that may be the one with this name or email',
    access: 'books',
    query: vendorTwinQuery,
    response: vendorTwinsSchema,
    run: (scope, { query }) => findTwins(scope, query),
  }),
  query({
    method: 'POST',
    path: '/vendors/preview',
    summary: 'Show what importing a CSV list of vendors would add',
    access: 'books',
    response: vendorImportSchema,
    run: async (scope, { request }) => (await planVendorImport(scope, await receiveVendorList(request))).result,
  }),
  command({
    path: '/vendors/import',
    summary: 'Import a CSV list of vendors: multipart file',
    access: 'books',
    response: vendorImportSchema,
    prepare: (_scope, { request }) => receiveVendorList(request),
    run: (tx, _input, received) => importVendors(tx, received),
  }),
  query({
    path: '/vendors/:id',
    summary: 'Read a vendor',
    access: 'books',
    response: vendorSchema,
    run: (scope, { params }) => readVendor(scope, params.id),
  }),
  command({
    path: '/vendors',
    summary: 'Add a vendor',
    access: 'books',
    creates: true,
    body: vendorBody,
    response: vendorSchema,
    run: (tx, { body }) => createVendor(tx, body),
  }),
  command({
    method: 'PATCH',
    path: '/vendors/:id',
    summary: 'Edit a vendor. Changed bank details wait for a second person',
    access: 'books',
    body: vendorPatch,
    response: vendorSchema,
    run: (tx, { params, body }) => editVendor(tx, params.id, body),
  }),
  query({
    path: '/vendors/:id/bank-history',
    summary: "List the changes to a vendor's bank details, and who checked them",
    access: 'books',
    query: pageQuery,
    response: pageOf(activitySchema),
    run: async (scope, { params, query }) => listBankHistory(scope, (await loadVendor(scope, params.id)).id, query),
  }),
  command({
    path: '/vendors/:id/bank-change/confirm',
    summary: "Confirm someone else's change of bank details",
    access: 'review',
    body: bankConfirmBody,
    response: vendorSchema,
    run: (tx, { params, body }) => confirmBankChange(tx, params.id, body),
  }),
  command({
    path: '/vendors/:id/bank-change/decline',
    summary: 'Decline a change of bank details and keep those on file',
    access: 'books',
    body: bankConfirmBody,
    response: vendorSchema,
    run: (tx, { params, body }) => declineBankChange(tx, params.id, body),
  }),
];

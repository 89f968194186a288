// Who may call each route, and a call of it that succeeds. The roles come from the rules, not from the server's code.
import { PASSWORD, PIN, PIXEL } from '../../../apps/server/test/index.ts';
import * as the from './records.ts';
import * as sample from './samples.ts';

export const ANYONE = 'anyone';
/** The link is the only credential. */
export const VENDOR = 'vendor';
/** With a company or without. */
export const SIGNED_IN = 'signed in';
const EVERY_ROLE = ['employee', 'clerk', 'approver', 'payer', 'admin'];
const OFFICE = ['clerk', 'approver', 'payer', 'admin'];
const APPROVERS = ['approver', 'payer', 'admin'];
const PAYERS = ['payer', 'admin'];
const ADMINS = ['admin'];

const { field, from } = the;
const on = (id, body) => ({ params: { id }, body });
const reason = { reason: 'Entered twice' };
const note = { note: 'Phoned them' };
const seen = (record, rest) => on(record, { version: field(record, 'version'), ...rest });
const BILL = {
  vendorId: the.vendor,
  number: 'AT-2041',
  issueDate: the.today,
  dueDate: the.nextWeek,
  currency: 'USD',
  poId: the.partlyReceivedOrder,
  lines: [{ ...the.LINE, qty: 4, poLineId: the.firstLine(the.order) }],
  total: 50,
  imageId: the.myFile,
  extraImageIds: [the.myEInvoice],
  iban: the.IBAN,
};
const PAYMENT = {
  sourceIds: [the.invoice],
  amount: 40,
  method: 'transfer',
  payDate: the.today,
  sourceAccountId: the.account,
};
const VERDICT = { outcome: 'paid', ...note, pin: PIN };
const ofVendor = { query: { vendorId: the.vendor } };
const ofAccount = { query: { accountId: the.account } };
const upload = { params: { fileKey: the.myFile } };
const statements = {
  fields: { cardLast4: '4242', spending: 'positive', dateOrder: 'day_first', decimalMark: 'point' },
  files: [sample.CSV_STATEMENT, sample.SPLIT_STATEMENT, sample.OFX_STATEMENT],
};
const eInvoices = [sample.E_INVOICE, sample.CROSS_INDUSTRY_INVOICE];
const reportOn = (write) => from(the.filedTransfer, ({ providerRef }) => write(providerRef, the.ACCOUNT_NUMBERS.own));
const link = { params: { token: the.portalToken } };

const approvable = (path, who, { draft, mine, pending }) => ({
  [`POST ${path}/{id}/submit`]: [who, on(draft)],
  [`POST ${path}/{id}/recall`]: [who, on(mine)],
  [`POST ${path}/{id}/approve`]: [APPROVERS, seen(pending)],
  [`POST ${path}/{id}/reject`]: [APPROVERS, seen(pending, reason)],
  [`GET ${path}/{id}/activity`]: [who, on(draft)],
  [`POST ${path}/{id}/comments`]: [who, on(draft, { body: 'Checked' })],
});
const reports = (path, names) => Object.fromEntries(names.map((name) => [`GET ${path}/${name}`, [OFFICE, ofVendor]]));

/**
 * `as` names a caller other than the role's. `files` are those that a multipart route takes, after its `fields`.
 * `private` marks a record that no colleague may reach. `alone` marks a call that changes the whole company.
 */
const API = {
  'GET /health': [ANYONE],
  'GET /openapi.json': [ANYONE],
  'GET /server': [ANYONE],
  'POST /auth/sign-up': [
    ANYONE,
    { body: { email: the.newEmail, password: PASSWORD, name: 'Nia', inviteToken: field(the.invite, 'token') } },
  ],
  'POST /auth/sign-in': [ANYONE, { body: { email: field(the.loner, 'email'), password: PASSWORD } }],
  'POST /auth/refresh': [ANYONE, { body: { refreshToken: field(the.loner, 'refreshToken') } }],
  'POST /auth/sign-out': [ANYONE, { body: { refreshToken: field(the.loner, 'refreshToken') } }],
  'POST /auth/invite': [ANYONE, { body: { token: field(the.invite, 'token') } }],
  'POST /auth/forgot-password': [ANYONE, { body: { email: field(the.colleague, 'email') } }],
  'POST /auth/reset-password': [ANYONE, { body: { token: field(the.resetLink, 'token'), password: PASSWORD } }],

  'GET /me': [SIGNED_IN],
  'PATCH /me': [SIGNED_IN, { as: the.colleague, body: { standInId: the.reviewer, awayUntil: the.nextWeek } }],
  'PUT /me/password': [SIGNED_IN, { as: the.colleague, body: { currentPassword: PASSWORD, password: PASSWORD } }],
  'POST /me/join': [SIGNED_IN, { as: the.loner, body: { token: field(the.lonersInvite, 'token') } }],
  'POST /companies': [SIGNED_IN, { as: the.loner, body: { name: 'Own', baseCurrency: 'USD', country: 'US' } }],
  'GET /me/pin': [EVERY_ROLE],
  'PUT /me/pin': [EVERY_ROLE, { alone: true, body: { password: PASSWORD, pin: PIN } }],
  'GET /me/bank': [EVERY_ROLE],
  'PUT /me/bank': [EVERY_ROLE, { alone: true, body: { password: PASSWORD, ...the.NEW_BANK } }],
  'GET /me/bank-history': [EVERY_ROLE],
  'GET /notifications': [EVERY_ROLE],
  'POST /notifications/read': [EVERY_ROLE],
  'POST /notifications/{id}/read': [EVERY_ROLE, { ...on(the.myAlert), private: true }],

  'GET /companies/{id}': [EVERY_ROLE, on(the.company)],
  'PATCH /companies/{id}': [ADMINS, { ...on(the.company, { priceTolerancePercent: 2 }), alone: true }],
  'GET /companies/{id}/invites': [PAYERS, on(the.company)],
  'POST /companies/{id}/invites': [PAYERS, on(the.company, { email: the.newEmail, role: 'clerk' })],
  'DELETE /companies/{id}/invites/{inviteId}': [PAYERS, { params: { id: the.company, inviteId: the.openInvite } }],
  'GET /users': [EVERY_ROLE],
  'PATCH /users/{id}': [ADMINS, on(the.colleague, { role: 'clerk' })],
  'POST /users/{id}/reset-link': [ADMINS, on(the.colleague)],
  'GET /users/{id}/bank': [APPROVERS, on(the.movingColleague)],
  'GET /users/{id}/bank-history': [APPROVERS, on(the.movingColleague)],
  'POST /users/{id}/bank-change/confirm': [APPROVERS, on(the.movingColleague, note)],
  'POST /users/{id}/bank-change/decline': [APPROVERS, on(the.movingColleague, note)],
  'GET /audit-log': [ADMINS],

  'GET /vendors': [OFFICE],
  'GET /vendors/twins': [OFFICE, { query: { name: 'Alder Timber', except: the.vendor } }],
  'POST /vendors': [OFFICE, { body: { name: the.newEmail, currency: 'USD', ...the.VENDOR_BANK } }],
  'POST /vendors/preview': [OFFICE, { files: [sample.VENDOR_LIST] }],
  'POST /vendors/import': [OFFICE, { files: [sample.VENDOR_LIST] }],
  'GET /vendors/{id}': [OFFICE, on(the.vendor)],
  'PATCH /vendors/{id}': [OFFICE, on(the.vendor, { ...the.NEW_BANK, terms: { netDays: 30 } })],
  'GET /vendors/{id}/bank-history': [OFFICE, on(the.movingVendor)],
  'POST /vendors/{id}/bank-change/confirm': [APPROVERS, on(the.movingVendor, note)],
  'POST /vendors/{id}/bank-change/decline': [APPROVERS, on(the.movingVendor, note)],

  'GET /purchase-orders': [EVERY_ROLE, ofVendor],
  'GET /purchase-orders/suggestions': [OFFICE, ofVendor],
  'POST /purchase-orders': [OFFICE, { body: { ...the.PURCHASE, attachmentIds: [the.myReceipt] } }],
  'GET /purchase-orders/{id}': [EVERY_ROLE, on(the.sentOrder)],
  'PATCH /purchase-orders/{id}': [
    OFFICE,
    seen(the.draftOrder, {
      vendorId: the.vendor,
      lines: [{ ...the.LINE, id: the.firstLine(the.draftOrder) }],
      attachmentIds: [the.myReceipt],
    }),
  ],
  'GET /purchase-orders/{id}/timeline': [OFFICE, on(the.sentOrder)],
  'GET /purchase-orders/{id}/pdf': [OFFICE, on(the.order)],
  'POST /purchase-orders/{id}/cancel': [OFFICE, on(the.order, reason)],
  'POST /purchase-orders/{id}/close': [OFFICE, on(the.partlyReceivedOrder, reason)],
  'POST /purchase-orders/{id}/send': [OFFICE, on(the.order)],
  'POST /purchase-orders/{id}/revoke-link': [OFFICE, on(the.sentOrder)],
  'POST /purchase-orders/{id}/proposal': [OFFICE, on(the.delayedOrder, { date: the.laterDay, accept: true })],
  'PUT /purchase-orders/{id}/attachments/{receiptId}': [
    OFFICE,
    { params: { id: the.order, receiptId: the.attachment }, body: { shared: true } },
  ],
  ...approvable('/purchase-orders', OFFICE, {
    draft: the.draftOrder,
    mine: the.myPendingOrder,
    pending: the.pendingOrder,
  }),
  'GET /goods-receipts': [EVERY_ROLE, { query: { poId: the.partlyReceivedOrder } }],
  'GET /goods-receipts/{id}': [EVERY_ROLE, on(the.delivery)],
  'POST /goods-receipts': [
    EVERY_ROLE,
    { body: { poId: the.order, lines: [{ poLineId: the.firstLine(the.order), qty: 1 }], photoId: the.myFile } },
  ],

  'POST /media': [EVERY_ROLE, { files: [PIXEL, ...eInvoices] }],
  'GET /media/{fileKey}': [EVERY_ROLE, upload],
  'GET /media/{fileKey}/info': [EVERY_ROLE, upload],
  'GET /media/{fileKey}/thumbnail': [EVERY_ROLE, upload],
  'GET /media/{fileKey}/pages/{page}': [EVERY_ROLE, { params: { fileKey: the.myFile, page: '1' } }],
  'POST /invoices/extract': [OFFICE, { body: { fileKey: the.myEInvoice } }],
  'POST /receipts/extract': [EVERY_ROLE, { body: { fileKey: the.myPdf } }],
  'POST /invoices/intake': [OFFICE, { body: { fileKeys: [the.myEInvoice] } }],
  'GET /intake': [OFFICE],
  'GET /intake/address': [OFFICE],
  'POST /intake/address': [ADMINS],
  'GET /intake/{id}': [OFFICE, on(the.arrival)],
  'POST /intake/{id}/read': [OFFICE, on(the.unreadArrival)],

  'GET /invoices': [OFFICE, { query: { vendorId: the.vendor, poId: field(the.earlyInvoice, 'poId') } }],
  'POST /invoices': [OFFICE, { body: BILL }],
  'POST /invoices/check': [OFFICE, { body: { ...BILL, id: the.draftInvoice } }],
  'GET /invoices/{id}': [OFFICE, on(the.invoice)],
  'PATCH /invoices/{id}': [OFFICE, seen(the.draftInvoice, BILL)],
  'DELETE /invoices/{id}': [OFFICE, on(the.draftInvoice)],
  'POST /invoices/{id}/void': [PAYERS, on(the.invoice, reason)],
  'POST /invoices/{id}/credits': [OFFICE, on(the.invoice, { creditNoteId: the.creditNote, amount: 10 })],
  'POST /invoices/{id}/credits/{creditId}/undo': [
    OFFICE,
    { params: { id: the.invoice, creditId: the.credit }, body: reason },
  ],
  'POST /invoices/{id}/request-receipt': [OFFICE, on(the.earlyInvoice)],
  ...approvable('/invoices', OFFICE, {
    draft: the.draftInvoice,
    mine: the.myPendingInvoice,
    pending: the.pendingInvoice,
  }),
  'GET /approvals': [EVERY_ROLE],
  'GET /approvals/route': [OFFICE, { query: { amount: 100 } }],
  'POST /approvals/approve': [
    APPROVERS,
    {
      body: { items: [{ id: the.pendingOrder, kind: 'purchase_order', version: field(the.pendingOrder, 'version') }] },
    },
  ],

  'GET /receipts': [EVERY_ROLE],
  'POST /receipts': [EVERY_ROLE, { body: { fileKey: the.myFile } }],
  'GET /receipts/{id}': [EVERY_ROLE, { ...on(the.myReceipt), private: true }],
  'PATCH /receipts/{id}': [EVERY_ROLE, { ...on(the.myReceipt, { merchant: 'Taxi' }), private: true }],
  'DELETE /receipts/{id}': [EVERY_ROLE, { ...on(the.myReceipt), private: true }],
  'GET /expenses': [EVERY_ROLE],
  'POST /expenses': [EVERY_ROLE, { body: { ...the.CLAIM, receiptIds: [the.myReceipt] } }],
  'GET /expenses/{id}': [EVERY_ROLE, { ...on(the.myExpense), private: true }],
  'PATCH /expenses/{id}': [EVERY_ROLE, { ...seen(the.myExpense, { receiptIds: [the.myReceipt] }), private: true }],
  'DELETE /expenses/{id}': [EVERY_ROLE, { ...on(the.myExpense), private: true }],
  ...approvable('/expenses', EVERY_ROLE, {
    draft: the.myExpense,
    mine: the.myPendingExpense,
    pending: the.pendingExpense,
  }),
  'GET /card-transactions': [OFFICE],
  'POST /card-transactions': [OFFICE, { body: the.CHARGE }],
  'POST /card-transactions/preview': [OFFICE, statements],
  'POST /card-transactions/import': [OFFICE, statements],
  'DELETE /card-transactions/{id}': [OFFICE, on(the.charge)],
  'GET /card-transactions/{id}/suggestions': [OFFICE, on(the.charge)],
  'GET /card-transactions/{id}/receipt': [OFFICE, on(the.pairedCharge)],
  'POST /card-transactions/{id}/pair': [OFFICE, on(the.charge, { receiptId: the.myReceipt })],
  'POST /card-transactions/{id}/unpair': [OFFICE, on(the.pairedCharge)],

  'GET /source-accounts': [PAYERS],
  'POST /source-accounts': [PAYERS, { body: { name: 'Spare', currency: 'USD', rail: 'nacha', ...the.OWN_BANK } }],
  'GET /source-accounts/{id}': [PAYERS, on(the.account)],
  'PATCH /source-accounts/{id}': [PAYERS, on(the.account, { balance: 50_000 })],
  'GET /payables': [PAYERS],
  'GET /payments': [OFFICE, { query: { sourceId: from(the.transfer, ({ sourceIds }) => sourceIds[0]) } }],
  'GET /payments/attention': [OFFICE],
  'GET /payments/{id}': [OFFICE, on(the.transfer)],
  'POST /payments': [PAYERS, { body: { ...PAYMENT, pin: PIN } }],
  'POST /payment-runs': [
    PAYERS,
    {
      body: {
        payments: [PAYMENT],
        credits: [{ creditNoteId: the.creditNote, invoiceId: the.invoice, amount: 10 }],
        pin: PIN,
      },
    },
  ],
  'POST /payments/{id}/cancel': [PAYERS, on(the.scheduledTransfer, reason)],
  'POST /payments/{id}/release': [PAYERS, on(the.heldTransfer, { pin: PIN })],
  'POST /payments/{id}/resolve': [PAYERS, on(the.filedTransfer, VERDICT)],
  'GET /payments/{id}/remittance': [OFFICE, on(the.cheque)],
  'GET /payments/{id}/remittance/pdf': [OFFICE, on(the.cheque)],
  'POST /payments/{id}/remittance': [PAYERS, on(the.advisedCheque)],
  'GET /bank-files': [PAYERS],
  'GET /bank-files/preview': [PAYERS, { query: { sourceAccountId: the.accountWithTransfer } }],
  'POST /bank-files': [PAYERS, { body: { sourceAccountId: the.accountWithTransfer, pin: PIN } }],
  'GET /bank-files/{id}/content': [PAYERS, on(the.bankFile)],
  'POST /bank-files/{id}/resolve': [PAYERS, on(the.bankFile, VERDICT)],
  'POST /bank-reports': [
    PAYERS,
    { files: [sample.achReturn, sample.statusReport, sample.bankStatement].map(reportOn) },
  ],
  'GET /restore-review': [OFFICE],
  'POST /restore-review/confirm': [PAYERS, { alone: true, body: { pin: the.restoredPin } }],

  'GET /dashboard': [OFFICE],
  'GET /discounts': [OFFICE],
  ...reports('/reports', ['aging', 'open-items', 'unbilled', 'roll-forward', 'entries', 'spend']),
  ...reports('/exports', ['aging', 'open-items', 'unbilled', 'roll-forward', 'entries', 'spend']),
  ...reports('/exports', ['invoice-lines', 'payments']),
  'GET /forecast': [PAYERS, ofAccount],
  'GET /forecast/entries': [PAYERS, ofAccount],
  'GET /forecast/plan': [PAYERS, ofAccount],
  'GET /forecast/plan/suggestion': [PAYERS, ofAccount],
  'PUT /forecast/minimum': [PAYERS, { body: { accountId: the.account, minimum: 100 } }],
  'GET /inflows': [PAYERS],
  'POST /inflows': [PAYERS, { body: the.INCOME }],
  'PUT /inflows/{id}': [PAYERS, on(the.inflow, the.INCOME)],
  'DELETE /inflows/{id}': [PAYERS, on(the.inflow)],

  'GET /tickets': [SIGNED_IN],
  'POST /tickets': [EVERY_ROLE, { body: { subject: 'Stuck', body: 'Help', attachmentId: the.myFile } }],
  'GET /tickets/{id}': [SIGNED_IN, { ...on(the.myTicket), private: true }],
  'GET /tickets/{id}/attachments/{fileKey}': [
    SIGNED_IN,
    { params: { id: the.myTicket, fileKey: the.myFile }, private: true },
  ],
  'POST /tickets/{id}/messages': [SIGNED_IN, { ...on(the.myTicket, { body: 'Any news?' }), private: true }],
  'POST /tickets/{id}/resolve': [SIGNED_IN, { ...on(the.myTicket), private: true }],
};

const PORTAL = {
  'GET /{token}': [VENDOR, { ...link, query: { part: '1', invoiced: '1' } }],
  'GET /{token}/invoice': [VENDOR, link],
  'GET /{token}/pdf': [VENDOR, link],
  'GET /{token}/files/{id}': [VENDOR, { params: { token: the.portalToken, id: the.attachment } }],
  'POST /{token}/acknowledge': [VENDOR, { ...link, form: { name: 'Vic Vendor' } }],
  'POST /{token}/decline': [VENDOR, { ...link, form: { comment: 'Out of stock' } }],
  'POST /{token}/propose': [VENDOR, { ...link, form: { date: the.laterDay, comment: 'Late lorry' } }],
  'POST /{token}/invoice': [
    VENDOR,
    {
      ...link,
      form: from(the.order, the.today, ({ lines }, issueDate) => ({
        number: 'V-1',
        issueDate,
        tax: '1.25',
        [`qty.${lines[0].id}`]: '2',
      })),
    },
  ],
  'POST /{token}/invoice-file': [VENDOR, { ...link, files: eInvoices }],
};

const under = (prefix, table) =>
  Object.entries(table).map(([route, [who, call]]) => {
    const [method, path] = route.split(' ');
    return { name: `${method} ${prefix}${path}`, method, path: prefix + path, who, ...call };
  });

export const CALLS = [...under('/api', API), ...under('/portal', PORTAL)];

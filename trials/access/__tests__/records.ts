// The records that calls are made on. Each is a function of a `Stage`, which makes it at most once.
import { randomUUID } from 'node:crypto';
import { daysAfter, Firm, invoicePdf, PASSWORD, PIN, PIXEL, signUp } from '../../../apps/server/test/index.ts';
import { E_INVOICE } from './samples.ts';

export const ROLES = ['employee', 'clerk', 'approver', 'payer', 'admin'];
export const ACCOUNT_NUMBERS = { own: '9900112277', vendor: '5550123466', changed: '7770456388' };
export const IBAN = 'DE89370400440532013000';
export const OWN_BANK = { bankCode: '011000015', accountNumber: ACCOUNT_NUMBERS.own, originatorId: '1234567890' };
export const VENDOR_BANK = { bankCode: '021000021', accountNumber: ACCOUNT_NUMBERS.vendor };
export const NEW_BANK = { bankCode: '021000021', accountNumber: ACCOUNT_NUMBERS.changed };

/** The firm's own four people make the records. `callers`, one in each role, have had no hand in them. */
export async function openCompany(url, name) {
  const firm = await Firm.open(url, { name });
  const hire = async (role) => {
    const person = await firm.hire(role, { approvalLimit: role === 'payer' ? 10_000 : undefined });
    await person.put('/me/pin', { password: PASSWORD, pin: PIN });
    return [role, person];
  };
  const callers = Object.fromEntries(await Promise.all(ROLES.map(hire)));
  await firm.openAccount({ rail: 'nacha', ...OWN_BANK, balance: 50_000 });
  return Object.assign(firm, { name, callers });
}

/** The records of one call, which `me` is about to make. */
export class Stage {
  #made = new Map();

  constructor(server, firm, me) {
    Object.assign(this, { server, firm, me });
  }

  make(record) {
    if (!this.#made.has(record)) this.#made.set(record, record(this));
    return this.#made.get(record);
  }

  /** A copy of `value` in which each record has been made, and stands as its id. */
  async fill(value) {
    if (typeof value === 'function') {
      const made = await this.make(value);
      return made?.id ?? made;
    }
    if (!value || typeof value !== 'object' || Buffer.isBuffer(value)) return value;
    const copy = Array.isArray(value) ? [] : {};
    for (const [key, part] of Object.entries(value)) copy[key] = await this.fill(part);
    return copy;
  }
}

/** A record made from others. */
export const from =
  (...parts) =>
  async (stage) => {
    const made = [];
    for (const record of parts.slice(0, -1)) made.push(await stage.make(record));
    return parts.at(-1)(...made, stage);
  };
export const field = (record, name) => from(record, (made) => made[name]);

export const company = ({ firm }) => firm;
export const today = ({ firm }) => firm.today;
export const nextWeek = ({ firm }) => daysAfter(firm.today, 7);
export const newEmail = () => `${randomUUID()}@example.test`;
export const loner = ({ firm }) => signUp(firm.url, 'Lou Loner');
export const colleague = ({ firm }) => firm.hire('employee');
export const reviewer = ({ firm }) => firm.approver;
const inviteFor = (email, { firm }) => firm.admin.post(`/companies/${firm.id}/invites`, { email, role: 'clerk' });
export const invite = from(newEmail, inviteFor);
export const lonersInvite = from(field(loner, 'email'), inviteFor);
export const openInvite = from(newEmail, invite, async (email, _link, { firm }) =>
  (await firm.admin.get(`/companies/${firm.id}/invites`)).items.find((open) => open.email === email),
);
export const resetLink = from(colleague, ({ id }, { firm }) => firm.admin.post(`/users/${id}/reset-link`));
export const movingColleague = from(colleague, async (person) => {
  await person.put('/me/bank', { password: PASSWORD, ...NEW_BANK });
  return person;
});

export const vendor = ({ firm }) =>
  firm.vendor({ name: `${firm.name} timber ${randomUUID()}`, email: 'sales@timber.test', ...VENDOR_BANK });
export const movingVendor = from(vendor, ({ id }, { firm }) => firm.clerk.patch(`/vendors/${id}`, NEW_BANK));

export const myFile = ({ me }) => me.upload(PIXEL);
export const myEInvoice = ({ me }) => me.upload(E_INVOICE);
export const myPdf = async ({ me, firm }) => me.upload(await invoicePdf('Alder Timber', 'AT-2041', firm.today));
export const myReceipt = from(myFile, (fileKey, { me }) => me.post('/receipts', { fileKey }));
export const myTicket = from(myFile, (attachmentId, { me, firm }) =>
  me.post('/tickets', { subject: 'Stuck', body: `Help for ${firm.name}`, attachmentId }),
);
export const myAlert = from(myTicket, async ({ id }, { server, me }) => {
  await server.operator.post(`/tickets/${id}/messages`, { body: 'Looking into it' });
  return (await me.get('/notifications')).items[0];
});

const submit = (path, person) => (draft, stage) => person(stage).post(`${path}/${draft.id}/submit`);
const me = (stage) => stage.me;
const clerk = ({ firm }) => firm.clerk;

export const CLAIM = { category: 'Taxi', amount: 18.4, currency: 'USD', date: today, paidBy: 'personal' };
const claimBy = (person) => async (stage) => person(stage).post('/expenses', await stage.fill(CLAIM));
export const myExpense = claimBy(me);
export const myPendingExpense = from(myExpense, submit('/expenses', me));
export const pendingExpense = from(claimBy(clerk), submit('/expenses', clerk));

export const LINE = { desc: 'Oak boards', qty: 10, unitPrice: 12.5 };
export const PURCHASE = { vendorId: vendor, currency: 'USD', deliveryDate: nextWeek, lines: [LINE] };
export const draftOrder = async (stage) => stage.firm.clerk.post('/purchase-orders', await stage.fill(PURCHASE));
export const pendingOrder = from(draftOrder, submit('/purchase-orders', clerk));
export const myPendingOrder = from(draftOrder, submit('/purchase-orders', me));
export const attachment = async ({ firm }) => firm.clerk.post('/receipts', { fileKey: await firm.clerk.upload(PIXEL) });
export const order = from(vendor, attachment, (seller, { id }, { firm }) =>
  firm.order(seller, [[LINE.qty, LINE.unitPrice]], { attachmentIds: [id] }),
);
export const firstLine = (record) => from(record, ({ lines }) => lines[0]);
export const delivery = from(order, (po, { firm }) => firm.receive(po, 4));
export const partlyReceivedOrder = from(order, delivery, (po) => po);
export const sentOrder = from(order, attachment, async ({ id }, receipt, { firm }) => {
  await firm.clerk.put(`/purchase-orders/${id}/attachments/${receipt.id}`, { shared: true });
  return firm.clerk.post(`/purchase-orders/${id}/send`);
});
export const portalToken = from(sentOrder, ({ portalUrl }) => portalUrl.split('/').at(-1));
export const laterDay = ({ firm }) => daysAfter(firm.today, 9);
export const delayedOrder = from(sentOrder, portalToken, laterDay, async (po, token, date, { firm }) => {
  await fetch(`${firm.url}/portal/${token}/propose`, { method: 'POST', body: new URLSearchParams({ date }) });
  return po;
});

export const draftInvoice = from(vendor, (seller, { firm }) => firm.draft(seller, [[1, 100]]));
export const pendingInvoice = from(draftInvoice, submit('/invoices', clerk));
export const myPendingInvoice = from(draftInvoice, submit('/invoices', me));
export const earlyInvoice = from(vendor, order, (seller, po, { firm }) =>
  firm.submitted(seller, [[LINE.qty, LINE.unitPrice]], { order: po }),
);
export const invoice = from(vendor, (seller, { firm }) => firm.approved(seller, [[1, 100]]));
export const creditNote = from(vendor, (seller, { firm }) => firm.approved(seller, [[1, 10]], { kind: 'credit_note' }));
export const credit = from(invoice, creditNote, async ({ id }, note, { firm }) => {
  const { credits } = await firm.payer.post(`/invoices/${id}/credits`, { creditNoteId: note.id, amount: 10 });
  return credits[0];
});
export const arrival = async ({ firm }) =>
  firm.clerk.post('/invoices/intake', { fileKeys: [await firm.clerk.upload(E_INVOICE)] });
export const unreadArrival = from(arrival, async (draft, { server }) => {
  await server.services.db.updateTable('arrivals').set({ state: 'failed' }).where('id', '=', draft.id).execute();
  return draft;
});

export const account = ({ firm }) => firm.account;
export const INCOME = { name: 'Sales', sourceAccountId: account, amount: 900, firstDate: nextWeek, repeat: 'monthly' };
export const inflow = async (stage) => stage.firm.payer.post('/inflows', await stage.fill(INCOME));
const paid = (fields) =>
  from(invoice, async (bill, stage) =>
    stage.firm.payer.post('/payments', stage.firm.paymentBody([bill], 100, await stage.fill(fields))),
  );
export const transfer = paid({});
export const scheduledTransfer = paid({ payDate: nextWeek });
export const cheque = paid({ method: 'manual' });
export const advisedCheque = from(cheque, async (payment, { server }) => {
  await server.services.db.updateTable('mail').set({ state: 'sent' }).where('refId', '=', payment.id).execute();
  return payment;
});
export const heldTransfer = from(scheduledTransfer, movingVendor, async (payment, { id }, { firm }) => {
  await firm.approver.post(`/vendors/${id}/bank-change/confirm`, { note: 'Phoned them' });
  return payment;
});
export const accountWithTransfer = from(transfer, (_payment, { firm }) => firm.account);
export const bankFile = from(accountWithTransfer, ({ id }, { firm }) =>
  firm.payer.post('/bank-files', { sourceAccountId: id, pin: PIN }),
);
export const filedTransfer = from(transfer, bankFile, ({ id }, _file, { firm }) => firm.payer.get(`/payments/${id}`));
export const restoredPin = async ({ server, firm }) => {
  const restoredFrom = new Date().toISOString();
  await server.services.db.updateTable('companies').set({ restoredFrom }).where('id', '=', firm.id).execute();
  return PIN;
};

export const CHARGE = { cardLast4: '4242', date: today, merchant: 'Taxi', amount: 18.4 };
export const charge = async (stage) => stage.firm.clerk.post('/card-transactions', await stage.fill(CHARGE));
export const pairedCharge = from(charge, myReceipt, ({ id }, receipt, { me }) =>
  me.post(`/card-transactions/${id}/pair`, { receiptId: receipt.id }),
);

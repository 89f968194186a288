import { describe, expect, it } from 'vitest';
import { Firm, useServer } from '#testing';

const server = useServer();

describe('taking a credit back', () => {
  it('restores both balances, once, and keeps the reason', async () => {
    const firm = await Firm.open(server.url);
    const vendor = await firm.vendor();
    const invoice = await firm.approved(vendor, [[1, 100]]);
    const note = await firm.approved(vendor, [[1, 120]], { kind: 'credit_note' });
    const credited = await firm.clerk.post(`/invoices/${invoice.id}/credits`, { creditNoteId: note.id, amount: 100 });
    expect(credited.status).toBe('paid');

    const undo = `/invoices/${invoice.id}/credits/${credited.credits[0].id}/undo`;
    expect((await firm.clerk.try('POST', undo, { reason: '' })).status).toBe(422);
    const restored = await firm.clerk.post(undo, { reason: 'Wrong invoice' });
    expect(restored).toMatchObject({ status: 'approved', balance: 100, credits: [] });
    expect(await firm.reread(note)).toMatchObject({ balance: 120, credits: [] });
    expect((await firm.clerk.try('POST', undo, { reason: 'Again' })).codes).toEqual(['already_undone']);
    expect((await firm.clerk.get(`/invoices/${note.id}/activity`)).items[0].summary).toContain('Wrong invoice');

    await firm.openAccount({ rail: 'manual' });
    await firm.payer.post('/payments', firm.paymentBody([invoice], 40, { method: 'manual', chequeNumber: '101' }));
    expect((await firm.reread(invoice)).available).toBe(60);
  });
});

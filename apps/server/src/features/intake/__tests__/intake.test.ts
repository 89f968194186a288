import { describe, expect, it, vi } from 'vitest';
import { writeUnattended } from '#platform/write';
import { Firm, invoicePdf, useServer } from '#testing';
import { admitDraft, readNextArrival } from '../index.ts';

const server = useServer({}, { alone: true });
const VENDOR = 'Kestrel Lumber';

async function arrive(bytes?: Buffer) {
  const firm = await Firm.open(server.url);
  const vendor = await firm.vendor({ name: VENDOR });
  const fileKey = await firm.clerk.upload(bytes ?? (await invoicePdf(VENDOR, 'K-310', firm.today)));
  const draft = await firm.clerk.post('/invoices/intake', { fileKeys: [fileKey], fileName: 'scan.pdf' });
  return { firm, vendor, fileKey, draft };
}

describe('arrived drafts', () => {
  it('are read after a restart, keep their evidence and never submit themselves', async () => {
    const { firm, vendor, fileKey, draft } = await arrive();
    expect(draft).toMatchObject({ createdBy: null, arrival: { state: 'waiting', sender: 'Cleo Clerk' } });
    expect(await firm.clerk.get('/intake')).toMatchObject({ count: 1, beingRead: 1 });
    await server.restart();
    await server.readArrivals();

    expect(await firm.reread(draft)).toMatchObject({ status: 'draft', vendorId: vendor.id, tax: 16.6, total: 182.6 });
    expect(await firm.clerk.get('/intake')).toMatchObject({
      beingRead: 0,
      items: [{ state: 'read', vendorName: VENDOR, number: 'K-310', fileName: 'scan.pdf' }],
    });
    const { document } = await firm.clerk.get(`/intake/${draft.id}`);
    expect(document.spots.total).toMatchObject({ fileKey, page: 1 });
    expect(document.reading.iban).toBeUndefined();
  });

  it('keep what a person saved before the reading', async () => {
    const { firm, draft } = await arrive();
    await firm.clerk.patch(`/invoices/${draft.id}`, { version: draft.version, number: 'MINE', total: 50 });
    await server.readArrivals();
    expect(await firm.reread(draft)).toMatchObject({ number: 'MINE', total: 50, tax: 0, issueDate: firm.today });
  });

  it('keep the fields that came with them, and alert the clerks', async () => {
    const { firm, fileKey } = await arrive();
    const fields = { number: 'P-1', currency: 'EUR' };
    const id = await writeUnattended(server.services, firm.id, (tx) =>
      admitDraft(tx, { source: 'portal', sender: VENDOR, fileKeys: [fileKey], fields }),
    );
    await server.readArrivals();
    expect(await firm.reread({ id })).toMatchObject({ ...fields, vendorName: VENDOR });
    expect((await firm.clerk.get('/notifications')).items).toMatchObject([{ kind: 'invoice.arrived', refId: id }]);
    expect((await firm.approver.get('/notifications')).items).toEqual([]);
  });

  it('stay blank, with the reason, where the file cannot be read', async () => {
    const { firm, draft } = await arrive(Buffer.from('%PDF-1.7 torn'));
    await server.readArrivals();
    expect(await firm.reread(draft)).toMatchObject({
      total: 0,
      arrival: { state: 'failed', failure: expect.stringContaining('damaged') },
    });
    expect((await firm.clerk.post(`/intake/${draft.id}/read`)).arrival).toMatchObject({ state: 'waiting' });
    await server.readArrivals();
  });

  it('are read by one of two servers, and taken up again after one dies', async () => {
    const { firm, draft } = await arrive();
    const read = vi.spyOn(server.services.reader, 'readInvoice').mockRejectedValueOnce(new Error('killed'));
    await Promise.allSettled([readNextArrival(server.services), readNextArrival(server.services)]);
    expect(read).toHaveBeenCalledTimes(1);
    expect((await firm.reread(draft)).arrival.state).toBe('reading');

    server.passMs(3 * 60_000);
    await server.readArrivals();
    expect(await firm.reread(draft)).toMatchObject({ number: 'K-310', version: draft.version + 1 });
    read.mockRestore();
  });

  it('leave the list when submitted or deleted, and whoever submits cannot approve', async () => {
    const { firm, fileKey, draft } = await arrive();
    const second = await firm.clerk.post('/invoices/intake', { fileKeys: [fileKey] });
    await server.readArrivals();
    expect((await firm.clerk.get(`/intake/${second.id}`)).nextId).toBe(draft.id);

    const { version } = await firm.approver.post(`/invoices/${draft.id}/submit`);
    expect((await firm.approver.try('POST', `/invoices/${draft.id}/approve`, { version })).codes).toEqual([
      'self_approval',
    ]);
    expect((await firm.clerk.get(`/intake/${second.id}`)).nextId).toBeNull();
    await firm.clerk.delete(`/invoices/${second.id}`);
    expect(await firm.clerk.get('/intake')).toMatchObject({ count: 0, items: [] });
  });

  it('cannot be approved by whoever uploaded them', async () => {
    const { firm, fileKey } = await arrive();
    const { id } = await firm.approver.post('/invoices/intake', { fileKeys: [fileKey] });
    await server.readArrivals();
    const { version } = await firm.clerk.post(`/invoices/${id}/submit`);
    expect((await firm.approver.try('POST', `/invoices/${id}/approve`, { version })).codes).toEqual(['self_approval']);
  });

  it("are made once for a repeated request, and never of another company's file", async () => {
    const { firm, fileKey, draft } = await arrive();
    const send = (to: Firm) =>
      to.clerk.try('POST', '/invoices/intake', { fileKeys: [fileKey] }, { 'idempotency-key': 'one' });
    expect((await send(firm)).body.id).toBe((await send(firm)).body.id);
    const stranger = await Firm.open(server.url);
    expect((await send(stranger)).codes).toEqual(['unknown_file']);
    expect((await stranger.clerk.try('GET', `/intake/${draft.id}`)).status).toBe(404);
  });
});

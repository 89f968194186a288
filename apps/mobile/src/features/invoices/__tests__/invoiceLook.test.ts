import type { Invoice } from '@payables/domain';
import { pillsOf, timingOf } from '../invoiceLook';

const invoice = (changes: Partial<Invoice>) =>
  ({
    kind: 'invoice',
    status: 'approved',
    matchStatus: 'none',
    issueDate: '2027-02-01',
    dueDate: '2027-03-01',
    balance: 100,
    warnings: [],
    ...changes,
  }) as Invoice;

const labels = (changes: Partial<Invoice>) => pillsOf(invoice(changes)).map(({ label }) => label);

describe('an invoice at a glance', () => {
  it('is overdue from the day after it is due', () => {
    expect(timingOf(invoice({}), '2027-03-01').text).toBe('Due today');
    expect(timingOf(invoice({}), '2027-03-02')).toEqual({ text: '1 day overdue', tone: 'bad' });
  });

  it.each<Partial<Invoice>>([{ status: 'draft' }, { status: 'void' }, { status: 'paid' }, { kind: 'credit_note' }])(
    'is never overdue as %j',
    (changes) => expect(timingOf(invoice(changes), '2027-06-01').tone).toBeUndefined(),
  );

  it('tells an open exception from an overridden one and from a hold', () => {
    const matchStatus = 'exception';
    expect(labels({ matchStatus, status: 'draft' })).toEqual(['Draft', 'Exception']);
    expect(labels({ matchStatus, needsOverride: false })).toEqual(['Approved', 'Overridden']);
    expect(labels({ matchStatus, needsOverride: true, onHold: true })).toEqual(['Approved', 'On hold']);
  });
});

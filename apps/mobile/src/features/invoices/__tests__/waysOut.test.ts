import { waysOut } from '../waysOut';

describe('the ways out of an exception', () => {
  it('offers to chase a delivery or record a credit when more is billed than received', () => {
    expect(waysOut('quantity', { status: 'pending_approval', actions: ['approve', 'request_receipt'] })).toEqual([
      'request_receipt',
      'credit_note',
    ]);
  });

  it('lets the author relink a line, before or after submitting', () => {
    expect(waysOut('not_on_po', { status: 'draft', actions: ['edit', 'submit'] })).toEqual(['relink']);
    expect(waysOut('not_on_po', { status: 'pending_approval', actions: ['recall'] })).toContain('relink');
  });

  it('does not chase a delivery over a price', () => {
    expect(waysOut('price', { status: 'pending_approval', actions: ['request_receipt'] })).toEqual(['credit_note']);
  });

  it('offers nothing on a void invoice', () => {
    expect(waysOut('quantity', { status: 'void', actions: [] })).toEqual([]);
  });
});

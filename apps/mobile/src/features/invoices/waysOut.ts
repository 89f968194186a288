import { isLive, type Invoice, type MatchException } from '@payables/domain';

export type WayOut = 'request_receipt' | 'relink' | 'correct' | 'credit_note';

const REMEDIES: Record<MatchException['code'], WayOut[]> = {
  quantity: ['request_receipt', 'credit_note', 'relink'],
  price: ['credit_note', 'relink'],
  not_on_po: ['relink', 'credit_note'],
  tax: ['correct'],
};

/** What this person can do about one exception. Override and reject apply to the whole invoice, in its footer. */
export function waysOut(code: MatchException['code'], { actions, status }: Pick<Invoice, 'actions' | 'status'>) {
  const changeable = actions.includes('edit') || actions.includes('recall');
  const open: Record<WayOut, boolean> = {
    request_receipt: actions.includes('request_receipt'),
    relink: changeable,
    correct: changeable,
    credit_note: isLive(status),
  };
  return REMEDIES[code].filter((way) => open[way]);
}

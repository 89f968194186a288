// A restored backup knows nothing of what was paid after it was taken, so nothing leaves until a payer has looked.
import type { Reason } from '@payables/domain';
import { Refusal } from './errors.ts';
import type { CompanyScope } from './scope.ts';

export const sendingPause = ({ company }: CompanyScope): Reason | null =>
  company.restoredFrom
    ? { code: 'sending_paused', message: 'Sending is paused after a restore. A payer resumes it from the dashboard.' }
    : null;

export function refuseWhilePaused(scope: CompanyScope) {
  const pause = sendingPause(scope);
  if (pause) throw new Refusal(422, [pause]);
}

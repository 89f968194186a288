import type { Reason } from '@payables/domain';

/** An answer that the caller can act on. Throwing one inside a write rolls the write back. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly reasons: Reason[],
  ) {
    super(reasons.map(({ message }) => message).join(' '));
  }
}

export const broken = (code: string, message: string, field?: string) => new Refusal(422, [{ code, message, field }]);
export const notSignedIn = (message = 'Sign in to continue.') => new Refusal(401, [{ code: 'not_signed_in', message }]);
export const forbidden = (message = 'Your role does not allow this.') =>
  new Refusal(403, [{ code: 'forbidden', message }]);
export const notFound = (what: string) =>
  new Refusal(404, [{ code: 'not_found', message: `This ${what} was not found.` }]);

export function refuseIfAny(reasons: Reason[]) {
  if (reasons.length > 0) throw new Refusal(422, reasons);
}

export function requireVersion(record: { version: number }, seen: number) {
  if (record.version === seen) return;
  throw new Refusal(409, [
    { code: 'stale_version', message: 'This has changed since you opened it. Look at it again.' },
  ]);
}

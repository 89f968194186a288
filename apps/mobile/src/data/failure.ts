import { isAxiosError } from 'axios';

export type FailureReason = { code: string; message: string; field?: string };

/** `status` is 0 when no answer arrived, in which case the server may or may not have acted. */
export type ApiFailure = { status: number; message: string; reasons: FailureReason[] };

export const OFFLINE: ApiFailure = { status: 0, message: "You're offline", reasons: [] };

const UNREACHABLE = "Can't reach the server. Check your connection and try again.";
const UNEXPLAINED = 'Something went wrong. Try again.';

const isApiFailure = (error: unknown): error is ApiFailure =>
  typeof error === 'object' && error !== null && 'status' in error && 'reasons' in error;

export function toFailure(error: unknown): ApiFailure {
  if (isApiFailure(error)) return error;
  if (!isAxiosError<Partial<ApiFailure> | undefined>(error)) return { status: 0, message: UNEXPLAINED, reasons: [] };
  if (!error.response?.status) return { status: 0, message: UNREACHABLE, reasons: [] };
  const { status, data } = error.response;
  return { status, message: data?.message ?? UNEXPLAINED, reasons: data?.reasons ?? [] };
}

export const hasReason = (error: unknown, code: string): boolean =>
  toFailure(error).reasons.some((reason) => reason.code === code);

import type { FieldValues, Path, UseFormSetError } from 'react-hook-form';
import { flash } from '@/platform/notices';
import { toFailure } from './failure';

/**
 * Puts a refusal's reasons beside their fields. The toast always shows too, because the field may be scrolled out of
 * sight or be one that this form does not draw.
 */
export function showFailure<Fields extends FieldValues>(error: unknown, setError?: UseFormSetError<Fields>): void {
  const { message, reasons } = toFailure(error);
  for (const { code, field, message: explanation } of reasons) {
    if (field) setError?.(field as Path<Fields>, { type: code, message: explanation });
  }
  flash.error(reasons[0]?.message ?? message);
}

import type * as z from 'zod';
import { Refusal } from '#platform/errors';

/** A plain form's fields, as they were sent. */
export type Typed = Record<string, string>;

export function checked<Value>(schema: z.ZodType<Value>, entry: unknown) {
  const parsed = schema.safeParse(entry);
  if (parsed.success) return parsed.data;
  throw new Refusal(
    422,
    parsed.error.issues.map(({ path, message }) => ({ code: 'invalid', field: path.join('.'), message })),
  );
}

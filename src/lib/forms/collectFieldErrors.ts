import type * as z from 'zod/mini';

/** Returns the first message of each top-level field in `error`. */
export function collectFieldErrors<Field extends string>(
  error: z.core.$ZodError,
): Partial<Record<Field, string>> {
  const errors: Partial<Record<Field, string>> = {};
  for (const { path, message } of error.issues) errors[path[0] as Field] ??= message;
  return errors;
}

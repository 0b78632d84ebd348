import { z } from 'zod/v3';

/** Ids become storage keys and object keys, so they are limited to letters, digits and hyphens. */
export const idSchema = z.string().regex(/^[a-z\d-]{1,64}$/i);

/** Normalised to UTC, so that timestamps sort as strings. */
export const timestampSchema = z
  .string()
  .datetime({ offset: true })
  .pipe(z.coerce.date())
  .transform((date) => date.toISOString());

export function getTimestamp(): string {
  return new Date().toISOString();
}

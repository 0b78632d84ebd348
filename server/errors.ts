import type { ZodError } from 'zod/v3';

const MAX_REPORTED_ISSUES = 3;

/** An error whose message is safe to send to the client. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** Joins the messages of an error and its causes. Other properties are left out: PostgreSQL puts row values in them. */
export function describeError(error: unknown): string {
  if (error instanceof AggregateError) return error.errors.map(describeError).join('; ');
  if (!(error instanceof Error)) return String(error);
  return error.cause === undefined ? error.message : `${error.message}: ${describeError(error.cause)}`;
}

export function describeValidationError({ issues }: ZodError): string {
  return issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}

/** Ends a command with one line on stderr instead of a stack trace. */
export function exitWithError(error: unknown): never {
  console.error(describeError(error));
  process.exit(1);
}

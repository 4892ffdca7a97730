import { DrizzleQueryError } from 'drizzle-orm';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { FOREIGN_KEY_VIOLATION, sqlState, UNIQUE_VIOLATION } from '../db/errors';
import { Failure, refused, tooLarge } from '../failure';

const DATA_EXCEPTIONS = '22';

function asFailure(error: unknown): Failure | undefined {
  if (error instanceof Failure) return error;

  const state = sqlState(error);
  if (state === UNIQUE_VIOLATION) return refused('duplicate', 'This already exists');
  if (state === FOREIGN_KEY_VIOLATION)
    return refused('in_use', 'This clashes with the records linked to it');
  if (state?.startsWith(DATA_EXCEPTIONS)) {
    return new Failure(400, {
      code: 'invalid_input',
      message: 'A value is not of the form expected',
    });
  }

  // Express marks a request that it cannot read with a status of its own.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) return tooLarge('request_too_large', 'The request is too large');
  if (status >= 500) return undefined;
  return new Failure(400, {
    code: 'invalid_input',
    message: 'The request is malformed: send JSON in UTF-8',
  });
}

/** What may be logged of an error: a failed query's parameters and row hold users' data. */
export function loggable(error: unknown) {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof Error ? { stack: cause.stack, sqlState: sqlState(cause) } : String(cause);
}

export const errorHandler =
  (log: Logger): ErrorRequestHandler =>
  (error: unknown, request, response, _next) => {
    const failure = asFailure(error);
    if (!failure)
      log.error(
        { fault: loggable(error), method: request.method, path: request.path },
        'A call failed',
      );
    if (response.headersSent) return void response.destroy();
    response.status(failure?.status ?? 500).json({
      error: failure?.reply ?? {
        code: 'server_error',
        message: 'The server could not do this: try again',
      },
    });
  };

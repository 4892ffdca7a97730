import type { ErrorReply } from '@erp/core/schemas/common';

type Details = Record<string, unknown>;

/** An error that the caller is meant to see. Throwing one rolls the transaction back. */
export class Failure extends Error {
  constructor(
    readonly status: number,
    readonly reply: ErrorReply['error'],
  ) {
    super(reply.message);
  }
}

const failure =
  (status: number) =>
  (code: string, message: string, { field, details }: { field?: string; details?: Details } = {}) =>
    new Failure(status, {
      code,
      message,
      fields: field ? { [field]: message } : undefined,
      details,
    });

/** A field's value makes no sense. */
export const invalid = (field: string, code: string, message: string, details?: Details) =>
  failure(400)(code, message, { field, details });
export const unauthorized = failure(401);
export const forbidden = failure(403);
export const noAccess = () => forbidden('no_access', 'No access');
export const notFound = (what: string, field?: string) =>
  failure(404)('not_found', `${what} not found`, { field });
/** A business rule says no. */
export const refused = failure(409);
export const tooLarge = failure(413);
export const tooMany = failure(429);
export const unavailable = failure(503);

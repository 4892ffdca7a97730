import { errorReply, type ErrorReply } from '@erp/core/schemas/common';
import { isAxiosError, isCancel } from 'axios';

export class CallFailure extends Error {
  /** 0 when no reply came. */
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string>;
  readonly details: Record<string, unknown>;

  constructor(status: number, { code, message, fields = {}, details = {} }: ErrorReply['error']) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.details = details;
  }
}

export const hasStatus = (error: unknown, status: number) =>
  error instanceof CallFailure && error.status === status;

export const hasCode = (error: unknown, code: string): error is CallFailure =>
  error instanceof CallFailure && error.code === code;

/** No reply came, so a write may or may not have been made. */
export const isUnreachable = (error: unknown) => hasStatus(error, 0);

function readRefusal(body: unknown) {
  try {
    const text = body instanceof ArrayBuffer ? new TextDecoder().decode(body) : body;
    return errorReply.parse(typeof text === 'string' ? JSON.parse(text) : text).error;
  } catch {
    return { code: 'bad_reply', message: 'The reply did not come from the API' };
  }
}

export function toCallFailure(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  const { response, message } = error;
  if (response?.status) return new CallFailure(response.status, readRefusal(response.data));
  return isCancel(error) ? error : new CallFailure(0, { code: 'unreachable', message });
}

import type { Endpoint, InputOf } from '@erp/core/api/endpoint';
import { id, month } from '@erp/core/schemas/common';
import type { Request } from 'express';
import { z } from 'zod';
import { Failure, invalid } from '../failure';

const MAX_FIELDS_REPORTED = 50;
// Zod checks every entry before it checks a list's length, so an absurd one is turned away first.
const MAX_LIST_LENGTH = 20_000;

function faultsOf(error: z.ZodError): [field: string, message: string][] {
  return error.issues.flatMap((issue): [string, string][] =>
    issue.code === 'unrecognized_keys'
      ? issue.keys.map((key) => [[...issue.path, key].join('.'), 'Unknown field'])
      : [[issue.path.join('.'), issue.message]],
  );
}

function parse<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const faults = faultsOf(result.error).slice(0, MAX_FIELDS_REPORTED);
  throw new Failure(400, {
    code: 'invalid_input',
    message: faults[0]?.filter(Boolean).join(': ') ?? 'Invalid input',
    fields: Object.fromEntries(faults),
  });
}

function refuseEndlessLists(body: object) {
  for (const [field, value] of Object.entries(body)) {
    if (Array.isArray(value) && value.length > MAX_LIST_LENGTH) {
      throw invalid(field, 'invalid_input', 'This list is too long');
    }
  }
}

const nothing = z.strictObject({});

export function paramsOf({ path }: Endpoint) {
  const names = path.match(/(?<=:)\w+/g) ?? [];
  return z.object(Object.fromEntries(names.map((name) => [name, name === 'month' ? month : id])));
}

/** Makes the function that checks a request against its endpoint's schemas. */
export function inputReader<E extends Endpoint>(endpoint: E) {
  const params = paramsOf(endpoint);

  return (request: Request) => {
    const body = (request.body ?? {}) as object;
    refuseEndlessLists(body);
    return {
      params: parse(params, request.params),
      query: parse(endpoint.query ?? nothing, request.query),
      body: parse(endpoint.body ?? nothing, body),
    } as InputOf<E>;
  };
}

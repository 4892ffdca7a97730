import { westernDigits } from '@erp/core/rules/typed-text';
import type { z } from 'zod';
import { describeIssue, errorsText } from '@/i18n/errors';
import type { Field, Values } from './types';

export const isBlank = (value: unknown) =>
  value === undefined || value === null || (typeof value === 'string' && !value.trim());

export const asText = (value: unknown) =>
  typeof value === 'string' || typeof value === 'number' ? String(value) : '';

const isLocal = (name: string) => name.startsWith('_');

export const accepts = (schema: z.ZodType, name: string, value: unknown) =>
  !schema.safeParse({ [name]: value }).error?.issues.some(({ path }) => path[0] === name);

/** Asks the schema whether a field may be blank, and what a blank is sent as. */
export function withBlankRule(field: Field, schema: z.ZodType, changesOnly: boolean): Field {
  if (isLocal(field.name)) return field;
  if (field.whenBlank !== undefined) return { optional: true, ...field };
  // Among changes, leaving a field out keeps its old value, which is not what clearing it means.
  if (!changesOnly && accepts(schema, field.name, undefined)) return { optional: true, ...field };
  const whenBlank = [null, ''].find((blank) => accepts(schema, field.name, blank));
  return { optional: whenBlank !== undefined, ...field, whenBlank };
}

/** Within a field's value, such as its lines, blank inputs and local values are left out. */
function tidy(value: unknown): unknown {
  if (Array.isArray(value)) return value.map(tidy);
  if (typeof value !== 'object' || value === null) return value;
  const sent = Object.entries(value).filter(([name, part]) => !isLocal(name) && part !== '');
  return Object.fromEntries(sent.map(([name, part]) => [name, tidy(part)]));
}

function sentValue(field: Field, value: unknown) {
  if (isBlank(value)) return field.whenBlank;
  if (field.type !== 'integer') return tidy(value);
  const digits = westernDigits(String(value)).trim();
  return /^-?\d+$/.test(digits) ? Number(digits) : NaN;
}

export const bodyOf = (fields: Field[], values: Values): Values =>
  Object.fromEntries(
    fields
      .filter(({ name }) => !isLocal(name))
      .map((field) => [field.name, sentValue(field, values[field.name])] as const)
      .filter(([, value]) => value !== undefined),
  );

/** A body with its commas as the schema read them here, since only the device knows what `1,250` is. */
export function asRead<Typed>(typed: Typed, read: unknown): Typed {
  if (typeof typed === 'string' && typeof read === 'string' && /[,،]/.test(typed))
    return read as Typed;
  if (typeof typed !== 'object' || typed === null) return typed;
  const parts = Object.entries(typed).map(
    ([key, part]) => [key, asRead<unknown>(part, (read as Values | undefined)?.[key])] as const,
  );
  if (Array.isArray(typed)) return parts.map(([, part]) => part) as Typed;
  return Object.fromEntries<unknown>(parts) as Typed;
}

/** The first fault at each path. */
export function faultsOf(fields: Field[], values: Values, issues: z.core.$ZodIssue[] = []) {
  const faults: Record<string, string> = {};
  for (const { name, optional } of fields) {
    if (!optional && isBlank(values[name])) faults[name] = errorsText.t('required');
  }
  for (const issue of issues) faults[issue.path.join('.')] ??= describeIssue(issue);
  return faults;
}

export const fieldNameOf = (path: string) => path.replace(/\..*/, '');

export const isSame = (one: unknown, other: unknown) =>
  JSON.stringify(one) === JSON.stringify(other);

import { holdsAny, type Permission } from '@erp/core/permissions';
import { guardedFields } from '@erp/core/schemas/common';
import { z } from 'zod';

type Schema = z.core.$ZodType;
type Trim = (value: unknown, held: readonly Permission[]) => unknown;
type Fields = Record<string, unknown>;

/** Makes the function that keeps only the fields that a schema declares and the caller may see. */
export function replyTrimmer(schema: Schema): Trim {
  const trim = contentTrimmer(schema);
  const guard = guardedFields.get(schema);
  return (value, held) => {
    if (guard && !holdsAny(held, guard.anyOf)) return undefined;
    return trim && value !== null && value !== undefined ? trim(value, held) : value;
  };
}

function contentTrimmer(schema: Schema): Trim | undefined {
  if (schema instanceof z.ZodOptional || schema instanceof z.ZodNullable) {
    return replyTrimmer(schema.unwrap());
  }
  if (schema instanceof z.ZodArray) {
    const trim = replyTrimmer(schema.element);
    return (value, held) => (value as unknown[]).map((entry) => trim(entry, held));
  }
  if (schema instanceof z.ZodObject) {
    const fields = Object.entries<Schema>(schema.shape).map(([name, field]) => ({
      name,
      trim: replyTrimmer(field),
    }));
    return (value, held) => {
      const kept: Fields = {};
      for (const { name, trim } of fields) kept[name] = trim((value as Fields)[name], held);
      return kept;
    };
  }
  if (schema instanceof z.ZodRecord) {
    const trim = replyTrimmer(schema.valueType);
    return (value, held) =>
      Object.fromEntries(
        Object.entries(value as Fields).map(([key, entry]) => [key, trim(entry, held)]),
      );
  }
  if (schema instanceof z.ZodUnion) {
    const options = schema.options.map((option) => ({ option, trim: replyTrimmer(option) }));
    return (value, held) =>
      options.find(({ option }) => z.safeParse(option, value).success)?.trim(value, held);
  }
  return undefined;
}

import { monthOf } from '@erp/core/calendar';
import { useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { textForCode, useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { describeError, errorsText, inEnglishOr } from '@/i18n/errors';
import { dotted } from '@/i18n/format';
import { CallFailure } from '@/services/api';
import { currentFormat } from '@/services/current-format';
import { workingBranchId } from '@/services/branches';
import { asRead, bodyOf, faultsOf, fieldNameOf, isBlank, isSame, withBlankRule } from './body';
import type { Draft, Field, Form, FormOptions, Values } from './types';

/** What a field holds before anything is entered, where that is not a blank. */
function startingValue(field: Field) {
  if (field.type === 'switch') return false;
  if (field.type === 'multi' || field.type === 'lines') return [];
  if (field.type === 'month') return monthOf(currentFormat().today());
  if (field.type === 'branch' && !field.optional) return workingBranchId();
}

function refusedFields(error: unknown): [path: string, message: string][] {
  if (!(error instanceof CallFailure)) return [];
  const worded = textForCode(error.code, error.details);
  return Object.entries(error.fields).map(([path, english]) => [
    path,
    worded ?? inEnglishOr(english, errorsText.t('invalid')),
  ]);
}

interface Submission<Schema extends z.ZodType> {
  changesOnly?: boolean;
  save: (entered: { parsed: z.output<Schema>; body: Values; before: Values }) => unknown;
}

export function useSchemaForm<Schema extends z.ZodType>(
  schema: Schema,
  options: FormOptions<z.input<Schema>>,
  { changesOnly = false, save }: Submission<Schema>,
): Form<z.input<Schema>, z.output<Schema>> {
  type Entered = Draft<z.input<Schema>>;
  const t = useText(commonText);
  const { control, formState, getValues, handleSubmit, reset, setFocus, setValue } =
    useForm<Values>({ defaultValues: options.initial as object });
  const typed = useWatch({ control });
  const [refusal, setRefusal] = useState<{ error: unknown; values: Values }>();
  const saving = useRef(false);
  const saved = useRef<Values>(undefined);

  function fieldsFor(values: Values) {
    const list =
      typeof options.fields === 'function' ? options.fields(values as Entered) : options.fields;
    return list
      .filter((field) => !!field)
      .map((field) => withBlankRule(field, schema, changesOnly));
  }

  function read(held: Values) {
    const values = Object.fromEntries(Object.entries(held).filter(([, value]) => !isBlank(value)));
    const fillIn = (fields: Field[]) => {
      for (const field of fields) values[field.name] ??= startingValue(field);
      return fields;
    };
    // Starting values can call for further fields, which have starting values of their own.
    fillIn(fieldsFor(values));
    const fields = fillIn(fieldsFor(values));
    return { values, fields, plainBody: { ...options.fixed, ...bodyOf(fields, values) } as Values };
  }

  const { values, fields, plainBody } = read(typed);
  const before = read(formState.defaultValues ?? {});
  const body = (options.toBody?.(plainBody as z.input<Schema>, values as Entered) ??
    plainBody) as Values;
  const result = schema.safeParse(body);
  const faults = faultsOf(fields, values, result.error?.issues);
  for (const [path, message] of Object.entries(options.check?.(values as Entered) ?? {})) {
    if (message) faults[path] ??= message;
  }

  // The server's word on a field stands until that field is changed.
  const refused = refusedFields(refusal?.error);
  const standing = refused.filter(([path]) =>
    isSame(values[fieldNameOf(path)], refusal?.values[fieldNameOf(path)]),
  );
  const errors = { ...Object.fromEntries(standing), ...(refusal && faults) };
  const hasField = (path: string) => fields.some(({ name }) => name === fieldNameOf(path));

  function describeFailure() {
    const error = refusal?.error;
    const saysMore =
      refused.length === 0 || (error instanceof CallFailure && 'shortages' in error.details);
    if (error && saysMore) return describeError(error);
    const paths = Object.keys(errors);
    const stray = paths.find((path) => !hasField(path));
    if (stray !== undefined) return errors[stray];
    // In a longer form the faulty fields may be out of view.
    const faulty = fields.filter(({ name }) => paths.some((path) => fieldNameOf(path) === name));
    if (faulty.length === 0 || fields.length <= 2) return undefined;
    return t('checkFields', {
      names: dotted(...faulty.map(({ label, section }) => label || section)),
    });
  }

  async function submit() {
    const faulty = Object.keys(faults).map(fieldNameOf);
    if (!result.success || faulty.length > 0) {
      const first = fields.find(({ name }) => faulty.includes(name));
      if (first) setFocus(first.name);
      return setRefusal({ error: undefined, values });
    }
    try {
      setRefusal(undefined);
      saving.current = true;
      await save({
        parsed: result.data,
        body: asRead(body, result.data),
        before: before.plainBody,
      });
      saved.current = typed;
      reset(getValues());
    } catch (error) {
      if (!(error instanceof CallFailure)) console.error(error);
      setRefusal({ error, values });
    }
    saving.current = false;
  }

  const submitOnce = async () => (saving.current ? undefined : handleSubmit(submit)());

  const dirty = fields.some(({ name }) => !isSame(values[name], before.values[name]));
  return {
    control,
    fields,
    errors,
    dirty,
    values: values as Entered,
    parsed: result.data,
    failure: describeFailure(),
    submitting: formState.isSubmitting,
    hasUnsaved: () => dirty && !saving.current && !isSame(saved.current, typed),
    shownValue: (name) => values[name] ?? typed[name],
    focus: setFocus,
    submit: submitOnce,
    set: (name, value) => setValue(name, value),
    reset() {
      setRefusal(undefined);
      reset(options.initial ?? {});
    },
  };
}

import type { Endpoint, ReplyOf, RequestOf } from '@erp/core/api/endpoint';
import { useEffect, useRef, useState } from 'react';
import { v4 as newId } from 'uuid';
import type { z } from 'zod';
import { commonText } from '@/i18n/common';
import { hasCode, send, takesClientId } from '@/services/api';
import { goBack } from '../layout/navigation';
import { toast } from '../ui';
import { accepts, isSame } from './body';
import type { FormOptions, Values } from './types';
import { useSchemaForm } from './useSchemaForm';

export type BodyEndpoint = Endpoint & { body: z.ZodType };

export interface ApiFormOptions<E extends BodyEndpoint> extends FormOptions<z.input<E['body']>> {
  params?: RequestOf<E> extends { params: infer Params } ? Params : Record<string, string>;
  /** The toast after a save, or false for none. */
  savedText?: string | false;
  /** By default, goes back. */
  onSaved?: (reply: ReplyOf<E>) => unknown;
}

/** A form over an endpoint's body. A POST keeps its client id until saved; a PATCH sends only changes. */
export function useApiForm<E extends BodyEndpoint>(endpoint: E, options: ApiFormOptions<E>) {
  const sending = useRef(false);
  // Left while its call was under way, the form has no screen of its own to close.
  const shown = useRef(true);
  useEffect(() => {
    shown.current = true;
    return () => void (shown.current = false);
  }, []);
  const { savedText = commonText.t('saved'), onSaved = () => shown.current && goBack() } = options;
  const params = options.params as Record<string, string> | undefined;
  const changesOnly = endpoint.method === 'PATCH';
  const [id, setId] = useState(() => newId());

  function changesIn(body: Values, before: Values) {
    const isNeeded = ([name, value]: [string, unknown]) =>
      name in (options.fixed ?? {}) ||
      !isSame(value, before[name]) ||
      !accepts(endpoint.body, name, undefined);
    return Object.fromEntries(Object.entries(body).filter(isNeeded));
  }

  const fixed = {
    ...(takesClientId(endpoint) && { id }),
    ...options.fixed,
  } as typeof options.fixed;
  const form = useSchemaForm<E['body']>(
    endpoint.body,
    { ...options, fixed },
    {
      changesOnly,
      async save({ body, before }) {
        sending.current = true;
        const reply = await send(endpoint, {
          params,
          body: changesOnly ? changesIn(body, before) : body,
        })
          .catch((error: unknown) => {
            if (hasCode(error, 'id_reused')) setId(newId());
            throw error;
          })
          .finally(() => (sending.current = false));
        if (savedText) toast.success(savedText);
        await onSaved(reply);
        setId(newId());
      },
    },
  );
  const hasUnsaved = () => (sending.current ? form.dirty : form.hasUnsaved());
  return { ...form, hasUnsaved, access: endpoint.access };
}

interface LocalFormOptions<Schema extends z.ZodType> extends FormOptions<z.input<Schema>> {
  /** What it throws is shown in the form. */
  onSubmit: (values: z.output<Schema>) => unknown;
}

/** A form over any schema, for what is not one call to the server. */
export function useLocalForm<Schema extends z.ZodType>(
  schema: Schema,
  options: LocalFormOptions<Schema>,
) {
  return useSchemaForm(schema, options, { save: ({ parsed }) => options.onSubmit(parsed) });
}

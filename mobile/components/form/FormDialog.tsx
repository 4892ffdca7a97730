import type { ReplyOf } from '@erp/core/api/endpoint';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { confirmDiscard, Dialog, present } from '../overlays';
import { Text } from '../ui';
import { Fields, Submit, type SubmitProps } from './Fields';
import type { FormOptions } from './types';
import { useApiForm, useLocalForm, type ApiFormOptions, type BodyEndpoint } from './useForms';

interface Wording extends Omit<SubmitProps, 'form'> {
  title: string;
  text?: string;
}

interface FormDialogProps extends Wording, SubmitProps {
  onClose: () => void;
  children?: ReactNode;
}

export function FormDialog({ title, text, onClose, children, ...submit }: FormDialogProps) {
  async function leave() {
    if (!submit.form.hasUnsaved() || (await confirmDiscard())) onClose();
  }
  return (
    <Dialog title={title} onClose={() => void leave()} footer={<Submit {...submit} />}>
      {!!text && <Text tone="muted">{text}</Text>}
      <Fields bare form={submit.form} />
      {children}
    </Dialog>
  );
}

/** Asks for a small action's fields, sends them, and resolves with the reply unless cancelled. */
export function promptForm<E extends BodyEndpoint>(
  endpoint: E,
  options: Wording & Omit<ApiFormOptions<E>, 'onSaved'>,
) {
  function Prompt({ close }: { close: (reply?: ReplyOf<E>) => void }) {
    const form = useApiForm(endpoint, { ...options, onSaved: close });
    return <FormDialog {...options} form={form} onClose={close} />;
  }
  return present<ReplyOf<E>>((close) => <Prompt close={close} />);
}

/** `promptForm` without the server: resolves with the values as the schema reads them. */
export function promptValues<Schema extends z.ZodType>(
  schema: Schema,
  options: Wording & FormOptions<z.input<Schema>>,
) {
  function Prompt({ close }: { close: (values?: z.output<Schema>) => void }) {
    const form = useLocalForm(schema, { ...options, onSubmit: close });
    return <FormDialog {...options} form={form} onClose={close} />;
  }
  return present<z.output<Schema>>((close) => <Prompt close={close} />);
}

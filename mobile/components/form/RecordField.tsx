import { useState } from 'react';
import type { ListEndpoint, RowOf } from '@/hooks';
import { pickRecord, type RecordSource } from '../overlays';
import { SelectBox, type Option } from '../ui';
import type { Field } from './types';

/** The `pick` of a picker field: a searchable sheet over one of the server's lists. */
export const recordsOf =
  <E extends ListEndpoint>(
    endpoint: E,
    toOption: (record: RowOf<E>) => Option,
    source?: RecordSource<E>,
  ) =>
  async (title: string) => {
    function row(record: RowOf<E>) {
      const { label, hint } = toOption(record);
      return { title: label, subtitle: hint };
    }
    const record = await pickRecord(endpoint, { ...source, title, row });
    return record === undefined ? undefined : toOption(record);
  };

interface RecordFieldProps {
  field: Field & { type: 'picker' };
  value: unknown;
  invalid: boolean;
  onChange: (value: string | null) => void;
}

export function RecordField({ field, value, invalid, onChange }: RecordFieldProps) {
  const [picked, setPicked] = useState<Option>();

  async function pick() {
    const option = await field.pick(field.label);
    if (!option) return;
    setPicked(option);
    onChange(option.value);
  }

  const name = picked && picked.value === value ? picked.label : (field.initialLabel ?? '…');
  return (
    <SelectBox
      label={field.label}
      value={value ? name : null}
      placeholder={field.placeholder}
      invalid={invalid}
      onPress={pick}
      onClear={field.optional ? () => onChange(null) : undefined}
    />
  );
}

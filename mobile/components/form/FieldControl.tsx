import { useController } from 'react-hook-form';
import { DateInput } from '@/platform/DateInput';
import { ScanButton } from '../scanner';
import {
  Chip,
  Column,
  Inline,
  Input,
  Labelled,
  MonthStepper,
  SwitchRow,
  type InputProps,
} from '../ui';
import { asText } from './body';
import { BranchField, ChoiceField, MultiField } from './ChoiceField';
import { LinesEditor, type ItemLine } from './LinesEditor';
import { RecordField } from './RecordField';
import type { AnyForm, Field } from './types';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

const keyboards = {
  text: {},
  multiline: { multiline: true, onSubmitEditing: undefined, enterKeyHint: 'enter' },
  email: { inputMode: 'email', autoComplete: 'email', ...verbatim },
  phone: { inputMode: 'tel' },
  code: verbatim,
  // A handheld scanner ends its code with Enter, which must not submit the form.
  barcode: { ...verbatim, onSubmitEditing: undefined },
  oneTimeCode: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  pin: { inputMode: 'numeric', secureTextEntry: true },
  decimal: { inputMode: 'decimal', selectTextOnFocus: true },
  integer: { inputMode: 'numeric', selectTextOnFocus: true },
} satisfies Record<string, Partial<InputProps>>;

interface FieldControlProps {
  form: AnyForm;
  field: Field;
}

function Control({ form, field }: FieldControlProps) {
  const {
    field: { onChange, ref, value: ownValue },
  } = useController({ control: form.control, name: field.name });
  // In a dialog the form's copy comes a render late, which would move the caret.
  const value = ownValue ?? form.shownValue(field.name);
  const errorAt = (path: string) => form.errors[`${field.name}.${path}`];
  const shared = { label: field.label, invalid: field.name in form.errors, onChange };
  const text = asText(value);
  const next = form.fields[form.fields.indexOf(field) + 1];

  switch (field.type) {
    case 'switch':
      return <SwitchRow {...shared} hint={field.hint} value={Boolean(value)} />;
    case 'choice':
      return <ChoiceField {...field} {...shared} value={value} />;
    case 'branch':
      return <BranchField {...field} {...shared} value={value} />;
    case 'multi':
      return <MultiField {...field} {...shared} value={value as unknown[]} />;
    case 'date':
      return <DateInput {...field} {...shared} value={text} clearable={field.optional} />;
    case 'month':
      return <MonthStepper {...field} {...shared} value={text} />;
    case 'picker':
      return <RecordField {...shared} field={field} value={value} />;
    case 'lines':
      return (
        <LinesEditor {...field} lines={value as ItemLine[]} onChange={onChange} errorAt={errorAt} />
      );
    case 'custom':
      return field.render({ value: value as never, onChange, errorAt });
    default:
      return (
        <>
          <Inline>
            <Column grow>
              <Input
                ref={ref}
                label={field.label}
                invalid={shared.invalid}
                value={text}
                onChangeText={onChange}
                placeholder={field.placeholder}
                autoFocus={field.autoFocus}
                onSubmitEditing={() => (next ? form.focus(next.name) : void form.submit())}
                enterKeyHint={next ? 'next' : 'done'}
                {...keyboards[field.type ?? 'text']}
              />
            </Column>
            {field.type === 'barcode' && <ScanButton onCode={onChange} />}
            {field.trailing}
          </Inline>
          {!!field.suggestions?.length && (
            <Inline wrap style={{ rowGap: 0 }}>
              {field.suggestions.map((suggestion) => (
                <Chip key={suggestion} label={suggestion} onPress={() => onChange(suggestion)} />
              ))}
            </Inline>
          )}
        </>
      );
  }
}

const NEVER_BLANK: Field['type'][] = ['month', 'multi', 'lines', 'custom'];

export function FieldControl({ form, field }: FieldControlProps) {
  const words = field.type !== 'switch' && {
    label: field.label,
    hint: field.hint,
    optional: field.optional && !NEVER_BLANK.includes(field.type),
  };
  return (
    <Labelled {...words} error={form.errors[field.name]}>
      <Control form={form} field={field} />
    </Labelled>
  );
}

import { View } from 'react-native';
import { useBranches } from '@/hooks';
import { pickOption } from '../overlays';
import { CheckRow, Chips, SelectBox, type Option } from '../ui';

const MOST_CHIPS = 4;

interface ChoiceFieldProps {
  label: string;
  options: readonly Option<unknown>[];
  value: unknown;
  onChange: (value: unknown) => void;
  placeholder?: string;
  optional?: boolean;
  invalid?: boolean;
}

export function ChoiceField({
  label,
  options,
  value,
  onChange,
  optional,
  ...box
}: ChoiceFieldProps) {
  if (options.length > 0 && options.length <= MOST_CHIPS) {
    return (
      <Chips
        label={label}
        options={options}
        value={value}
        onChange={(next) => onChange(optional && next === value ? null : next)}
      />
    );
  }
  return (
    <SelectBox
      label={label}
      value={options.find((option) => option.value === value)?.label}
      placeholder={box.placeholder}
      invalid={box.invalid}
      onPress={() =>
        pickOption(label, options, value).then((option) => option && onChange(option.value))
      }
      onClear={optional ? () => onChange(null) : undefined}
    />
  );
}

export function BranchField(choice: Omit<ChoiceFieldProps, 'options'>) {
  const { mine } = useBranches();
  return (
    <ChoiceField {...choice} options={mine.map(({ id, name }) => ({ value: id, label: name }))} />
  );
}

export function MultiField({
  label,
  options,
  value,
  onChange,
}: ChoiceFieldProps & { value: unknown[] }) {
  return (
    <View role="group" aria-label={label}>
      {options.map((option) => (
        <CheckRow
          key={String(option.value)}
          label={option.label}
          hint={option.hint}
          value={value.includes(option.value)}
          onChange={(checked) =>
            onChange(
              checked ? [...value, option.value] : value.filter((other) => other !== option.value),
            )
          }
        />
      ))}
    </View>
  );
}

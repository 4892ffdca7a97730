import { colors, fonts, radius, sizes, space, tones, typeScale } from '@/constants/tokens';
import { useCurrentLanguage } from '@/i18n';
import type { DateInputProps } from './DateInput';

export function DateInput({
  label,
  value,
  onChange,
  min,
  max = '2999-12-31',
  invalid,
}: DateInputProps) {
  return (
    <input
      type="date"
      aria-label={label}
      aria-invalid={invalid}
      value={value}
      min={min}
      max={max}
      onChange={({ target }) => onChange(target.value)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        height: sizes.control,
        paddingInline: space.md,
        border: `1px solid ${invalid ? tones.bad.text : colors.inputBorder}`,
        borderRadius: radius.input,
        outlineColor: colors.brand,
        background: colors.card,
        color: colors.text,
        fontFamily: fonts[useCurrentLanguage()].regular,
        fontSize: typeScale.input.fontSize,
      }}
    />
  );
}

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { SelectBox } from '@/components/ui';
import { colors } from '@/constants/tokens';
import { useFormat } from '@/hooks';
import { useCurrentLanguage } from '@/i18n';

/** Days are `YYYY-MM-DD`, and the empty string is no day. */
export interface DateInputProps {
  label: string;
  value: string;
  onChange: (day: string) => void;
  min?: string;
  max?: string;
  invalid?: boolean;
  clearable?: boolean;
}

const nearestAllowed = (day: string, min = day, max = day) =>
  day < min ? min : day > max ? max : day;

export function DateInput({
  label,
  value,
  onChange,
  min,
  max,
  invalid,
  clearable,
}: DateInputProps) {
  const format = useFormat();
  const language = useCurrentLanguage();
  const [calendarShown, showCalendar] = useState(false);
  const shownDay = nearestAllowed(value || format.today(), min, max);
  const calendar = {
    value: parseISO(shownDay),
    minimumDate: min ? parseISO(min) : undefined,
    maximumDate: max ? parseISO(max) : undefined,
    onChange({ type }: { type: string }, date?: Date) {
      if (type === 'set' && date) onChange(formatISO(date, { representation: 'date' }));
    },
  };

  function open() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(calendar);
    // iOS reports no tap on the day that its calendar opens at.
    if (!calendarShown) onChange(shownDay);
    showCalendar(!calendarShown);
  }

  return (
    <>
      <SelectBox
        label={label}
        icon="calendar-outline"
        value={value && format.day(value)}
        invalid={invalid}
        onPress={open}
        onClear={clearable ? () => onChange('') : undefined}
      />
      {calendarShown && (
        <DateTimePicker
          {...calendar}
          display="inline"
          locale={language}
          themeVariant="light"
          accentColor={colors.brand}
        />
      )}
    </>
  );
}

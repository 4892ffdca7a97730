import { firstDayOf, monthOf } from '@erp/core/calendar';
import { periodQuery } from '@erp/core/schemas/reports';
import { useState } from 'react';
import { Chips, Column, Inline, Labelled, Text } from '@/components/ui';
import { useFormat, useLargeText } from '@/hooks';
import { useText } from '@/i18n';
import { describeIssue } from '@/i18n/errors';
import { reportsText } from '@/i18n/reports';
import { DateInput } from '@/platform/DateInput';
import { usualPeriods, type Period } from './period';

const CHOICES = ['thisMonth', 'lastMonth', 'thisYear'] as const;

interface PeriodPickerProps {
  period: Period;
  onChange: (period: Period) => void;
  /** For a report of how things stood on one day. */
  endOnly?: boolean;
}

export function PeriodPicker({ period, onChange, endOnly }: PeriodPickerProps) {
  const t = useText(reportsText);
  const usual = usualPeriods(useFormat().today());
  const largeText = useLargeText();
  const Dates = largeText ? Column : Inline;
  const ends: (keyof Period)[] = endOnly ? ['to'] : ['from', 'to'];
  // A date that is half typed stays in its field, and the report keeps to the last sound range.
  const [typed, setTyped] = useState(period);
  const [issue] = periodQuery.safeParse(typed).error?.issues ?? [];

  function change(days: Period) {
    const next = endOnly ? { ...days, from: firstDayOf(monthOf(days.to)) } : days;
    setTyped(next);
    if (periodQuery.safeParse(next).success) onChange(next);
  }

  return (
    <Column gap="xs">
      <Chips
        scroll
        label={t('period')}
        options={CHOICES.map((value) => ({ value, label: t(value) }))}
        value={CHOICES.find((name) => ends.every((end) => usual[name][end] === period[end]))}
        onChange={(name) => change(usual[name])}
      />
      <Dates>
        {ends.map((end) => (
          <Column key={end} grow={!largeText}>
            <Labelled label={t(endOnly ? 'atEndOf' : end)}>
              <DateInput
                label={t(endOnly ? 'atEndOf' : end)}
                value={typed[end]}
                onChange={(value) => change({ ...typed, [end]: value })}
              />
            </Labelled>
          </Column>
        ))}
      </Dates>
      {issue && (
        <Text role="alert" tone="bad">
          {describeIssue(issue)}
        </Text>
      )}
    </Column>
  );
}

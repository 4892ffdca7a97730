import { day } from '@erp/core/schemas/common';
import { Chips, Column, Inline, Labelled } from '@/components/ui';
import { useFormat } from '@/hooks';
import { useText } from '@/i18n';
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
  const ends: (keyof Period)[] = endOnly ? ['to'] : ['from', 'to'];

  function moveEnd(end: keyof Period, value: string) {
    if (!day.safeParse(value).success) return;
    const moved = { ...period, [end]: value };
    onChange(moved.from <= moved.to ? moved : { from: value, to: value });
  }

  return (
    <Column gap="xs">
      <Chips
        scroll
        label={t('period')}
        options={CHOICES.map((value) => ({ value, label: t(value) }))}
        value={CHOICES.find((name) => ends.every((end) => usual[name][end] === period[end]))}
        onChange={(name) => onChange(usual[name])}
      />
      <Inline>
        {ends.map((end) => (
          <Column key={end} grow>
            <Labelled label={t(endOnly ? 'atEndOf' : end)}>
              <DateInput
                label={t(endOnly ? 'atEndOf' : end)}
                value={period[end]}
                onChange={(value) => moveEnd(end, value)}
              />
            </Labelled>
          </Column>
        ))}
      </Inline>
    </Column>
  );
}

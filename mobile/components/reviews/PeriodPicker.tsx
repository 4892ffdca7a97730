import { shiftDay } from '@erp/core/calendar';
import {
  partsOfPeriod,
  periodAround,
  periodKinds,
  shiftPeriod,
  type PeriodKind,
} from '@erp/core/rules/review-periods';
import type { CustomControl, Field } from '@/components/form';
import { Column, IconButton, Inline, inputOutline, Segments, Text } from '@/components/ui';
import { useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { reviewsText } from '@/i18n/reviews';
import { periodLabel } from '@/services/reviews/wording';

const DAYS_LOOKING_BACK: Record<PeriodKind, number> = {
  month: 10,
  quarter: 30,
  half: 60,
  year: 90,
};

/** Early in a period, the one that has just ended is the one being reviewed. */
export const likelyPeriod = (today: string, kind: PeriodKind) =>
  periodAround(shiftDay(today, -DAYS_LOOKING_BACK[kind]), kind);

export function PeriodPicker({
  value,
  onChange,
}: {
  value: string;
  onChange: (period: string) => void;
}) {
  const t = useText(reviewsText);
  const format = useFormat();
  return (
    <Column gap="sm">
      <Segments
        label={t('period')}
        options={periodKinds.map((kind) => ({ value: kind, label: t(`period.${kind}`) }))}
        value={partsOfPeriod(value).kind}
        onChange={(kind) => onChange(likelyPeriod(format.today(), kind))}
      />
      <Inline style={inputOutline}>
        <IconButton
          icon="chevron-left"
          label={t('earlier')}
          onPress={() => onChange(shiftPeriod(value, -1))}
        />
        <Text variant="row" align="center" aria-live="polite" style={{ flex: 1 }}>
          {periodLabel(format, value)}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('later')}
          onPress={() => onChange(shiftPeriod(value, 1))}
        />
      </Inline>
    </Column>
  );
}

export const periodField = (): Field<'period'> => ({
  name: 'period',
  type: 'custom',
  label: reviewsText.t('period'),
  render: (control: CustomControl<string>) => <PeriodPicker {...control} />,
});

import { monthOf, shiftMonth } from '@erp/core/calendar';
import { useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { IconButton } from './Button';
import { Inline } from './Flow';
import { inputOutline } from './SelectBox';
import { Text } from './Text';

interface MonthStepperProps {
  /** `YYYY-MM`; this month if empty. */
  value: string;
  onChange: (month: string) => void;
  label?: string;
  min?: string;
  max?: string;
}

export function MonthStepper({ value, onChange, label, min, max }: MonthStepperProps) {
  const t = useText(commonText);
  const format = useFormat();
  const month = value || monthOf(format.today());
  return (
    <Inline role="group" aria-label={label ?? t('month')} style={inputOutline}>
      <IconButton
        icon="chevron-left"
        label={t('previousMonth')}
        disabled={!!min && month <= min}
        onPress={() => onChange(shiftMonth(month, -1))}
      />
      <Text variant="row" align="center" aria-live="polite" style={{ flex: 1 }}>
        {format.month(month)}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t('nextMonth')}
        disabled={!!max && month >= max}
        onPress={() => onChange(shiftMonth(month, 1))}
      />
    </Inline>
  );
}

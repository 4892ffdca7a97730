import type { Decimal } from '@erp/core/money';
import { useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { tillText } from '@/i18n/till';
import { Text } from '../ui';

export function StockNote({ qty }: { qty: Decimal }) {
  const t = useText(tillText);
  const format = useFormat();
  return (
    <Text variant="caption" tone={qty.gt(0) ? 'muted' : 'bad'} numberOfLines={1} numeric>
      {qty.eq(0) ? t('soldOut') : t('left', { qty: format.quantity(qty) })}
    </Text>
  );
}

import { dec, type DecimalLike } from '@erp/core/money';
import { useFormat } from '@/hooks';
import type { Format } from '@/i18n/format';
import { tillText } from '@/i18n/till';
import { Text } from '../ui';

export const stockWords = (qty: DecimalLike, format: Format) =>
  dec(qty).eq(0) ? tillText.t('soldOut') : tillText.t('left', { qty: format.quantity(qty) });

export function StockNote({ qty }: { qty: DecimalLike }) {
  const format = useFormat();
  return (
    <Text variant="caption" tone={dec(qty).gt(0) ? 'muted' : 'bad'} numberOfLines={1} numeric>
      {stockWords(qty, format)}
    </Text>
  );
}

import { dec } from '@erp/core/money';
import type { StockReceipt } from '@erp/core/schemas/stock';
import type { PillProps } from '@/components/ui';
import { stockText } from '@/i18n/stock';

const { t } = stockText;

/** A receipt or transfer is known by its first item. */
export function titleOf({ lines }: { lines: { name: string }[] }) {
  const name = lines[0]?.name ?? '';
  return lines.length > 1 ? t('andMore', { name, count: lines.length - 1 }) : name;
}

export const standingLines = ({ lines }: StockReceipt) =>
  lines.filter((line) => dec(line.qty).gt(line.reversedQty));

export function reversalPill(receipt: StockReceipt): PillProps | false {
  if (standingLines(receipt).length === 0) return { label: t('reversed'), tone: 'bad' };
  return (
    receipt.lines.some((line) => dec(line.reversedQty).gt(0)) && {
      label: t('partlyReversed'),
      tone: 'warning',
    }
  );
}

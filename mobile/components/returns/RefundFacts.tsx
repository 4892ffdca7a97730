import { ZERO } from '@erp/core/money';
import type { Return } from '@erp/core/schemas/returns';
import { Facts } from '@/components/ui';
import { useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { returnsText } from '@/i18n/returns';

const parts = [
  'amount',
  'tax',
  'debtCancelled',
  'writeOffCancelled',
  'cardAmount',
  'cashAmount',
] as const;

/** What a return is worth, and where that goes. */
export function RefundFacts({ refund }: { refund: Pick<Return, (typeof parts)[number]> }) {
  const t = useText(returnsText);
  const format = useFormat();
  const shown = parts.filter((part) => part === 'amount' || !ZERO.eq(refund[part]));
  return (
    <Facts
      facts={shown.map((part) => ({
        label: t(`part.${part}`),
        value: format.money(refund[part]),
        strong: part === 'cardAmount' || part === 'cashAmount',
      }))}
    />
  );
}

import type { Return } from '@erp/core/schemas/returns';
import type { RowProps } from '@/components/ui';
import { useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { dotted } from '@/i18n/format';
import { returnsText } from '@/i18n/returns';

export function useReturnRow() {
  const t = useText(returnsText);
  const format = useFormat();
  return (taken: Return) =>
    ({
      title: t(`of.${taken.kind}`, { number: taken.saleNumber }),
      subtitle: dotted(format.instant(taken.at), taken.byName),
      value: format.money(taken.amount),
      pill: taken.reversalReason !== null && { label: t('reversed'), tone: 'bad' },
      href: `/returns/${taken.id}`,
    }) satisfies RowProps;
}

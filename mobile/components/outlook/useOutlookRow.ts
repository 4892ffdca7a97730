import type { Outlook } from '@erp/core/schemas/outlook';
import type { RowProps } from '@/components/ui';
import { useBranches, useFormat } from '@/hooks';
import { dotted } from '@/i18n/format';
import { coverInWords, levelInWords, standingPath } from './wording';

export function useOutlookRow() {
  const format = useFormat();
  const { selectedId, nameOf } = useBranches();
  return (outlook: Outlook): RowProps => ({
    title: outlook.name,
    subtitle: dotted(coverInWords(outlook), !selectedId && nameOf(outlook.branchId)),
    value: format.quantity(outlook.qty),
    note: levelInWords(outlook),
    href: standingPath(outlook),
  });
}

import { ZERO } from '@erp/core/money';
import type { Journal, JournalLine } from '@erp/core/schemas/journals';
import type { PillProps } from '@/components/ui';
import { dotted } from '@/i18n/format';
import { journalsText } from '@/i18n/journals';
import { currentFormat } from '@/services/current-format';

const { t } = journalsText;

export const journalTitle = ({
  source,
  memo,
  reversalOf,
}: Pick<Journal, 'source' | 'memo' | 'reversalOf'>) =>
  dotted(
    reversalOf && t('reversal'),
    (source !== 'manual' || !memo) && t(`source.${source}`),
    memo,
  );

export function journalPill({ status, reversedBy }: Journal): PillProps | null {
  if (status === 'draft') return { label: t('draft'), tone: 'warning' };
  return reversedBy ? { label: t('reversed') } : null;
}

/** A line's amount and its side, as a row shows them. */
export function sideOf(line: Pick<JournalLine, 'debit' | 'credit'>) {
  const side = ZERO.eq(line.credit) ? 'debit' : 'credit';
  return { value: currentFormat().money(line[side]), note: t(side) };
}

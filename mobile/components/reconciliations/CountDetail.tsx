import { journalsApi } from '@erp/core/api/journals';
import { reconciliationsApi } from '@erp/core/api/reconciliations';
import { round, ZERO } from '@erp/core/money';
import { adjustmentOf } from '@erp/core/rules/counts';
import type { Reconciliation } from '@erp/core/schemas/reconciliations';
import { router } from 'expo-router';
import { DetailScreen, LongRows } from '@/components/layout';
import { Actions, Facts, Section, Summary, type RowProps } from '@/components/ui';
import { useApiQuery, useBranches, useBusiness, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { dotted } from '@/i18n/format';
import { countsText } from '@/i18n/reconciliations';

export function CountDetail({ id }: { id: string }) {
  const t = useText(countsText);
  const common = useText(commonText);
  const format = useFormat();
  const { decimals } = useBusiness();
  const { nameOf } = useBranches();
  const query = useApiQuery(reconciliationsApi.get, { params: { id } });

  function lineRow(line: Reconciliation['lines'][number]): RowProps {
    const change = adjustmentOf(line);
    const row = {
      title: line.name,
      subtitle: dotted(t('fromTo', line), !ZERO.eq(line.explainedQty) && t('explained', line)),
    };
    if (change.eq(ZERO)) return { ...row, pill: { label: t('agrees'), tone: 'good' } };
    return {
      ...row,
      value: format.signed(change),
      valueTone: change.lt(ZERO) ? 'bad' : 'good',
      note: line.cost && format.money(round(change.times(line.cost), decimals)),
      pill: line.reason && { label: t(`reason.${line.reason}`) },
    };
  }

  return (
    <DetailScreen title={t('count')} access={reconciliationsApi.get} query={query}>
      {({ branchId, at, byName, loss, gain, note, journalId, lines }) => (
        <>
          <Summary
            title={nameOf(branchId)}
            subtitle={dotted(format.instant(at), byName)}
            pill={{ label: t('isPosted'), tone: 'good' }}
          />
          <Facts
            facts={[
              { label: t('loss'), value: loss && format.money(loss) },
              { label: t('gain'), value: gain && format.money(gain) },
              { label: common('note'), value: note },
            ]}
          />
          <Actions
            actions={[
              journalId !== null && {
                label: t('openJournal'),
                access: journalsApi.get,
                onPress: () => router.push(`/journals/${journalId}`),
              },
            ]}
          />
          <Section title={t('itemCount', { count: lines.length })}>
            <LongRows records={lines} row={lineRow} />
          </Section>
        </>
      )}
    </DetailScreen>
  );
}

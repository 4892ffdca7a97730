import { returnsApi } from '@erp/core/api/returns';
import type { Return } from '@erp/core/schemas/returns';
import { promptForm, reasonField } from '@/components/form';
import { DetailScreen, useRouteId } from '@/components/layout';
import { Actions, Facts, Row, Rows, Summary } from '@/components/ui';
import { useApiQuery, useBranches, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { returnsText } from '@/i18n/returns';
import { shiftIdAt } from '@/services/shifts';
import { RefundFacts } from './RefundFacts';
import { useReturnRow } from './useReturnRow';

export function ReturnDetail() {
  const t = useText(returnsText);
  const common = useText(commonText);
  const format = useFormat();
  const { nameOf } = useBranches();
  const summaryOf = useReturnRow();
  const query = useApiQuery(returnsApi.get, { params: { id: useRouteId() } });

  const reverse = ({ id, branchId }: Return) =>
    promptForm(returnsApi.reverse, {
      title: t('reverseTitle'),
      text: t('reverseHelp'),
      submitLabel: t('reverseConfirm'),
      danger: true,
      params: { id },
      fixed: { shiftId: shiftIdAt(branchId) },
      fields: [reasonField()],
    });

  return (
    <DetailScreen title={t('return')} access={returnsApi.get} query={query}>
      {(taken) => (
        <>
          <Summary {...summaryOf(taken)} />
          <RefundFacts refund={taken} />
          <Rows>
            {taken.lines.map((line, index) => (
              <Row
                key={index}
                title={line.name}
                subtitle={t('lineQuantity', line)}
                value={format.money(line.amount)}
                pill={line.damaged && { label: t('damaged'), tone: 'warning' }}
              />
            ))}
          </Rows>
          <Facts
            facts={[
              { label: t('takenAt'), value: nameOf(taken.branchId) },
              { label: common('reason'), value: taken.reason },
              { label: t('reversedBecause'), value: taken.reversalReason },
            ]}
          />
          <Actions
            actions={[
              taken.kind === 'return' &&
                !taken.reversalReason && {
                  label: t('reverse'),
                  kind: 'danger',
                  access: returnsApi.reverse,
                  onPress: () => reverse(taken),
                },
            ]}
          />
        </>
      )}
    </DetailScreen>
  );
}

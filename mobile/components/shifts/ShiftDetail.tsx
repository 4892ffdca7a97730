import { shiftsApi } from '@erp/core/api/shifts';
import { dec, sum } from '@erp/core/money';
import type { ShiftDetail as Shift } from '@erp/core/schemas/shifts';
import { router } from 'expo-router';
import { DetailScreen, useRouteId } from '@/components/layout';
import { Actions, Facts, Row, Rows, Section, Summary } from '@/components/ui';
import { useApiQuery, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { dotted } from '@/i18n/format';
import { shiftsText } from '@/i18n/shifts';
import { setShiftAt, useDrawers } from '@/services/shifts';
import { promptCashMove, promptCashUp } from './prompts';
import { useShiftRow } from './useShiftRow';

function ShiftActions({ shift }: { shift: Shift }) {
  const t = useText(shiftsText);
  const { id, branchId } = shift;
  const usedHere = useDrawers((drawers) => drawers[branchId] === id);
  const access = shiftsApi.close;
  if (shift.closedAt)
    return <Actions actions={[{ label: t('day'), onPress: () => router.push('/shifts/day') }]} />;
  return (
    <Actions
      actions={[
        { label: t('close'), kind: 'primary', access, onPress: () => promptCashUp(shift) },
        { label: t('cash.in'), icon: 'plus', access, onPress: () => promptCashMove(id, 'in') },
        { label: t('cash.out'), icon: 'minus', access, onPress: () => promptCashMove(id, 'out') },
        {
          label: t(usedHere ? 'leave' : 'join'),
          access,
          onPress: () => setShiftAt(branchId, usedHere ? undefined : id),
        },
      ]}
    />
  );
}

export function ShiftDetail() {
  const t = useText(shiftsText);
  const common = useText(commonText);
  const format = useFormat();
  const summaryOf = useShiftRow();
  const query = useApiQuery(shiftsApi.get, { params: { id: useRouteId() } });
  return (
    <DetailScreen title={t('shift')} access={shiftsApi.get} query={query}>
      {(shift) => (
        <>
          <Summary
            {...summaryOf(shift)}
            value={format.money(shift.expected)}
            valueLabel={t('expected')}
          />
          <ShiftActions shift={shift} />
          <Facts
            facts={[
              { label: t('float'), value: format.money(shift.openingFloat) },
              { label: t('cashSales'), value: format.money(shift.cashSales) },
              { label: t('debtPayments'), value: format.money(shift.debtPayments) },
              { label: t('cashRefunds'), value: format.money(dec(shift.cashRefunds).neg()) },
              {
                label: t('moves'),
                value: format.money(sum(shift.moves.map(({ amount }) => amount))),
              },
              {
                label: t('counted'),
                value: shift.counted && format.money(shift.counted),
                strong: true,
              },
              {
                label: t('closedAt'),
                value: shift.closedAt && dotted(format.instant(shift.closedAt), shift.closedByName),
              },
              { label: common('note'), value: shift.note },
            ]}
          />
          {shift.moves.length > 0 && (
            <Section title={t('moves')}>
              <Rows>
                {shift.moves.map((move) => (
                  <Row
                    key={move.id}
                    title={t(`reason.${move.reason}`)}
                    subtitle={dotted(format.time(move.at), move.byName, move.note)}
                    value={format.money(move.amount)}
                  />
                ))}
              </Rows>
            </Section>
          )}
        </>
      )}
    </DetailScreen>
  );
}

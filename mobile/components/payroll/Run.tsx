import { payrollApi } from '@erp/core/api/payroll';
import { dec } from '@erp/core/money';
import type { RunSummary } from '@erp/core/schemas/payroll';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { DetailScreen, PagedRows } from '@/components/layout';
import { SalaryLock } from '@/components/salary-lock';
import { Actions, Button, Column, Empty, Fact, SearchBox, Section, Summary } from '@/components/ui';
import { useApiQuery, useSettled, useFormat, usePagedQuery } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { dotted } from '@/i18n/format';
import { payrollText } from '@/i18n/payroll';
import { write } from '@/services/api';
import { approveRun, payRun, redraftRun, reverseRun } from './run-actions';
import { deducted, runPill, slipPath } from './wording';

const FEW_SLIPS = 10;

function Slips({ run }: { run: RunSummary }) {
  const t = useText(payrollText);
  const common = useText(commonText);
  const format = useFormat();
  const [typed, setTyped] = useState('');
  const q = useSettled(typed);
  const slips = usePagedQuery(
    payrollApi.slips,
    { query: { month: run.month, q } },
    { keepPrevious: true },
  );
  return (
    <Section title={t('payslips')}>
      {run.headcount > FEW_SLIPS && <SearchBox value={typed} onChangeText={setTyped} />}
      <PagedRows
        query={slips}
        emptyText={q ? common('noMatches') : t('nobodyPaid')}
        row={(slip) => ({
          title: slip.name,
          subtitle: dotted(
            slip.absentDays > 0 && t('absentDays', { count: slip.absentDays }),
            dec(slip.bonus).gt(0) && t('withBonus', slip),
            dec(slip.loanDeduction).gt(0) && t('withLoans', slip),
          ),
          value: format.money(slip.net),
          pill: slip.loans.some(({ due, withheld }) => due !== withheld) && {
            label: t('shortfall'),
            tone: 'warning',
          },
          href: slipPath(slip),
        })}
      />
    </Section>
  );
}

export function Run({ month }: { month: string }) {
  const t = useText(payrollText);
  const format = useFormat();
  return (
    <DetailScreen
      title={t('title')}
      query={useApiQuery(payrollApi.list, { query: { month, brief: true } })}
      footer={({ items: [run] }) =>
        (run?.status === 'draft' && (
          <Button label={t('approveRun')} onPress={() => approveRun(run)} />
        )) ||
        (run?.status === 'approved' && <Button label={t('markPaid')} onPress={() => payRun(run)} />)
      }
    >
      {({ items: [run] }) =>
        run ? (
          <>
            <Summary
              title={format.month(month)}
              subtitle={t('slipCount', { count: run.headcount })}
              pill={runPill(run.status)}
              valueLabel={t('net')}
              value={format.money(run.net)}
            >
              <Column gap="sm">
                <Fact label={t('gross')} value={format.money(run.gross)} />
                <Fact label={t('absences')} value={deducted(run.absenceDeduction)} />
                <Fact label={t('loans')} value={deducted(run.loanDeduction)} />
                <Fact label={t('workingDays')} value={run.workingDays} />
                {!!run.paidOn && <Fact label={t('paidOn')} value={format.day(run.paidOn)} />}
              </Column>
            </Summary>
            <Actions
              actions={[
                run.status === 'draft' && {
                  label: t('redraft'),
                  icon: 'refresh',
                  onPress: () => redraftRun(run),
                },
                run.status === 'approved' && {
                  label: t('reverseRun'),
                  icon: 'undo',
                  onPress: () => reverseRun(run),
                },
              ]}
            />
            <Slips run={run} />
          </>
        ) : (
          <Empty
            icon="cash-multiple"
            title={format.month(month)}
            text={t('emptyHelp')}
            action={{
              label: t('draft'),
              onPress: () => write(payrollApi.draft, { params: { month } }),
            }}
          />
        )
      }
    </DetailScreen>
  );
}

export function RunRoute() {
  const { month } = useLocalSearchParams<{ month: string }>();
  return (
    <SalaryLock title={useText(payrollText)('title')} access={payrollApi.get}>
      <Run month={month} />
    </SalaryLock>
  );
}

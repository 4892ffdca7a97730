import { loansApi } from '@erp/core/api/loans';
import { sum } from '@erp/core/money';
import type { LoanOverview, LoanView } from '@erp/core/schemas/loans';
import { router } from 'expo-router';
import { BarPlot } from '@/components/charts';
import { BranchSwitch, DetailScreen } from '@/components/layout';
import {
  Card,
  Column,
  Empty,
  Fact,
  IconButton,
  Loaded,
  Progress,
  Row,
  Rows,
  Section,
  Text,
} from '@/components/ui';
import { useApiQuery, useBranches, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { loanPolicyText } from '@/i18n/loan-policy';
import { loansText } from '@/i18n/loans';
import { useLoanRow } from './useLoanRow';

const FIRST_FEW = 3;

/** The first few loans of one view, with the way to the rest. */
function Some({
  view,
  count,
  hint,
}: {
  view: Exclude<LoanView, 'closed'>;
  count: number;
  hint?: string;
}) {
  const t = useText(loansText);
  const loanRow = useLoanRow();
  const query = { view, branchId: useBranches().selectedId, limit: FIRST_FEW };
  const loans = useApiQuery(loansApi.list, { query }, { enabled: count > 0, keepPrevious: true });
  if (count === 0) return null;
  return (
    <Section
      title={t(`heading.${view}`)}
      hint={hint}
      action={
        count > FIRST_FEW && {
          label: t('showAll', { all: count }),
          onPress: () => router.push(`/loans/all?view=${view}`),
        }
      }
    >
      <Loaded query={loans}>
        {({ items }) => (
          <Rows>
            {items.map((loan) => (
              <Row key={loan.id} {...loanRow(loan)} />
            ))}
          </Rows>
        )}
      </Loaded>
    </Section>
  );
}

function Outstanding({ open, branches }: LoanOverview) {
  const t = useText(loansText);
  const format = useFormat();
  const { nameOf } = useBranches();
  return (
    <Card>
      <Column gap="none">
        <Text tone="muted">{t('outstanding', open)}</Text>
        <Text variant="display" numeric>
          {format.money(open.amount)}
        </Text>
      </Column>
      {branches.length > 1 &&
        branches.map(({ branchId, amount }) => (
          <Column key={branchId} gap="xs">
            <Fact label={nameOf(branchId)} value={format.money(amount)} />
            <Progress label={nameOf(branchId)} value={amount} of={open.amount} />
          </Column>
        ))}
    </Card>
  );
}

function Expected({ expected }: LoanOverview) {
  const t = useText(loansText);
  const format = useFormat();
  const values = expected.map(({ amount }) => amount);
  return (
    <Section title={t('expected')}>
      <Card>
        <BarPlot
          label={t('expected')}
          labels={expected.map(({ month }) => format.shortMonth(month))}
          series={[{ name: t('expected'), values }]}
        />
        {expected[0] && (
          <Fact label={format.month(expected[0].month)} value={format.money(expected[0].amount)} />
        )}
        <Fact label={t('twelveMonths')} value={format.money(sum(values))} />
      </Card>
    </Section>
  );
}

export function LoansHome() {
  const t = useText(loansText);
  const policy = useText(loanPolicyText);
  const query = useApiQuery(
    loansApi.overview,
    { query: { branchId: useBranches().selectedId } },
    { keepPrevious: true },
  );
  const create = {
    label: t('new'),
    icon: 'plus',
    access: loansApi.create,
    onPress: () => router.push('/loans/new'),
  } as const;
  const hasLoans = ({ open, waiting }: LoanOverview) => open.count + waiting.count > 0;

  return (
    <DetailScreen
      title={t('title')}
      query={query}
      actions={(overview) => hasLoans(overview) && <IconButton filled {...create} />}
    >
      {(overview) => (
        <>
          <BranchSwitch />
          {!hasLoans(overview) && (
            <Empty
              icon="hand-coin-outline"
              title={t('empty')}
              text={t('emptyHelp')}
              action={create}
            />
          )}
          {overview.open.count > 0 && <Outstanding {...overview} />}
          <Some view="waiting" {...overview.waiting} />
          <Some view="leavers" {...overview.leavers} />
          <Some view="behind" {...overview.behind} hint={t('behindTotal', overview.behind)} />
          {overview.open.count > 0 && <Expected {...overview} />}
          <Some view="open" {...overview.open} />
          <Rows>
            <Row
              icon="format-list-bulleted"
              title={t('all')}
              subtitle={t('allHelp')}
              href="/loans/all"
            />
            <Row
              icon="scale-balance"
              title={policy('title')}
              subtitle={policy('titleHelp')}
              href="/loans/kinds"
            />
          </Rows>
        </>
      )}
    </DetailScreen>
  );
}

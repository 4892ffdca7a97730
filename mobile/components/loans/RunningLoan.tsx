import { loanChangesApi, loansApi } from '@erp/core/api/loans';
import { dec } from '@erp/core/money';
import { seesSalaries } from '@erp/core/permissions';
import { skipsToCome } from '@erp/core/rules/loans/changes';
import type { Loan } from '@erp/core/schemas/loans';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Inline,
  Notice,
  RoundIcon,
  Row,
  Rows,
  Text,
  Touch,
  type IconName,
} from '@/components/ui';
import { space } from '@/constants/tokens';
import { useCan, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { loanEntriesText } from '@/i18n/loan-entries';
import { loansText } from '@/i18n/loans';
import { write } from '@/services/api';
import { promptChange, type AskedChange } from './ChangeDialog';
import { ScheduleChange } from './Schedule';
import { useMayHandle } from './useMayHandle';
import { entryTitle } from './wording';

const changeIcons: Record<AskedChange, IconName> = {
  repayment: 'cash-check',
  top_up: 'cash-plus',
  instalment: 'tune-variant',
  pause: 'pause',
  resume: 'play',
  write_off: 'eraser',
};

function Changes({ loan }: { loan: Loan }) {
  const t = useText(loanEntriesText);
  const may = useMayHandle(loan);
  const deducting = loan.nextDeduction !== null;
  const paused = skipsToCome(loan, loan.payWindow).length > 0;
  const offered = (
    [
      'repayment',
      !loan.leaver && 'top_up',
      deducting && 'instalment',
      paused ? 'resume' : deducting && 'pause',
      'write_off',
    ] as const
  )
    .filter((kind) => kind !== false)
    .filter((kind) => may(loanChangesApi[kind]));
  if (offered.length === 0) return null;
  return (
    <Card style={styles.changes}>
      {offered.map((kind) => (
        <Touch key={kind} style={styles.change} onPress={() => promptChange(kind, loan)}>
          <RoundIcon
            name={changeIcons[kind]}
            tone={kind === 'write_off' ? 'neutral' : 'brand'}
            size={44}
          />
          <Text variant="caption" weight="semibold" align="center">
            {t(`do.${kind}`)}
          </Text>
        </Touch>
      ))}
    </Card>
  );
}

/** The next deduction. Skipping it takes one tap, and then shows what moved, with a way back. */
function NextDeduction({ loan }: { loan: Loan }) {
  const t = useText(loanEntriesText);
  const loans = useText(loansText);
  const format = useFormat();
  const may = useMayHandle(loan);
  const [before, setBefore] = useState<Loan>();
  const { id, nextDeduction: next } = loan;
  const latest = loan.entries.at(-1);
  const justSkipped = before?.entries.length === loan.entries.length - 1 && latest?.kind === 'skip';

  async function skip() {
    await write(loanChangesApi.skip, { params: { id }, body: { month: next?.month } });
    setBefore(loan);
  }

  return (
    <>
      {next && (
        <Rows>
          <Row
            icon="calendar-arrow-right"
            title={format.money(next.payment)}
            subtitle={loans('deductionIn', next)}
            trailing={
              may(loanChangesApi.skip) &&
              !loan.leaver && (
                <Button
                  kind="secondary"
                  small
                  label={t('do.skip', { name: format.shortMonth(next.month) })}
                  onPress={skip}
                  style={styles.skip}
                />
              )
            }
          />
        </Rows>
      )}
      {justSkipped && (
        <Card role="status">
          <Inline spread>
            <Text variant="row" tone="good" style={styles.words}>
              {entryTitle(loan, latest)}
            </Text>
            <Button
              kind="plain"
              small
              label={t('undo')}
              access={loansApi.reverseEntry}
              onPress={() =>
                write(loansApi.reverseEntry, {
                  params: { id, entryId: latest.id },
                  body: { reason: t('skippedByMistake') },
                })
              }
            />
          </Inline>
          <ScheduleChange before={before} after={loan} />
        </Card>
      )}
    </>
  );
}

export function RunningLoan({ loan }: { loan: Loan }) {
  const t = useText(loansText);
  const can = useCan();
  const may = useMayHandle(loan);
  const uncovered = loan.schedule.at(-1)?.balance ?? loan.owed;
  const { after, until } = loan.payWindow;
  const canSettle =
    until !== null && until > (after ?? '') && may(loansApi.settle) && can(seesSalaries);
  return (
    <>
      {loan.leaver && dec(uncovered).gt(0) && (
        <Notice
          tone="warning"
          text={t('uncovered', { uncovered })}
          action={
            canSettle && {
              label: t('settle'),
              onPress: () => router.push(`/employees/${loan.employeeId}/settlement`),
            }
          }
        />
      )}
      {!loan.leaver && dec(loan.behind).gt(0) && (
        <Notice tone="warning" text={t('behindHelp', loan)} />
      )}
      <NextDeduction loan={loan} />
      <Changes loan={loan} />
    </>
  );
}

const styles = StyleSheet.create({
  changes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 0,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
  },
  change: { flexGrow: 1, minWidth: '19%', alignItems: 'center', gap: space.xs },
  skip: { marginEnd: space.sm },
  words: { flexShrink: 1 },
});

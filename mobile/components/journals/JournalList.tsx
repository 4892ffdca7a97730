import { journalsApi } from '@erp/core/api/journals';
import { greatest } from '@erp/core/money';
import { journalTotals } from '@erp/core/rules/journals';
import { useState } from 'react';
import { BranchSwitch, ListScreen } from '@/components/layout';
import { IconButton } from '@/components/ui';
import { useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { journalsText } from '@/i18n/journals';
import { useBooksBranchId } from '../accounts/useAccountTree';
import { usualPeriods, type Period } from '../reports/period';
import { PeriodPicker } from '../reports/PeriodPicker';
import { JournalDetail } from './JournalDetail';
import { journalPill, journalTitle } from './wording';

export function JournalList() {
  const t = useText(journalsText);
  const common = useText(commonText);
  const format = useFormat();
  const [period, setPeriod] = useState<Period>();
  return (
    <ListScreen
      title={t('title')}
      endpoint={journalsApi.list}
      request={{ query: { ...period, branchId: useBooksBranchId() } }}
      filters={[
        { label: common('all') },
        { label: t('manual'), query: { manual: true } },
        { label: t('drafts'), query: { status: 'draft' } },
      ]}
      actions={
        <IconButton
          icon={period ? 'calendar-remove-outline' : 'calendar-range-outline'}
          label={t(period ? 'anyDate' : 'byDate')}
          onPress={() => setPeriod(period ? undefined : usualPeriods(format.today()).thisMonth)}
        />
      }
      header={
        <>
          <BranchSwitch />
          {period && <PeriodPicker period={period} onChange={setPeriod} />}
        </>
      }
      row={(journal) => {
        const { debit, credit } = journalTotals(journal.lines);
        return {
          title: journalTitle(journal),
          subtitle: format.day(journal.date),
          value: format.money(greatest(debit, credit)),
          pill: journalPill(journal),
          href: `/journals/${journal.id}`,
        };
      }}
      pane={({ id }) => <JournalDetail id={id} />}
      create={{ label: t('new'), href: '/journals/new' }}
      empty={{ icon: 'book-open-outline', title: t('none'), text: t('noneHelp') }}
    />
  );
}

import { journalsApi } from '@erp/core/api/journals';
import { journalTotals } from '@erp/core/rules/journals';
import type { Journal } from '@erp/core/schemas/journals';
import { router } from 'expo-router';
import { promptForm } from '@/components/form';
import { DetailScreen, LongRows, useCloseScreen } from '@/components/layout';
import { confirm } from '@/components/overlays';
import { Actions, Facts, Summary } from '@/components/ui';
import { useApiQuery, useBranches, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { accountLabel } from '@/i18n/accounts';
import { commonText } from '@/i18n/common';
import { dotted } from '@/i18n/format';
import { journalsText } from '@/i18n/journals';
import { write } from '@/services/api';
import { documentOf } from './documents';
import { journalPill, journalTitle, sideOf } from './wording';

function DraftActions({ id, lines }: Journal) {
  const t = useText(journalsText);
  const common = useText(commonText);
  const close = useCloseScreen();

  async function remove() {
    const question = { title: t('deleteTitle'), confirmLabel: common('delete'), danger: true };
    if (!(await confirm(question))) return;
    await write(journalsApi.remove, { params: { id } });
    close();
  }

  return (
    <Actions
      actions={[
        {
          label: t('post'),
          kind: 'primary',
          disabled: !journalTotals(lines).postable,
          onPress: () => write(journalsApi.post, { params: { id } }),
        },
        { label: common('edit'), onPress: () => router.push(`/journals/${id}/edit`) },
        { label: t('deleteDraft'), kind: 'danger', onPress: remove },
      ]}
    />
  );
}

function PostedActions(journal: Journal) {
  const { id, date, source, reversalOf, reversedBy } = journal;
  const document = documentOf(journal);
  const t = useText(journalsText);
  const common = useText(commonText);
  const today = useFormat().today();
  const linkTo = (label: string, journalId: string | null) =>
    !!journalId && { label, onPress: () => router.push(`/journals/${journalId}`) };

  const reverse = () =>
    promptForm(journalsApi.reverse, {
      title: t('reverseTitle'),
      text: t('reverseHelp'),
      submitLabel: t('postReversal'),
      params: { id },
      initial: { date: date > today ? date : today },
      fields: [
        { name: 'reason', label: common('reason'), optional: false, autoFocus: true },
        { name: 'date', type: 'date', label: common('date'), optional: false, min: date },
      ],
    });

  return (
    <Actions
      actions={[
        document && {
          label: t('openDocument'),
          access: document.access,
          onPress: () => router.push(document.href),
        },
        linkTo(t('openOriginal'), reversalOf),
        linkTo(t('openReversal'), reversedBy),
        source === 'manual' &&
          !reversalOf &&
          !reversedBy && { label: t('reverse'), kind: 'danger', onPress: reverse },
      ]}
    />
  );
}

export function JournalDetail({ id }: { id: string }) {
  const t = useText(journalsText);
  const format = useFormat();
  const { nameOf } = useBranches();
  const query = useApiQuery(journalsApi.get, { params: { id } });
  return (
    <DetailScreen title={t('journal')} access={journalsApi.get} query={query}>
      {(journal) => {
        const { debit, credit, difference } = journalTotals(journal.lines);
        const isDraft = journal.status === 'draft';
        return (
          <>
            <Summary
              title={journalTitle(journal)}
              subtitle={dotted(format.day(journal.date), journal.byName)}
              pill={journalPill(journal) ?? { label: t('posted'), tone: 'good' }}
            />
            {isDraft ? <DraftActions {...journal} /> : <PostedActions {...journal} />}
            <LongRows
              records={journal.lines}
              row={(line) => ({
                title: accountLabel(line.accountName),
                subtitle: dotted(
                  line.accountCode,
                  line.branchId && nameOf(line.branchId),
                  line.costCenterName,
                ),
                ...sideOf(line),
                href: `/accounts/${line.accountId}`,
              })}
            />
            <Facts
              facts={[
                { label: t('debits'), value: format.money(debit) },
                { label: t('credits'), value: format.money(credit) },
                difference.gt(0) && {
                  label: t(isDraft ? 'difference' : 'inOtherBranches'),
                  value: format.money(difference),
                  tone: isDraft ? 'bad' : undefined,
                },
              ]}
            />
          </>
        );
      }}
    </DetailScreen>
  );
}

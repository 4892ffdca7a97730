import { journalsApi } from '@erp/core/api/journals';
import { ZERO } from '@erp/core/money';
import type { AccountNode } from '@erp/core/rules/accounts';
import { journalTotals } from '@erp/core/rules/journals';
import { amountOrZero } from '@erp/core/schemas/common';
import { newJournal, type Journal } from '@erp/core/schemas/journals';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { FormScreen, useLocalForm, type CustomControl } from '@/components/form';
import { goBack, LoadedScreen, useRouteId } from '@/components/layout';
import { Button, Fact, toast } from '@/components/ui';
import { useApiQuery, useBranches, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { describeIssue } from '@/i18n/errors';
import { journalsText } from '@/i18n/journals';
import { write } from '@/services/api';
import { useAccountTree } from '../accounts/useAccountTree';
import { draftSaver } from './draft-saver';
import { blankLine, JournalLines, type TypedLine } from './JournalLines';

function typedFrom({ date, memo, lines }: Journal) {
  const [branchId, ...otherBranches] = new Set(lines.map((line) => line.branchId));
  const mixed = otherBranches.length > 0;
  const blankIfZero = (amount: string) => (ZERO.eq(amount) ? '' : amount);
  return {
    date,
    memo,
    branchId: mixed ? null : branchId,
    lines: lines.map((line): TypedLine => ({
      ...blankLine(),
      _costCenterName: line.costCenterName,
      accountId: line.accountId,
      debit: blankIfZero(line.debit),
      credit: blankIfZero(line.credit),
      costCenterId: line.costCenterId,
      branchId: mixed ? line.branchId : null,
    })),
  };
}

/** The totals so far, and why any amount cannot be read: Post is disabled, so no submit would say. */
function addUp(lines: readonly TypedLine[]) {
  const faults: Record<string, string> = {};
  function read(line: TypedLine, index: number, side: 'debit' | 'credit') {
    const { data = 0, error } = amountOrZero.safeParse(line[side].trim() || '0');
    if (error?.issues[0]) faults[`${index}.${side}`] = describeIssue(error.issues[0]);
    return data;
  }
  const amounts = lines.map((line, index) => ({
    debit: read(line, index, 'debit'),
    credit: read(line, index, 'credit'),
  }));
  return { ...journalTotals(amounts), faults };
}

function Editor({ chart, draft }: { chart: AccountNode[]; draft?: Journal }) {
  const t = useText(journalsText);
  const common = useText(commonText);
  const format = useFormat();
  const { mine, selectedId } = useBranches();
  const [saver] = useState(() => draftSaver(draft?.id));
  const keepingAsDraft = useRef(false);
  const { id } = saver;

  const form = useLocalForm(newJournal, {
    fixed: { id },
    initial: draft
      ? typedFrom(draft)
      : { date: format.today(), branchId: selectedId, lines: [blankLine(), blankLine()] },
    fields: [
      { name: 'memo', label: t('memo'), whenBlank: '' },
      { name: 'date', type: 'date', label: common('date') },
      mine.length > 1 && { name: 'branchId', type: 'branch', label: common('branch') },
      {
        name: 'lines',
        type: 'custom',
        label: '',
        section: t('lines'),
        render({ errorAt, ...control }: CustomControl<TypedLine[]>) {
          const { faults } = addUp(control.value);
          const faultAt = (path: string) => faults[path] ?? errorAt(path);
          return <JournalLines {...control} errorAt={faultAt} chart={chart} />;
        },
      },
    ],
    async onSubmit(body) {
      await saver.save(body);
      if (!keepingAsDraft.current) await write(journalsApi.post, { params: { id } });
      toast.success(keepingAsDraft.current ? common('saved') : t('wasPosted'));
      if (draft) goBack();
      else router.replace(`/journals/${id}`);
    },
  });

  async function saveDraft() {
    keepingAsDraft.current = true;
    await form.submit();
    keepingAsDraft.current = false;
  }

  const { debit, credit, difference, postable } = addUp(form.values.lines as TypedLine[]);
  return (
    <FormScreen
      title={t(draft ? 'edit' : 'new')}
      form={form}
      needsConnection={!form.failure}
      actions={<Button kind="plain" small label={t('saveDraft')} onPress={saveDraft} />}
      submitLabel={t('post')}
      submitDisabled={!postable}
      footer={
        postable ? (
          <Fact strong label={t('balanced')} value={format.money(debit)} tone="good" />
        ) : (
          <Fact
            strong
            label={t(
              difference.eq(0) ? 'difference' : debit.gt(credit) ? 'needsCredit' : 'needsDebit',
            )}
            value={format.money(difference)}
            tone={difference.gt(0) ? 'bad' : undefined}
          />
        )
      }
    />
  );
}

function WithChart({ draft }: { draft?: Journal }) {
  const title = useText(journalsText)(draft ? 'edit' : 'new');
  return (
    <LoadedScreen title={title} access={journalsApi.create} query={useAccountTree()}>
      {(chart) => <Editor chart={chart} draft={draft} />}
    </LoadedScreen>
  );
}

export const NewJournal = () => <WithChart />;

export function EditJournal() {
  const query = useApiQuery(journalsApi.get, { params: { id: useRouteId() } });
  return (
    <LoadedScreen title={useText(journalsText)('edit')} access={journalsApi.update} query={query}>
      {(draft) => <WithChart draft={draft} />}
    </LoadedScreen>
  );
}

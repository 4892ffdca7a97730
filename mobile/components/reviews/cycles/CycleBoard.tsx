import { reviewCyclesApi } from '@erp/core/api/review-cycles';
import type { ReviewCycle } from '@erp/core/schemas/review-cycles';
import { useState } from 'react';
import { promptForm } from '@/components/form';
import { DetailScreen } from '@/components/layout';
import { confirm } from '@/components/overlays';
import { Actions, Button, Segments, toast } from '@/components/ui';
import { useApiQuery } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { cyclesText } from '@/i18n/review-cycles';
import { write } from '@/services/api';
import { ExportButton } from '../ExportButton';
import { CycleCard } from './CycleCard';
import { CyclePeople } from './CyclePeople';
import { Fairness } from './Fairness';

function CycleActions({ cycle }: { cycle: ReviewCycle }) {
  const t = useText(cyclesText);
  const common = useText(commonText);
  const params = { id: cycle.id };
  const { counts, editable } = cycle;
  const open = !cycle.closedAt;

  async function remind() {
    await write(reviewCyclesApi.remind, { params });
    toast.success(t('reminded'));
  }
  const edit = () =>
    promptForm(reviewCyclesApi.update, {
      title: t('cycle'),
      params,
      initial: { dueDate: cycle.dueDate, repeats: cycle.nextPeriod !== null },
      fields: [
        open && { name: 'dueDate', type: 'date', label: t('dueDate') },
        { name: 'repeats', type: 'switch', label: t('repeats'), hint: t('repeatsHint') },
      ],
    });
  async function close() {
    const question = { title: t('close'), text: t('closeHelp'), confirmLabel: t('close') };
    if (await confirm(question)) await write(reviewCyclesApi.close, { params });
  }

  return (
    <Actions
      actions={[
        open && counts.draft + counts.shared > 0 && { label: t('remind'), onPress: remind },
        editable && { label: common('edit'), onPress: edit },
        editable && open && { label: t('close'), onPress: close },
      ]}
    />
  );
}

const views = ['people', 'fairness'] as const;

export function CycleBoard({ id }: { id: string }) {
  const t = useText(cyclesText);
  const common = useText(commonText);
  const [view, setView] = useState<(typeof views)[number]>('people');

  async function shareAll(title: string) {
    if (!(await confirm({ title, text: t('shareHelp'), confirmLabel: common('share') }))) return;
    await write(reviewCyclesApi.share, { params: { id } });
  }

  return (
    <DetailScreen
      title={t('cycle')}
      access={reviewCyclesApi.get}
      query={useApiQuery(reviewCyclesApi.get, { params: { id } })}
      actions={() => <ExportButton query={{ cycleId: id }} />}
      footer={({ counts: { submitted: count } }) =>
        count > 0 && (
          <Button label={t('share', { count })} onPress={() => shareAll(t('share', { count }))} />
        )
      }
    >
      {(cycle) => (
        <>
          <CycleCard cycle={cycle} heading />
          <CycleActions cycle={cycle} />
          <Segments
            options={views.map((value) => ({ value, label: t(value) }))}
            value={view}
            onChange={setView}
          />
          {view === 'people' ? <CyclePeople cycle={cycle} /> : <Fairness id={id} />}
        </>
      )}
    </DetailScreen>
  );
}

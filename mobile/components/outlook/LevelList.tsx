import { businessApi } from '@erp/core/api/business';
import { outlookApi } from '@erp/core/api/outlook';
import type { AcceptedSuggestions, Outlook } from '@erp/core/schemas/outlook';
import { router } from 'expo-router';
import { useState } from 'react';
import { promptForm } from '@/components/form';
import { BranchSwitch, ListScreen } from '@/components/layout';
import { confirm } from '@/components/overlays';
import { Actions, IconButton, Segments, toast, type RowProps } from '@/components/ui';
import { useBranches, useBusiness, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { outlookText } from '@/i18n/outlook';
import { write } from '@/services/api';
import { BULK_TIMEOUT_MS } from './bulk';
import { StandingScreen } from './StandingScreen';
import { useOutlookRow } from './useOutlookRow';

async function accept(body: AcceptedSuggestions) {
  const changed = await write(outlookApi.acceptSuggestions, { body, timeoutMs: BULK_TIMEOUT_MS });
  toast.success(outlookText.t('changed', changed));
}

function SuggestionActions() {
  const t = useText(outlookText);
  const { serviceLevel } = useBusiness();
  const { selectedId: branchId, nameOf } = useBranches();

  async function acceptAll() {
    const branches = branchId ? nameOf(branchId) : commonText.t('allBranches');
    const text = t('acceptAllHelp', { branches });
    if (await confirm({ title: t('acceptAllTitle'), text, confirmLabel: t('acceptAll') })) {
      await accept({ branchId });
    }
  }
  const chooseService = () =>
    promptForm(businessApi.update, {
      title: t('serviceTitle'),
      initial: { serviceLevel },
      fields: [
        { name: 'serviceLevel', type: 'integer', label: t('serviceLevel'), hint: t('serviceHelp') },
      ],
    });

  return (
    <Actions
      actions={[
        {
          label: t('acceptAll'),
          icon: 'check-all',
          access: outlookApi.acceptSuggestions,
          onPress: acceptAll,
        },
        {
          label: t('service', { serviceLevel }),
          icon: 'shield-check-outline',
          access: businessApi.update,
          onPress: chooseService,
        },
      ]}
    />
  );
}

const views = ['suggested', 'all'] as const;

export function LevelList() {
  const t = useText(outlookText);
  const format = useFormat();
  const outlookRow = useOutlookRow();
  const { selectedId } = useBranches();
  const [view, setView] = useState<(typeof views)[number]>('suggested');
  const suggesting = view === 'suggested';

  const suggestionRow = ({ itemId, branchId, ...outlook }: Outlook): Partial<RowProps> => ({
    value: format.quantity(outlook.suggestedReorderLevel ?? 0),
    valueTone: 'brand',
    note: outlook.reorderLevel && t('now', outlook),
    trailing: (
      <IconButton
        icon="check-circle-outline"
        label={t('acceptFor', outlook)}
        access={outlookApi.acceptSuggestions}
        onPress={() => accept({ itemId, branchId })}
      />
    ),
  });
  const editInBulk = {
    label: t('bulk'),
    icon: 'playlist-edit' as const,
    access: outlookApi.setPolicies,
    onPress: () => router.push('/stock/levels/edit'),
  };

  return (
    <ListScreen
      title={t('levels')}
      endpoint={outlookApi.list}
      request={{ query: { branchId: selectedId, only: suggesting ? view : undefined } }}
      actions={<IconButton {...editInBulk} />}
      header={
        <>
          <Segments
            options={views.map((value) => ({ value, label: t(`view.${value}`) }))}
            value={view}
            onChange={setView}
          />
          <BranchSwitch />
          {suggesting && <SuggestionActions />}
        </>
      }
      row={(outlook) => ({ ...outlookRow(outlook), ...(suggesting && suggestionRow(outlook)) })}
      empty={{
        icon: 'lightbulb-on-outline',
        title: t(`empty.${view}`),
        text: t(`emptyHelp.${view}`),
        action: suggesting && { ...editInBulk, kind: 'secondary' },
      }}
      pane={(outlook) => <StandingScreen {...outlook} />}
    />
  );
}

import { reconciliationsApi } from '@erp/core/api/reconciliations';
import { dec } from '@erp/core/money';
import type { Branch } from '@erp/core/schemas/business';
import { router } from 'expo-router';
import { BranchSwitch, ListScreen } from '@/components/layout';
import { Notice } from '@/components/ui';
import { useBranches, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { dotted } from '@/i18n/format';
import { countsText } from '@/i18n/reconciliations';
import { isCounted } from './count-draft';
import { CountDetail } from './CountDetail';
import { useCountDraft } from './useCountDraft';

function UnderWay({ branch }: { branch: Branch }) {
  const t = useText(countsText);
  const { select } = useBranches();
  const count = Object.values(useCountDraft(branch.id).draft?.lines ?? {}).filter(isCounted).length;
  if (count === 0) return null;

  function resume() {
    select(branch.id);
    router.push('/reconciliations/new');
  }
  return (
    <Notice
      tone="warning"
      icon="progress-pencil"
      title={t('notPosted')}
      text={dotted(branch.name, t('itemCount', { count }))}
      action={{ label: t('resume'), onPress: resume }}
    />
  );
}

export function CountList() {
  const t = useText(countsText);
  const format = useFormat();
  const { mine, selectedId, nameOf } = useBranches();
  return (
    <ListScreen
      title={t('title')}
      endpoint={reconciliationsApi.list}
      request={{ query: { branchId: selectedId } }}
      header={
        <>
          <BranchSwitch />
          {mine.map((branch) => (
            <UnderWay key={branch.id} branch={branch} />
          ))}
        </>
      }
      row={({ id, at, branchId, lineCount, loss, gain }) => ({
        title: format.instant(at),
        subtitle: dotted(nameOf(branchId), t('itemCount', { count: lineCount })),
        value: loss && gain && format.money(dec(gain).minus(loss)),
        href: `/reconciliations/${id}`,
      })}
      pane={({ id }) => <CountDetail id={id} />}
      create={{ label: t('new'), href: '/reconciliations/new', access: reconciliationsApi.create }}
      empty={{ icon: 'clipboard-check-outline', title: t('none'), text: t('noneHelp') }}
    />
  );
}

import { exceptionsApi } from '@erp/core/api/sales';
import { BranchSwitch, ListScreen } from '@/components/layout';
import { IconButton } from '@/components/ui';
import { useBranches, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { exceptionsText } from '@/i18n/exceptions';
import { dotted } from '@/i18n/format';
import { write } from '@/services/api';

export function ExceptionList() {
  const t = useText(exceptionsText);
  const format = useFormat();
  const { selectedId, nameOf } = useBranches();
  return (
    <ListScreen
      title={t('title')}
      endpoint={exceptionsApi.list}
      request={{ query: { branchId: selectedId } }}
      header={<BranchSwitch />}
      filters={[
        { label: t('new'), query: { seen: false } },
        { label: t('seen'), query: { seen: true } },
      ]}
      row={({ id, ...exception }) => ({
        title: t(`kind.${exception.kind}`, exception),
        subtitle: dotted(
          t('sale', exception),
          nameOf(exception.branchId),
          exception.byName,
          format.instant(exception.at),
        ),
        value: format.money(exception.value),
        href: `/sales/${exception.saleId}`,
        trailing: !exception.seenAt && (
          <IconButton
            icon="check"
            label={t('markSeen')}
            onPress={() => write(exceptionsApi.markSeen, { params: { id } })}
          />
        ),
      })}
      empty={{ icon: 'check-circle-outline', title: t('empty'), text: t('emptyHelp') }}
    />
  );
}

import { itemsApi } from '@erp/core/api/items';
import { ordersApi } from '@erp/core/api/orders';
import { outlookApi } from '@erp/core/api/outlook';
import { bulkPolicyChanges, type PolicyFields } from '@erp/core/schemas/outlook';
import { FormScreen, recordsOf, useLocalForm } from '@/components/form';
import { goBack } from '@/components/layout';
import { Text, toast } from '@/components/ui';
import { useBranches, useCan } from '@/hooks';
import { useText } from '@/i18n';
import { outlookText } from '@/i18n/outlook';
import { write } from '@/services/api';
import { BULK_TIMEOUT_MS } from './bulk';
import { useSupplierField } from './useSupplierField';

type Mode = 'keep' | 'fixed' | 'follow' | 'inherit' | 'off';
const DEFAULTS = 'defaults';

/** What each way of alerting changes, for the items' defaults or for one branch. */
const modesFor = (scope: unknown): Partial<Record<Mode, PolicyFields>> =>
  scope === DEFAULTS
    ? { keep: {}, fixed: {}, off: { reorderLevel: null } }
    : {
        keep: {},
        fixed: { alertsOff: false },
        follow: { alertsOff: false, followsSuggestion: true },
        inherit: { alertsOff: false, reorderLevel: null },
        off: { alertsOff: true },
      };

const byName = ({ name }: { name: string }) => ({ value: name, label: name });

export function BulkLevels() {
  const t = useText(outlookText);
  const { mine, working } = useBranches();
  const managesItems = useCan()('items.manage');
  const supplierField = useSupplierField();
  const scopes = mine.map(({ id, name }) => ({ value: id, label: name }));
  if (managesItems) scopes.unshift({ value: DEFAULTS, label: t('itemDefaults') });
  const filter = { type: 'picker', placeholder: t('any') } as const;

  const form = useLocalForm(bulkPolicyChanges, {
    initial: { _scope: managesItems ? DEFAULTS : working?.id, _mode: 'keep' },
    fields: ({ _scope, _mode, supplier }) => [
      {
        ...filter,
        name: 'inCategory',
        label: t('category'),
        section: t('whichItems'),
        pick: recordsOf(itemsApi.categories, byName),
      },
      {
        ...filter,
        name: 'fromSupplier',
        label: t('supplier'),
        pick: recordsOf(ordersApi.suppliers, byName),
      },
      {
        name: '_scope',
        type: 'choice',
        label: t('applyTo'),
        section: t('whereLevels'),
        hint: _scope === DEFAULTS ? undefined : t('stockedOnly'),
        options: scopes,
      },
      {
        name: '_mode',
        type: 'choice',
        label: t('mode'),
        options: (Object.keys(modesFor(_scope)) as Mode[]).map((value) => ({
          value,
          label: t(`mode.${value}`),
        })),
      },
      _mode === 'fixed' && {
        name: 'reorderLevel',
        type: 'decimal',
        label: t('reorderLevel'),
        half: true,
        optional: false,
      },
      { name: 'targetLevel', type: 'decimal', label: t('targetLevel'), half: true },
      managesItems && {
        ...supplierField(supplier),
        label: t('newSupplier'),
        section: t('ordering'),
      },
      managesItems && {
        name: 'leadTimeDays',
        type: 'integer',
        label: t('leadTimeDays'),
      },
      managesItems && { name: 'packSize', type: 'decimal', label: t('packSize') },
    ],
    check: ({ _scope, _mode }) => ({
      _mode: !modesFor(_scope)[_mode as Mode] && t('error.branch_needed'),
    }),
    toBody: (body, { _scope, _mode }) => ({
      ...body,
      ...modesFor(_scope)[_mode as Mode],
      ...(_scope !== DEFAULTS && { branchId: _scope }),
    }),
    async onSubmit(body) {
      const changed = await write(outlookApi.setPolicies, { body, timeoutMs: BULK_TIMEOUT_MS });
      toast.success(t('changed', changed));
      goBack();
    },
  });

  const narrowed = form.values.inCategory ?? form.values.fromSupplier;
  return (
    <FormScreen
      title={t('bulk')}
      access={outlookApi.setPolicies}
      form={form}
      header={<Text tone="muted">{t('blankStays')}</Text>}
      submitLabel={t(narrowed ? 'apply' : 'applyToAll')}
    />
  );
}

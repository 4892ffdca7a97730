import { bomsApi, workOrdersApi } from '@erp/core/api/production';
import { router } from 'expo-router';
import { FormScreen, recordsOf, useApiForm } from '@/components/form';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { productionText } from '@/i18n/production';

export const sizeAndCostFields = () =>
  [
    { name: 'qty', type: 'decimal', label: commonText.t('quantity') },
    {
      name: 'labourCost',
      type: 'decimal',
      label: productionText.t('labourCost'),
      half: true,
      whenBlank: '0',
    },
    {
      name: 'overheadCost',
      type: 'decimal',
      label: productionText.t('overheadCost'),
      half: true,
      whenBlank: '0',
    },
  ] as const;

export function NewWorkOrder() {
  const t = useText(productionText);
  const common = useText(commonText);
  const form = useApiForm(workOrdersApi.create, {
    fields: [
      {
        name: 'finishedItemId',
        type: 'picker',
        label: t('finishedItem'),
        hint: t('finishedItemHelp'),
        pick: recordsOf(bomsApi.list, (bom) => ({ value: bom.finishedItemId, label: bom.name })),
      },
      { name: 'branchId', type: 'branch', label: common('branch') },
      ...sizeAndCostFields(),
    ],
    onSaved: ({ id }) => router.replace(`/workorders/${id}`),
  });
  return <FormScreen title={t('new')} form={form} />;
}

import { bomsApi } from '@erp/core/api/production';
import type { Bom } from '@erp/core/schemas/production';
import { FormScreen, useApiForm } from '@/components/form';
import { LoadedScreen, useRouteId } from '@/components/layout';
import { useApiQuery } from '@/hooks';
import { useText } from '@/i18n';
import { productionText } from '@/i18n/production';

function BomForm({ bom }: { bom: Bom }) {
  const t = useText(productionText);
  const form = useApiForm(bomsApi.set, {
    params: { id: bom.finishedItemId },
    initial: {
      lines: bom.lines.map(({ rawItemId, name, unit, qtyPer }) => ({
        _item: { id: rawItemId, name, unit },
        rawItemId,
        qtyPer,
      })),
    },
    fields: [
      {
        name: 'lines',
        type: 'lines',
        label: t('materialsFor', bom),
        itemKey: 'rawItemId',
        columns: [{ name: 'qtyPer', label: t('qtyPer') }],
        describe: (item) => item.unit,
      },
    ],
  });
  return <FormScreen title={t('bom')} subtitle={bom.name} form={form} />;
}

export function BomEditor() {
  const t = useText(productionText);
  const query = useApiQuery(bomsApi.get, { params: { id: useRouteId() } });
  return (
    <LoadedScreen title={t('bom')} access={bomsApi.get} query={query}>
      {(bom) => <BomForm bom={bom} />}
    </LoadedScreen>
  );
}

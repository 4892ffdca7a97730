import type { CatalogueItem } from '@erp/core/schemas/catalogue';
import { quickItem } from '@erp/core/schemas/items';
import { useState } from 'react';
import { v4 as newId } from 'uuid';
import { useMember } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { tillText } from '@/i18n/till';
import { FormDialog, useLocalForm } from '../form';
import { confirm, present } from '../overlays';
import { useTill } from './useTill';

interface Known {
  barcode?: string;
  name?: string;
}

function NewItem({ barcode, name, close }: Known & { close: (item?: CatalogueItem) => void }) {
  const t = useText(tillText);
  const common = useText(commonText);
  const till = useTill();
  const member = useMember();
  const [id] = useState(() => newId());
  const form = useLocalForm(quickItem, {
    fixed: { id, barcode },
    initial: { name },
    fields: [
      { name: 'name', label: common('name'), autoFocus: !name },
      { name: 'price', type: 'decimal', label: t('price'), autoFocus: Boolean(name) },
    ],
    async onSubmit(item) {
      await till.addItem(item, member);
      close(till.catalogue.items.state.getState().byId(id));
    },
  });
  return (
    <FormDialog
      title={t('newItem')}
      text={t('newItemHelp')}
      submitLabel={t('saveAndAdd')}
      form={form}
      onClose={close}
    />
  );
}

export const createItem = (known: Known = {}) =>
  present<CatalogueItem>((close) => <NewItem {...known} close={close} />);

/** Says that a code is unknown, and resolves with the item if the seller creates it. */
export async function offerNewItem(barcode: string) {
  const wanted = await confirm({
    title: commonText.t('itemNotFound'),
    text: tillText.t('unknownCode', { code: barcode }),
    confirmLabel: tillText.t('createItem'),
  });
  return wanted ? createItem({ barcode }) : undefined;
}

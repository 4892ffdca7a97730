import { catalogueApi } from '@erp/core/api/catalogue';
import { barcodeKey } from '@erp/core/rules/barcodes';
import type { CatalogueItem } from '@erp/core/schemas/catalogue';
import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '../api/client';
import { createSearchIndex } from './search-index';
import { createShelf } from './shelf';
import type { Surroundings } from './surroundings';

const skuKey = (sku: string) => sku.normalize().toLowerCase();

/** The business's items as the device knows them. */
export function knownItems(around: Surroundings) {
  const shelf = createShelf<CatalogueItem>(around, 'items');
  const index = createSearchIndex<CatalogueItem>(
    (item) => `${item.name} ${item.sku} ${item.barcode ?? ''}`,
  );
  const byBarcode = new Map<string, CatalogueItem>();
  const bySku = new Map<string, CatalogueItem>();

  // A new object after each change, so that screens know to look again.
  const view = () => ({
    whole: shelf.isWhole(),
    byId: shelf.get,
    byCode: (code: string) => byBarcode.get(barcodeKey(code)) ?? bySku.get(skuKey(code)),
    /** Those that are not archived, by name. */
    onSale: index.all,
    search: (query: string, limit: number) => index.find(query, limit),
  });
  const state = createStore(view);

  function enter(item: CatalogueItem) {
    if (item.barcode) byBarcode.set(barcodeKey(item.barcode), item);
    if (item.sku) bySku.set(skuKey(item.sku), item);
    if (item.archived) index.remove(item.id);
    else index.put(item);
  }

  function releaseCodes(id: string) {
    const item = shelf.get(id);
    if (!item) return;
    // Another item may have taken a code over, earlier in the same pull.
    const barcode = barcodeKey(item.barcode ?? '');
    if (byBarcode.get(barcode) === item) byBarcode.delete(barcode);
    if (bySku.get(skuKey(item.sku)) === item) bySku.delete(skuKey(item.sku));
  }

  function put(item: CatalogueItem) {
    releaseCodes(item.id);
    shelf.set(item);
    enter(item);
  }

  function publish() {
    index.settle();
    state.setState(view());
  }

  return {
    state,
    load: () => shelf.load(enter).then(publish),
    /** Takes in an item made at this till, unless the server's copy is here already. */
    add(item: CatalogueItem) {
      if (shelf.get(item.id)) return;
      put(item);
      publish();
    },
    async pull(client: ApiClient) {
      await shelf.pull(async (query) => {
        const page = await client.call(catalogueApi.items, { query });
        for (const id of page.deletedIds) {
          releaseCodes(id);
          shelf.delete(id);
          index.remove(id);
        }
        page.items.forEach(put);
        return page;
      });
      publish();
      await shelf.save();
    },
  };
}

export type Items = ReturnType<ReturnType<typeof knownItems>['state']['getState']>;

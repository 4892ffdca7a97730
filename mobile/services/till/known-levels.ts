import { catalogueApi } from '@erp/core/api/catalogue';
import type { LevelChange } from '@erp/core/events';
import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '../api/client';
import { createShelf } from './shelf';
import type { Surroundings } from './surroundings';
import { coalesce } from '../waiting';

interface ItemLevels {
  id: string;
  branches: Record<string, [qty: string, version: number]>;
}

/** The last known stock of every item in every branch. */
export function knownLevels(around: Surroundings) {
  const shelf = createShelf<ItemLevels>(around, 'levels');
  const save = coalesce(shelf.save);
  const view = () => ({
    whole: shelf.isWhole(),
    qty: (itemId: string, branchId: string) => shelf.get(itemId)?.branches[branchId]?.[0] ?? '0',
  });
  const state = createStore(view);

  function put({ itemId, branchId, qty, version }: LevelChange) {
    const branches = shelf.get(itemId)?.branches ?? {};
    if (version <= (branches[branchId]?.[1] ?? -1)) return;
    shelf.set({ id: itemId, branches: { ...branches, [branchId]: [qty, version] } });
  }

  function publish() {
    state.setState(view());
    return save();
  }

  return {
    state,
    load: () => shelf.load().then(() => state.setState(view())),
    hear(changes: LevelChange[]) {
      changes.forEach(put);
      return publish();
    },
    async pull(client: ApiClient) {
      await shelf.pull(async (query) => {
        const page = await client.call(catalogueApi.levels, { query });
        page.items.forEach(put);
        return page;
      });
      await publish();
    },
  };
}

export type Levels = ReturnType<ReturnType<typeof knownLevels>['state']['getState']>;

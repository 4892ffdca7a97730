import { openDB } from 'idb';
import type { DeviceStore } from '@/services/till/storage';
import type * as Phone from './device-stores';

const VALUES = 'values';
const otherTabs = new BroadcastChannel('till');

// In a browser AsyncStorage is localStorage, which reaches the disk only seconds after a write.
function indexedStore(
  name: string,
  durability: IDBTransactionDurability,
  onWrite?: () => void,
): DeviceStore {
  const opening = openDB<{ [VALUES]: { key: string; value: string } }>(name, 1, {
    upgrade: (database) => database.createObjectStore(VALUES),
  });

  async function write(changes: [key: string, value?: string][]) {
    const { store, done } = (await opening).transaction(VALUES, 'readwrite', { durability });
    await Promise.all([
      ...changes.map(([key, value]) =>
        value === undefined ? store.delete(key) : store.put(value, key),
      ),
      done,
    ]);
    onWrite?.();
  }

  return {
    getAllKeys: async () => (await opening).getAllKeys(VALUES),
    async multiGet(keys) {
      const { store } = (await opening).transaction(VALUES);
      return Promise.all(keys.map(async (key) => [key, (await store.get(key)) ?? null] as const));
    },
    multiSet: write,
    multiRemove: (keys) => write(keys.map((key) => [key])),
  };
}

export const durableStore = indexedStore('till', 'strict', () => otherTabs.postMessage(null));
export const bulkStore = indexedStore('catalogue', 'relaxed');

export const onOtherTabStore: typeof Phone.onOtherTabStore = (listener) =>
  otherTabs.addEventListener('message', listener);

export const askToKeepStores: typeof Phone.askToKeepStores = () => {
  if (isSecureContext) void navigator.storage.persist();
};

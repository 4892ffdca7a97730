/** The part of AsyncStorage's interface that the till needs. Writes are atomic and keep their order. */
export interface DeviceStore {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

export const keysUnder = async (store: DeviceStore, prefix: string) =>
  (await store.getAllKeys()).filter((key) => key.startsWith(prefix));

/** The values at those keys that exist. One that is damaged reads as undefined. */
export async function readValues<Value>(store: DeviceStore, keys: string[]) {
  const pairs = keys.length > 0 ? await store.multiGet(keys) : [];
  return pairs.flatMap(([, text]) => {
    try {
      return text === null ? [] : [JSON.parse(text) as Value];
    } catch {
      return [undefined];
    }
  });
}

export const readUnder = async <Value>(store: DeviceStore, prefix: string) =>
  readValues<Value>(store, await keysUnder(store, prefix));

export const writeValue = (store: DeviceStore, key: string, value: unknown) =>
  store.multiSet([[key, JSON.stringify(value)]]);

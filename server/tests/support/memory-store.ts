import type { DeviceStore } from '../../../mobile/services/till/storage';

/** A device's storage, in memory. */
export function memoryStore(values = new Map<string, string>()): DeviceStore {
  return {
    getAllKeys: () => Promise.resolve([...values.keys()]),
    multiGet: (keys) => Promise.resolve(keys.map((key) => [key, values.get(key) ?? null] as const)),
    multiSet: (pairs) => Promise.resolve(pairs.forEach(([key, value]) => values.set(key, value))),
    multiRemove: (keys) => Promise.resolve(keys.forEach((key) => values.delete(key))),
  };
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { SQLiteStorage } from 'expo-sqlite/kv-store';
import type { DeviceStore } from '@/services/till/storage';
import { takeTurns } from '@/services/waiting';

const sqlite = new SQLiteStorage('catalogue');
// A call that meets another's transaction fails at once, and does not wait.
const inTurn = takeTurns();

export const durableStore: DeviceStore = AsyncStorage;

/** Android's AsyncStorage holds 6 MB in all, which is left to the queue. */
export const bulkStore: DeviceStore = {
  getAllKeys: () => inTurn(() => sqlite.getAllKeys()),
  multiGet: (keys) => inTurn(() => sqlite.multiGet(keys)),
  multiSet: (pairs) => inTurn(() => sqlite.multiSet(pairs)),
  multiRemove: (keys) => inTurn(() => sqlite.multiRemove(keys)),
};

/** Tells when another browser tab has written to the durable store. */
export const onOtherTabStore: (listener: () => void) => void = () => {};

/** Asks a browser not to clear the stores when its disk runs short. */
export const askToKeepStores = () => {};

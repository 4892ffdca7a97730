import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** By branch, the shift whose drawer this device uses. */
export const useDrawers = create<Record<string, string | undefined>>()(
  persist(() => ({}), {
    name: 'drawers',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export const shiftIdAt = (branchId: string) => useDrawers.getState()[branchId];

export const setShiftAt = (branchId: string, shiftId: string | undefined) =>
  void useDrawers.setState({ [branchId]: shiftId });

import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Language } from '@/i18n';
import { nearestServer } from '@/platform/nearest-server';

export interface ReceiptFormat {
  paper: 58 | 80 | 'a4';
  /** Unset, the app's language is used. */
  language?: Language | 'both';
}

interface Preferences {
  /** Unset, the device's language is used. */
  language?: Language;
  serverAddress?: string;
  receipt?: ReceiptFormat;
  /** By business: the branch last chosen, and whether all branches are in view. */
  branches: Record<string, { branchId?: string; all: boolean }>;
}

/** What belongs to the device, and outlives a sign-out. */
export const usePreferences = create<Preferences>()(
  persist(() => ({ branches: {} }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export const serverAddress = (): string =>
  usePreferences.getState().serverAddress ||
  (Constants.expoConfig?.extra?.serverAddress as string | undefined) ||
  nearestServer();

import { decimalSigns, setLocalDecimalSign } from '@erp/core/rules/typed-text';
import { getLocales } from 'expo-localization';
import { addFormats } from '@/i18n';
import { keepOfflineCopy } from '@/platform/offline-copy';
import { onOtherTabWrite } from '@/platform/tabs';
import { watchConnection } from './connection';
import { currentFormat } from './current-format';
import { loadLanguage } from './language';
import { usePreferences } from './preferences';
import { useSessions } from './sessions';
import { useDrawers } from './shifts';

/** Reads what the device has stored. It needs no network. */
export async function loadStoredState() {
  await Promise.all([
    usePreferences.persist.rehydrate(),
    useSessions.persist.rehydrate(),
    useDrawers.persist.rehydrate(),
  ]);
  addFormats(currentFormat);
  await loadLanguage();
}

export async function startUp() {
  await loadStoredState();
  onOtherTabWrite('sessions', () => void useSessions.persist.rehydrate());
  onOtherTabWrite('drawers', () => void useDrawers.persist.rehydrate());
  setLocalDecimalSign(decimalSigns.find((sign) => sign === getLocales()[0]?.decimalSeparator));
  watchConnection();
  keepOfflineCopy();
}

import { use, useEffect } from 'react';
import { create } from 'zustand';
import { confirmPin } from '@/components/pin';
import { InViewContext } from '@/contexts/placement';
import { payrollText } from '@/i18n/payroll';
import { deviceLock } from '@/platform/device-lock';
import { useSessions } from '@/services/sessions';

const OPEN_FOR_MS = 5 * 60_000;

const useUnlocked = create(() => false);
const lock = () => useUnlocked.setState(false);
let timer: ReturnType<typeof setTimeout> | undefined;

function keepOpen() {
  useUnlocked.setState(true);
  clearTimeout(timer);
  timer = setTimeout(lock, OPEN_FOR_MS);
}

useSessions.subscribe((now, before) => {
  if (now.activeUserId !== before.activeUserId) lock();
});

/** Everyone who shares a device can open its lock, so there it takes the member's own PIN. */
export async function unlockSalaries() {
  const shared = Object.keys(useSessions.getState().profiles).length > 1;
  const byDevice = !shared && (await deviceLock.isSet());
  if (await (byDevice ? deviceLock.ask(payrollText.t('unlockPrompt')) : confirmPin())) keepOpen();
}

/** Whether salaries may be shown. They lock a few minutes after such a screen was last opened. */
export function useSalariesUnlocked() {
  const unlocked = useUnlocked();
  const inView = use(InViewContext);
  useEffect(() => {
    if (unlocked && inView) keepOpen();
  }, [unlocked, inView]);
  return unlocked;
}

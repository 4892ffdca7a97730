import type * as Phone from './haptics';

// Safari has no vibration.
const vibrate = (pattern: number[]) => () => void navigator.vibrate?.(pattern);

export const haptics: typeof Phone.haptics = {
  tick: vibrate([15]),
  success: vibrate([15, 60, 15]),
  failure: vibrate([60, 60, 60]),
};

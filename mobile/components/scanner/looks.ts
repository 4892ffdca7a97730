import { barcodeKey } from '@erp/core/rules/barcodes';

export const TICK_MS = 100;
const TICKS_UNTIL_GONE = 8;

/**
 * Tells a new look at a label from the camera's many reports of the same look. Absence is counted
 * in ticks, not by the clock, so that a stalled app does not take a label for gone.
 */
export function trackLooks() {
  const ticksUnseen = new Map<string, number>();
  return {
    isInView: (code: string) => ticksUnseen.has(barcodeKey(code)),
    see: (code: string) => void ticksUnseen.set(barcodeKey(code), 0),
    tick: () => {
      for (const [key, ticks] of ticksUnseen) {
        if (ticks < TICKS_UNTIL_GONE) ticksUnseen.set(key, ticks + 1);
        else ticksUnseen.delete(key);
      }
    },
  };
}

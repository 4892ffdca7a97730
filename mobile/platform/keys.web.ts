import { useEffect, useRef, type KeyboardEvent as KeyEvent } from 'react';
import type * as Phone from './keys';

function placeOf(target: EventTarget | null): Phone.KeyPress['on'] {
  if (!(target instanceof HTMLElement) || target.closest('[inert]')) return 'nothing';
  if (target.matches('input, textarea')) return 'field';
  return target.tabIndex < 0 ? 'nothing' : 'control';
}

export const useKeys: typeof Phone.useKeys = (hear) => {
  const latest = useRef(hear);
  useEffect(() => void (latest.current = hear));
  useEffect(() => {
    function onKeyDown(event: KeyboardEvent) {
      const { key, target, timeStamp } = event;
      // Autofill raises events without a key, and a held Enter must not pay for a sale.
      if (!key || event.ctrlKey || event.metaKey || event.altKey) return;
      if (event.repeat && key === 'Enter') return;
      if (!latest.current({ key, on: placeOf(target), at: timeStamp })) return;
      event.preventDefault();
      event.stopImmediatePropagation();
    }
    addEventListener('keydown', onKeyDown, true);
    return () => removeEventListener('keydown', onKeyDown, true);
  }, []);
};

export const pressOnSpace: typeof Phone.pressOnSpace = (role = 'button', press) => ({
  onKeyDown(event: KeyEvent) {
    if (role === 'button' || event.key !== ' ' || event.target !== event.currentTarget) return;
    event.preventDefault();
    if (!event.repeat) press();
  },
});

import { useEffect, useRef } from 'react';
import { CoveredContext } from '@/contexts/placement';
import type * as Phone from './layers';

export const onDismissKey: typeof Phone.onDismissKey = (dismiss) => {
  const hear = ({ key }: KeyboardEvent) => key === 'Escape' && dismiss();
  addEventListener('keydown', hear, true);
  return () => removeEventListener('keydown', hear, true);
};

export const Layer: typeof Phone.Layer = ({ covered, children }) => {
  const lastFocused = useRef<HTMLElement>(null);
  useEffect(() => {
    if (!covered) lastFocused.current?.focus({ preventScroll: true });
  }, [covered]);
  return (
    <div
      inert={covered}
      aria-hidden={covered}
      onFocus={({ target }) => (lastFocused.current = target)}
      style={{
        position: 'absolute',
        inset: 0,
        display: 'flex',
        flexDirection: 'column',
        overflow: 'clip',
        pointerEvents: 'auto',
      }}
    >
      <CoveredContext value={covered}>{children}</CoveredContext>
    </div>
  );
};

import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';
import { followServerEvents } from '@/services/events';
import { useOnline } from './useOnline';

/** Follows the event stream while online. A phone kills it in the background, so waking reopens it. */
export function useLiveUpdates() {
  const online = useOnline();
  const [wakings, countWaking] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') countWaking();
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => (online ? followServerEvents() : undefined), [online, wakings]);
}

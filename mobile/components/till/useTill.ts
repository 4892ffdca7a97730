import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useBusiness } from '@/hooks';
import { billOf } from '@/services/till/cart';
import { tillOf } from '@/services/till/device';
import { queuedQuantities, stockOnHand } from '@/services/till/stock';

export function useTill() {
  const { id } = useBusiness();
  return useMemo(() => tillOf(id), [id]);
}

export const useCounter = () => useStore(useTill().counter.state);
export const useQueue = () => useStore(useTill().queue.state);
export const useItems = () => useStore(useTill().catalogue.items.state);

export function useBill() {
  const { cart } = useCounter();
  const items = useItems();
  const business = useBusiness();
  return useMemo(() => billOf(cart, items, business), [cart, items, business]);
}

export function useStockOnHand() {
  const levels = useStore(useTill().catalogue.levels.state);
  const { entries } = useQueue();
  const queued = useMemo(() => queuedQuantities(entries), [entries]);
  return useMemo(() => stockOnHand(levels, queued), [levels, queued]);
}

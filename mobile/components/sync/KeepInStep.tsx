import { useEffect } from 'react';
import { useOnline } from '@/hooks';
import { askToKeepStores } from '@/platform/device-stores';
import { onServerEvent } from '@/services/events';
import { useTill } from '../till/useTill';
import { toast } from '../ui';

/** Replays the queue and follows the catalogue, whichever screen is in view. */
export function KeepInStep() {
  const till = useTill();
  const online = useOnline();

  useEffect(() => onServerEvent((event) => void till.catalogue.hear(event)), [till]);
  useEffect(() => void till.opened.catch((error: unknown) => toast.error(error)), [till]);
  useEffect(() => (online ? till.run() : askToKeepStores()), [till, online]);
  return null;
}

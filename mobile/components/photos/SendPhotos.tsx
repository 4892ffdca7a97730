import { useEffect } from 'react';
import { toast } from '@/components/ui';
import { useMember, useOnline } from '@/hooks';
import { loadWaitingPhotos, sendPhotos, useWaitingPhotos } from '@/services/photos';

const RETRY_MS = 30_000;
const complain = (error: unknown) => toast.error(error);

/** Uploads photos as they are picked, and tries again those that failed, whichever screen is in view. */
export function SendPhotos() {
  const { id } = useMember();
  const online = useOnline();

  useEffect(() => void loadWaitingPhotos(id).catch(complain), [id]);
  useEffect(() => {
    if (!online) return;
    const leaving = new AbortController();
    const send = () => void sendPhotos(id, leaving.signal, complain).catch(complain);
    const unsubscribe = useWaitingPhotos.subscribe((now, before) => {
      if (Object.keys(now).some((key) => now[key] && now[key].handle !== before[key]?.handle))
        send();
    });
    const timer = setInterval(send, RETRY_MS);
    send();
    return () => {
      leaving.abort();
      unsubscribe();
      clearInterval(timer);
    };
  }, [id, online]);
  return null;
}

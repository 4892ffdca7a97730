import { mediaApi } from '@erp/core/api/media';
import { create } from 'zustand';
import { bulkStore } from '@/platform/device-stores';
import { dropPhoto, keepPhoto, keptPhoto } from '@/platform/kept-photos';
import { call, hasStatus } from './api';
import { readUnder, writeValue } from './till/storage';
import { takeTurns } from './waiting';
import { uploadOf, type LocalFile } from './uploads';

/** A photo that is on this device and not yet on the server. */
interface WaitingPhoto {
  /** Who picked it, and in which business. */
  memberId: string;
  itemId: string;
  handle: string;
  failed?: boolean;
}

export const useWaitingPhotos = create<Record<string, WaitingPhoto | undefined>>(() => ({}));

export const photoKey = (memberId: string, itemId = '') => `photo/${memberId}/${itemId}`;
const keyOf = ({ memberId, itemId }: WaitingPhoto) => photoKey(memberId, itemId);
const show = (photo: WaitingPhoto) => useWaitingPhotos.setState({ [keyOf(photo)]: photo });
const isLatest = (photo: WaitingPhoto) =>
  useWaitingPhotos.getState()[keyOf(photo)]?.handle === photo.handle;

export async function loadWaitingPhotos(memberId: string) {
  for (const photo of await readUnder<WaitingPhoto>(bulkStore, photoKey(memberId))) {
    if (photo) show(photo);
  }
}

export async function queuePhoto(memberId: string, itemId: string, picked: LocalFile) {
  const photo = { memberId, itemId, handle: await keepPhoto(picked) };
  const replaced = useWaitingPhotos.getState()[keyOf(photo)];
  await writeValue(bulkStore, keyOf(photo), photo);
  show(photo);
  if (replaced) dropPhoto(replaced.handle);
}

export async function forgetPhoto(photo: WaitingPhoto) {
  if (!isLatest(photo)) return;
  useWaitingPhotos.setState({ [keyOf(photo)]: undefined });
  await bulkStore.multiRemove([keyOf(photo)]);
  dropPhoto(photo.handle);
}

const isFinal = (error: unknown) => [400, 403, 404, 413].some((status) => hasStatus(error, status));

// One at a time, so that an item's older photo cannot arrive after its newer one.
const inTurn = takeTurns();

/** Sends a member's waiting photos. One that is refused is dropped; any other waits for the next try. */
export const sendPhotos = (
  memberId: string,
  signal: AbortSignal,
  onRefused: (error: unknown) => void,
) =>
  inTurn(async () => {
    for (const photo of Object.values(useWaitingPhotos.getState())) {
      if (photo?.memberId !== memberId || signal.aborted) continue;
      try {
        const { url } = await call(mediaApi.upload, {
          ...uploadOf(keptPhoto(photo.handle)),
          signal,
        });
        if (!isLatest(photo)) continue;
        await call(mediaApi.setItemPhoto, { params: { id: photo.itemId }, body: { url }, signal });
      } catch (error) {
        if (!isFinal(error)) {
          if (isLatest(photo)) show({ ...photo, failed: true });
          continue;
        }
        onRefused(error);
      }
      await forgetPhoto(photo);
    }
  });

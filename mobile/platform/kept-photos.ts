import { File, Paths } from 'expo-file-system';
import { v4 as newId } from 'uuid';
import type { LocalFile } from '@/services/uploads';

// By name alone, since the folder's path changes when iOS updates the app.
const fileOf = (handle: string) => new File(Paths.document, handle);

/** Takes a picked photo out of the cache, which the system may clear. Returns a handle to store. */
export function keepPhoto({ uri }: LocalFile) {
  const handle = `photo-${newId()}.jpg`;
  new File(uri).copy(fileOf(handle));
  return Promise.resolve(handle);
}

export const keptPhotoUri = (handle: string) => fileOf(handle).uri;

export const keptPhoto = (handle: string): LocalFile => ({ uri: keptPhotoUri(handle) });

export function dropPhoto(handle: string) {
  if (fileOf(handle).exists) fileOf(handle).delete();
}

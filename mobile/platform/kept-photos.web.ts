import type * as Phone from './kept-photos';

// A browser has no files to keep, so the handle is the photo itself, as a data URL.
export const keepPhoto: typeof Phone.keepPhoto = ({ file = new Blob() }) =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = reject;
    reader.readAsDataURL(file);
  });

export const keptPhotoUri: typeof Phone.keptPhotoUri = (handle) => handle;

export const keptPhoto: typeof Phone.keptPhoto = (uri) => {
  const bytes = Uint8Array.from(atob(uri.slice(uri.indexOf(',') + 1)), (byte) =>
    byte.charCodeAt(0),
  );
  return { uri, file: new Blob([bytes]) };
};

export const dropPhoto: typeof Phone.dropPhoto = () => {};

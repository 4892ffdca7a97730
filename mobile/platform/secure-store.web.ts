import type * as Phone from './secure-store';

export const secureStore: typeof Phone.secureStore = {
  get: (key) => Promise.resolve().then(() => localStorage.getItem(key)),
  set: (key, value) => Promise.resolve().then(() => localStorage.setItem(key, value)),
  remove: (key) => Promise.resolve().then(() => localStorage.removeItem(key)),
};

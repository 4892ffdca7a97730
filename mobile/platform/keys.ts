import type { Role } from 'react-native';

export interface KeyPress {
  /** As a browser names it: `a`, `Enter`, `F9`. */
  key: string;
  /** What has the focus. */
  on: 'field' | 'control' | 'nothing';
  at: number;
}

/**
 * Hears a keyboard before the focused control does; returning true keeps the key from it. A phone
 * tells an app of no keys outside its fields.
 */
export const useKeys: (hear: (press: KeyPress) => boolean | void) => void = () => {};

/** The props that make a control answer Space in a browser, as only a button does by itself. */
export const pressOnSpace: (role: Role | undefined, press: () => void) => object = () => ({});

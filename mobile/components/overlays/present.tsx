import { Fragment, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

interface Presented {
  key: number;
  element: ReactNode;
  close: () => void;
}

const usePresented = create<Presented[]>(() => []);
let nextKey = 0;

/** Shows a dialog or sheet from any handler, and resolves with what it is closed with. */
export function present<Answer>(render: (close: (answer?: Answer) => void) => ReactNode) {
  Keyboard.dismiss();
  return new Promise<Answer | undefined>((resolve) => {
    const key = nextKey++;
    function close(answer?: Answer) {
      usePresented.setState((shown) => shown.filter((other) => other.key !== key), true);
      resolve(answer);
    }
    usePresented.setState((shown) => [...shown, { key, element: render(close), close }], true);
  });
}

export function closePresented() {
  for (const { close } of usePresented.getState()) close();
}

export function PresentedHost() {
  return usePresented().map(({ key, element }) => <Fragment key={key}>{element}</Fragment>);
}

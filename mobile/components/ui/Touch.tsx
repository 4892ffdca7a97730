import { useRef, useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { pressOnSpace } from '@/platform/keys';
import { toast } from './toast';

/** If it returns a promise, the control is busy until that settles, and a failure is shown. */
export type Action = () => unknown;

export function useAction(action?: Action) {
  const [busy, setBusy] = useState(false);
  // A second tap can come before the next render.
  const running = useRef(false);

  async function run() {
    if (running.current) return;
    try {
      const outcome = action?.();
      if (!(outcome instanceof Promise)) return;
      running.current = true;
      setBusy(true);
      await outcome;
    } catch (error) {
      toast.error(error);
    }
    running.current = false;
    setBusy(false);
  }

  return { busy, run: () => void run() };
}

interface TouchProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  onPress?: Action;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Anything that can be tapped: it dims while pressed. */
export function Touch({ onPress, style, disabled, ...rest }: TouchProps) {
  const { run } = useAction(onPress);
  return (
    <Pressable
      role="button"
      {...rest}
      {...(!disabled && pressOnSpace(rest.role, run))}
      disabled={disabled}
      onPress={run}
      style={({ pressed }) => [style, pressed && { opacity: 0.65 }, disabled && { opacity: 0.45 }]}
    />
  );
}

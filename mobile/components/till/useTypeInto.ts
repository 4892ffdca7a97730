import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { useKeys } from '@/platform/keys';

/** A ref for the field that takes whatever is typed outside any other. */
export function useTypeInto(listening: boolean) {
  const input = useRef<TextInput>(null);
  useKeys(({ key, on }) => {
    if (listening && on !== 'field' && /^\S$/u.test(key)) input.current?.focus();
  });
  return input;
}

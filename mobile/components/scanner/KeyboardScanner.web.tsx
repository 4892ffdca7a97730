import { useRef } from 'react';
import { useKeys } from '@/platform/keys';
import type * as Phone from './KeyboardScanner';

/** Even over Bluetooth, a scanner's keys come closer together than this. */
const BURST_GAP_MS = 250;
const SHORTEST_CODE = 3;

export const KeyboardScanner: typeof Phone.KeyboardScanner = ({ listening, onCode }) => {
  const burst = useRef({ text: '', at: 0 });
  useKeys(({ key, on, at }) => {
    const goesOn = listening && on !== 'field' && at - burst.current.at < BURST_GAP_MS;
    const text = goesOn ? burst.current.text : '';
    burst.current = { text: key === 'Enter' ? '' : key.length === 1 ? text + key : text, at };
    if (key !== 'Enter' || text.length < SHORTEST_CODE) return false;
    onCode(text);
    return true;
  });
  return null;
};

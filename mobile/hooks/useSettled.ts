import { useEffect, useState } from 'react';

/** The value, once it has stopped changing. */
export function useSettled<Value>(value: Value, ms = 200) {
  const [settled, settle] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => settle(value), ms);
    return () => clearTimeout(timer);
  }, [value, ms]);
  return settled;
}

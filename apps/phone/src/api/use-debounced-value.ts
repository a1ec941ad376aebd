import { useEffect, useState } from 'react';

const debounceDelayMs = 300;

/** Returns `value` once it has stopped changing, so that typing does not send a request for each key. */
export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedValue(value), debounceDelayMs);
    return () => clearTimeout(timeoutId);
  }, [value]);

  return debouncedValue;
}

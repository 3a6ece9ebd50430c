import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';

/** Returns `value` once it has not changed for `delayMs`. */
export function useDebouncedValue<Value>(value: Value, delayMs: number): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  const updateValue = useMemo(() => debounce(setDebouncedValue, delayMs), [delayMs]);

  useEffect(() => {
    updateValue(value);
    return () => updateValue.cancel();
  }, [updateValue, value]);

  return debouncedValue;
}

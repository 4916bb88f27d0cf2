import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/**
 * Returns `value` while the screen is focused, and otherwise the last value that it had then.
 * A mounted screen in the background thus skips work that is memoized on the result.
 * `value` must keep its identity between renders, as a store's records do.
 */
export function useValueWhileFocused<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(value);
  if (isFocused && focusedValue !== value) setFocusedValue(value);
  return isFocused ? value : focusedValue;
}

import isEqual from 'fast-deep-equal/es6';
import { useState } from 'react';

/** Returns the same object across renders for as long as `value` is deeply equal to it. */
export function useStableValue<Value extends object>(value: Value): Value {
  const [stableValue, setStableValue] = useState(value);
  if (isEqual(stableValue, value)) return stableValue;
  setStableValue(value);
  return value;
}

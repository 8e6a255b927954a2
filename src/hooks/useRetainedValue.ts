import { useState } from 'react';

/** Returns `value`, or its last non-nullish value, for rendering during an exit transition. */
export function useRetainedValue<Value>(value: Value): Value {
  const [previousValue, setPreviousValue] = useState(value);
  const retainedValue = value ?? previousValue;
  if (retainedValue !== previousValue) {
    setPreviousValue(retainedValue);
  }
  return retainedValue;
}

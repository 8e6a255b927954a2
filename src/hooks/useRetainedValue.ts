import { useState } from 'react';

/** Returns `value`, or its last non-nullish value, so a screen stays drawn while it slides away. */
export function useRetainedValue<Value>(value: Value): Value {
  const [previousValue, setPreviousValue] = useState(value);
  const retainedValue = value ?? previousValue;
  if (retainedValue !== previousValue) {
    setPreviousValue(retainedValue);
  }
  return retainedValue;
}

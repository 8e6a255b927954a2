import { noop } from 'es-toolkit/function';
import { createContext } from 'react';
import type { View } from 'react-native';

/** A text field passes itself to this function on focus, and null on blur. */
export const FieldFocusContext = createContext<(field: View | null) => void>(noop);

import { createContext } from 'react';

/** When true, each descendant `Shape` renders in gray. iOS has no grayscale style filter. */
export const GrayscaleContext = createContext(false);

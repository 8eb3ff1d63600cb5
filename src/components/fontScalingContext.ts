import { createContext } from 'react';

/** False where text must keep its size: in an illustration, or in a bar that has no room to grow. */
export const FontScalingContext = createContext(true);

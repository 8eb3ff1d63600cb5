import { createContext } from 'react';

/** False inside an illustration, whose text is part of the picture and keeps its size. */
export const FontScalingContext = createContext(true);

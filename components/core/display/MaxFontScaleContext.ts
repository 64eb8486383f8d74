import { createContext } from 'react';

import { maxFontScales } from '@/constants';

/** The largest multiple of its size that the system's font setting can give text. */
export const MaxFontScaleContext = createContext(maxFontScales.content);

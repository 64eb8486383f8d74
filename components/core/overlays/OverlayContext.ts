import { createContext } from 'react';

/** True inside a sheet or dialog. */
export const OverlayContext = createContext(false);

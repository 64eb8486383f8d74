import { createContext } from 'react';

/** True inside a screen of the tab navigator. */
export const TabRootContext = createContext(false);

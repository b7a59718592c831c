import { createContext, use } from 'react';

export const ShownContext = createContext(true);

/** False inside a tab that is out of sight. */
export const useIsShown = (): boolean => use(ShownContext);

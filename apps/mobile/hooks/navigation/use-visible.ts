import { createContext, use } from 'react';

export const VisibleContext = createContext(true);

/** False inside a screen that is still mounted behind the one on show. */
export const useVisible = (): boolean => use(VisibleContext);

import type { Day } from '@rdt/core';
import { createContext, use } from 'react';

export const TodayContext = createContext<Day>(0);

/** The phone's date. It moves on at midnight, and when the app comes back to the front. */
export const useToday = (): Day => use(TodayContext);

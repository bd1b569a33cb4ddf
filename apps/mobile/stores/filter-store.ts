import { type LogFilter, NO_FILTER } from '@rdt/core';
import { create } from 'zustand';

/** The filter that History and Map share. */
export const useFilterStore = create<LogFilter>(() => NO_FILTER);

export const setFilter = (filter: LogFilter): void => useFilterStore.setState(filter, true);

export const clearFilter = (): void => setFilter(NO_FILTER);

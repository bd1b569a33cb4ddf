import { create } from 'zustand';

/** The dog that every view shows. The user's row remembers it for the next launch. */
export const useDogStore = create<{ activeDogId: string | null }>(() => ({ activeDogId: null }));

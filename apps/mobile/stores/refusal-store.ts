import { create } from 'zustand';

/** Goes up each time that a form refuses to save. Its page then scrolls to the first fault. */
export const useRefusalStore = create(() => ({ refusals: 0 }));

export const noteRefusal = () =>
  useRefusalStore.setState(({ refusals }) => ({ refusals: refusals + 1 }));

import { create } from 'zustand';

/** Counts refused saves, so that an error which is still there is brought into view again. */
export const useRefusals = create(() => ({ count: 0 }));

export function noteRefusal(): void {
  useRefusals.setState(({ count }) => ({ count: count + 1 }));
}

import { setImmediate } from 'node:timers/promises';

/** How long work on the index may keep requests waiting. */
const SLICE_MS = 4;

/** Returns a function to await between steps of long work. */
export function takeBreaks(): () => Promise<void> {
  let sliceEnd = 0;
  return async () => {
    if (performance.now() < sliceEnd) return;
    await setImmediate();
    sliceEnd = performance.now() + SLICE_MS;
  };
}

const listeners = new Set<() => void>();

/** A queued like was refused for the daily limit. What to show then is up to the screens. */
export const likeLimitMet = {
  emit: (): void => listeners.forEach((listener) => listener()),
  listen(listener: () => void): () => void {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};

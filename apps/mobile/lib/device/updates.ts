/** Calls back when a newer release is ready, with the way to load it. A phone's store does this itself. */
export function watchForUpdate(_onReady: (load: () => void) => void): void {}

/** A browser keeps picked files only as long as the page, and manages its own cache. */
export async function dropCachedMedia(): Promise<void> {}

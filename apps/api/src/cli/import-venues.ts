export async function importVenues(_files: string[]): Promise<void> {}

export async function resetPassword(_username: string): Promise<void> {}

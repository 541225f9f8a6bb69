export async function grantModerator(_username: string): Promise<void> {}

import { authEndpoints } from '@pet-friends/contracts/auth';
import { SECOND_MS } from '@pet-friends/core/time';
import { onlineManager } from '@tanstack/react-query';
import { callApi } from '@/lib/api/call-api';
import { failedWith } from '@/lib/failure';
import { createDeviceStore } from '@/lib/storage/kept-store';

const RETRY_MS = 15 * SECOND_MS;

/** Signed out here, but the server has not heard of it yet. */
const endedTokens = createDeviceStore('ended-tokens', { tokens: [] as string[] });

let retry: ReturnType<typeof setTimeout> | undefined;

async function tellServer(): Promise<void> {
  for (const token of endedTokens.getState().tokens) {
    const isRevoked = await callApi(authEndpoints.signOut, { token }).then(
      () => true,
      (error: unknown) => failedWith(error, 'unauthenticated'),
    );
    if (isRevoked)
      endedTokens.setState(({ tokens }) => ({ tokens: tokens.filter((one) => one !== token) }));
  }
  clearTimeout(retry);
  if (endedTokens.getState().tokens.length > 0) retry = setTimeout(tellServer, RETRY_MS);
}

/** Revokes a token now, or else as soon as the server can be reached. */
export function revokeToken(token: string): void {
  endedTokens.setState(({ tokens }) => ({ tokens: [...tokens, token] }));
  void tellServer();
}

export function resumeRevoking(): () => void {
  void endedTokens.loaded.then(tellServer);
  return onlineManager.subscribe((isOnline) => isOnline && void tellServer());
}

import { createMemberStore } from '@/lib/storage/kept-store';

interface Session {
  token: string | null;
  /** Whose data the device holds. It outlasts an expired token, so that their queue is kept. */
  memberId: string | null;
  /** Set from Onboarding until the first dog is saved or skipped. */
  isAddingFirstDog: boolean;
}

export const useSession = createMemberStore<Session>('session', {
  token: null,
  memberId: null,
  isAddingFirstDog: false,
});

export function currentToken(): string | undefined {
  return useSession.getState().token ?? undefined;
}

/** For work that may outlast its member: the result says whether the device is still theirs. */
export function noteMember(): () => boolean {
  const { memberId } = useSession.getState();
  return () => useSession.getState().memberId === memberId;
}

/** A late refusal of an old token must not end the session that followed it. */
export function expireToken(token: string): void {
  if (currentToken() === token) useSession.setState({ token: null });
}

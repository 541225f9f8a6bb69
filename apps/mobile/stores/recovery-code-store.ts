import { createMemberStore } from '@/lib/storage/kept-store';

export interface UnsavedCode {
  code: string;
  /** `repeated`: an earlier try had set the password already, and its reply was lost. */
  cause: 'joined' | 'renewed' | 'changed' | 'reset' | 'repeated';
}

/** The server gives a code only once, so the device keeps it until the member has saved it. */
export const useRecoveryCode = createMemberStore('recovery-code', {
  unsaved: null as UnsavedCode | null,
  /** It came with a sign-in, and is to be shown as soon as the app has opened. */
  isDue: false,
});

export function keepCode(unsaved: UnsavedCode, { isDue = false } = {}): void {
  useRecoveryCode.setState({ unsaved, isDue });
}

export function dropCode(): void {
  useRecoveryCode.setState({ unsaved: null, isDue: false });
}

import { create } from 'zustand';
import { onForgetMember } from '@/lib/storage/forget-member';

/** A new account's code, on its way from Sign-in to Onboarding. It is never written to the device. */
export const useFirstRecoveryCode = create<{ code: string | null }>(() => ({ code: null }));

onForgetMember(() => useFirstRecoveryCode.setState({ code: null }));

import { accountEndpoints } from '@pet-friends/contracts/account';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { callApi } from '@/lib/api/call-api';
import { dropCode, useRecoveryCode, type UnsavedCode } from '@/stores/recovery-code-store';

async function dropIfReplaced(recoveryCode: string): Promise<void> {
  const { isCurrent } = await callApi(accountEndpoints.checkRecoveryCode, {
    body: { recoveryCode },
  });
  if (!isCurrent && useRecoveryCode.getState().unsaved?.code === recoveryCode) dropCode();
}

/** The code that the member has yet to save, unless another device has replaced it. */
export function useUnsavedCode(): UnsavedCode | null {
  const unsaved = useRecoveryCode((store) => store.unsaved);
  useEffect(() => {
    // Without an answer, the code is most likely still good.
    if (unsaved) dropIfReplaced(unsaved.code).catch(() => undefined);
  }, [unsaved]);
  return unsaved;
}

/** Shows the code that came with a reset, over the app that the reset has signed in to. */
export function useDueCode(): void {
  const { navigate } = useNavigation();
  const isDue = useRecoveryCode((store) => store.isDue);
  useEffect(() => {
    if (!isDue) return undefined;
    // The stack takes this screen only once it has left the signed-out ones.
    const timer = setTimeout(() => {
      useRecoveryCode.setState({ isDue: false });
      navigate('RenewRecoveryCode');
    });
    return () => clearTimeout(timer);
  }, [isDue, navigate]);
}

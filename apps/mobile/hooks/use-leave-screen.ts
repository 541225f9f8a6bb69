import { useNavigation } from '@react-navigation/native';

/** For when a call has succeeded. If the member has left meanwhile, going back would close another screen. */
export function useLeaveScreen(): () => void {
  const { isFocused, canGoBack, goBack } = useNavigation();
  return () => {
    if (isFocused() && canGoBack()) goBack();
  };
}

import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { takeSharedLink } from '@/stores/shared-link-store';

/** Once signed in, opens the venue that a shared link led to. */
export function useReturnToLink(): void {
  const navigation = useNavigation();
  useEffect(() => {
    const link = takeSharedLink();
    if (link) navigation.navigate('Venue', link);
  }, [navigation]);
}

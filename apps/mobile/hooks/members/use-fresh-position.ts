import { useFocusEffect } from '@react-navigation/native';
import { locate } from '@/stores/position-store';

function renewPosition(): void {
  void locate('quiet');
}

/** Renews the position whenever the screen comes into view. The last one serves meanwhile. */
export function useFreshPosition(): void {
  useFocusEffect(renewPosition);
}

import { useOnline } from '@/hooks/use-online';
import { useOperatorSettings } from '@/hooks/use-operator-settings';

/** The operator's tiles for the browser map; `null` where there are none, or no link to them. */
export function useTileAddress(): string | null {
  const { mapTileUrl = null } = useOperatorSettings();
  return useOnline() ? mapTileUrl : null;
}

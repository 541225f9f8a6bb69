import type { LatLon } from '@pet-friends/core/distance';
import { useTranslation } from 'react-i18next';
import type { MapSpot } from '@/components/map/map-props';
import { useWhereabouts } from '@/hooks/members/use-whereabouts';
import { useOrigin } from '@/hooks/venues/use-origin';
import { usePalette } from '@/theme/use-palette';

/** The member, and what the search measures from where that is somewhere else. */
export function useSearchSpots(
  named: (LatLon & { name: string }) | undefined,
  isMapArea: boolean,
): MapSpot[] {
  const { t } = useTranslation();
  const { blue, category } = usePalette();
  const here = useWhereabouts();
  const { position, name } = useOrigin();
  const spots: MapSpot[] = [];
  if (here.position && !here.city) {
    const look = here.isOutdated
      ? { label: t('map.lastKnown'), colour: category.other }
      : { label: t('map.you'), colour: blue };
    spots.push({ ...here.position, ...look });
  }
  const centre = named ?? (position && name && !isMapArea && { ...position, name });
  if (centre)
    spots.push({
      ...centre,
      label: t('map.centreOf', { name: centre.name }),
      colour: category.other,
    });
  return spots;
}

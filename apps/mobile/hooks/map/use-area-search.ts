import { metresBetween } from '@pet-friends/core/distance';
import { t } from 'i18next';
import { useState } from 'react';
import type { AskedSearch } from '@/hooks/venues/use-search-query';
import { areaInView, metresPerPoint, type Viewport } from '@/lib/map/camera';
import type { MapArea } from '@/lib/map/geometry';
import { lookAround } from '@/stores/venue-search-store';

interface AreaSearch {
  /** The view that was searched, while the search is still about it. */
  searched: MapArea | undefined;
  searchIn: (view: Viewport) => void;
  searchAroundMember: () => void;
}

/** "Search this area" moves the shared search, so that the list follows the map. */
export function useAreaSearch(asked: AskedSearch): AreaSearch {
  const [last, setLast] = useState<MapArea>();
  return {
    searched: last && metresBetween(last.centre, asked) < 1 ? last : undefined,
    searchIn(view) {
      const { centre, radiusM } = areaInView(view);
      lookAround({ ...centre, name: t('map.searchedArea') }, radiusM);
      // The circle that fits the view exactly, so that the map stays where it is.
      setLast({ centre, radiusM: (Math.min(view.width, view.height) / 2) * metresPerPoint(view) });
    },
    searchAroundMember: () => lookAround(null),
  };
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppMap } from '@/components/map/AppMap';
import { toPin } from '@/components/map/venue-pin';
import { canDrawMap } from '@/lib/map/can-draw-map';
import { areaAbout, middleOf } from '@/lib/map/geometry';
import type { KnownVenue } from '@/lib/venues/known-venue';
import { size, space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';

export const HERO_HEIGHT = 260;
const LEAST_RADIUS_M = 130;

/** A venue's own streets, or the whole of a park, at the top of its page. */
export function VenueHeroMap({ venue }: { venue: KnownVenue }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  // Only room for the buttons that float over it.
  if (!canDrawMap()) return <View style={{ height: top + size.target + space.sm }} />;
  const points = [venue, ...(venue.outline?.flat().map(([lon, lat]) => ({ lat, lon })) ?? [])];
  return (
    <View style={[styles.hero, { height: HERO_HEIGHT + top }]}>
      <AppMap
        isStill
        label={t('venues.page.map', { name: venue.name })}
        area={areaAbout(middleOf(points), points, LEAST_RADIUS_M)}
        pins={[{ ...toPin(venue, palette), name: undefined }]}
        chosenId={venue.id}
        outlines={venue.outline ? [venue.outline] : []}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { overflow: 'hidden' },
});

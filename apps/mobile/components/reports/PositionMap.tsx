import type { EditableFields } from '@pet-friends/contracts/venue-edits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppMap } from '@/components/map/AppMap';
import { Glyph } from '@/components/ui/Glyph';

const PIN_SIZE = 36;
const VIEW_RADIUS_M = 150;

/** A browser has room for only a few maps at a time, so those out of view are not drawn. */
export function PositionMap({
  venue: { name, lat, lon },
  isInView,
}: {
  venue: EditableFields;
  isInView: boolean;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.map}>
      {isInView && (
        <AppMap
          isStill
          label={t('reports.venue.map', { name })}
          area={{ centre: { lat, lon }, radiusM: VIEW_RADIUS_M }}
        />
      )}
      <View style={styles.pin}>
        <Glyph name="map-marker" size={PIN_SIZE} tone="red" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: 160 },
  pin: { position: 'absolute', alignSelf: 'center', bottom: '50%', pointerEvents: 'none' },
});

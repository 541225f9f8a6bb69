import type { LatLon } from '@pet-friends/core/distance';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppMap } from '@/components/map/AppMap';
import { Glyph } from '@/components/ui/Glyph';
import { ListGroup } from '@/components/ui/ListGroup';

const PIN_SIZE = 40;
const VIEW_RADIUS_M = 250;

/** A map that moves under a fixed pin. */
export function PositionPicker({
  start,
  onPick,
}: {
  start: LatLon;
  onPick: (position: LatLon) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ListGroup
      title={t('venues.page.suggest.position')}
      footer={t('venues.page.suggest.positionHint')}
    >
      <View style={styles.map}>
        <AppMap
          label={t('venues.page.suggest.map')}
          area={{ centre: start, radiusM: VIEW_RADIUS_M }}
          onView={({ centre }) => onPick(centre)}
        />
        <View style={styles.pin}>
          <Glyph name="map-marker" size={PIN_SIZE} tone="red" />
        </View>
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  map: { height: 240 },
  pin: { position: 'absolute', alignSelf: 'center', bottom: '50%', pointerEvents: 'none' },
});

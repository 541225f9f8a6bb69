import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { Panel } from '@/components/ui/Panel';
import { zoomedTo, type Camera } from '@/lib/map/camera';
import { mapColours } from '@/theme/map-colours';
import { corner, floatingShadow, space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';
import { MapKey } from './MapKey';

interface MapButtonsProps {
  camera: Camera;
  hasKey: boolean;
  onMove: (camera: Camera) => void;
  /** Set once the member has moved the map. */
  onRecentre: (() => void) | undefined;
}

export function MapButtons({ camera, hasKey, onMove, onRecentre }: MapButtonsProps): ReactNode {
  const { t } = useTranslation();
  const [isKeyOpen, setIsKeyOpen] = useState(false);
  const group = [styles.group, { backgroundColor: mapColours(usePalette()).paper }];
  const zoomBy = (steps: number): void => onMove(zoomedTo(camera.centre, camera.zoom + steps));
  return (
    <View style={styles.column}>
      {hasKey && (
        <Panel style={group}>
          <GlyphButton
            glyph="layers-outline"
            label={t('map.key.title')}
            onPress={() => setIsKeyOpen(true)}
          />
        </Panel>
      )}
      {/* A phone's map can always be pinched. */}
      {Platform.OS === 'web' && (
        <Panel style={group}>
          <GlyphButton glyph="plus" label={t('map.zoomIn')} onPress={() => zoomBy(1)} />
          <GlyphButton glyph="minus" label={t('map.zoomOut')} onPress={() => zoomBy(-1)} />
        </Panel>
      )}
      {onRecentre && (
        <Panel style={group}>
          <GlyphButton glyph="crosshairs-gps" label={t('map.recentre')} onPress={onRecentre} />
        </Panel>
      )}
      {isKeyOpen && <MapKey onClose={() => setIsKeyOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { position: 'absolute', right: space.md, top: space.md, gap: space.sm },
  group: { borderRadius: corner.control, ...floatingShadow },
});

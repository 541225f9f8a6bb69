import type { LatLon } from '@pet-friends/core/distance';
import type { WalkedRoute } from '@pet-friends/core/walk-measure';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppMap } from '@/components/map/AppMap';
import { AppText } from '@/components/ui/AppText';
import { EmptyView } from '@/components/ui/StatusViews';
import { canDrawMap } from '@/lib/map/can-draw-map';
import { areaAbout, middleOf } from '@/lib/map/geometry';
import { space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';
import { RouteSketch } from './RouteSketch';

const LEAST_RADIUS_M = 120;
/** Once a walk outgrows this, the map follows the walker, close enough to show the amenities. */
const FOLLOWING_RADIUS_M = 250;

interface RouteMapProps {
  route: WalkedRoute;
  /** Set during a walk, with the walker's position once that is known. */
  live?: { here: LatLon | null };
}

export function RouteMap({ route, live }: RouteMapProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();

  const lines = route.map((line) => line.map(([lat, lon]) => ({ lat, lon })));
  const start = lines[0]?.[0];
  const end = live ? live.here : lines.at(-1)?.at(-1);
  const points = [...lines.flat(), ...(end ? [end] : [])];
  if (points.length === 0) {
    return (
      <EmptyView glyph="map-marker-path" message={t(`walks.route.${live ? 'toCome' : 'none'}`)} />
    );
  }
  if (!canDrawMap()) {
    return (
      <View style={styles.sketch}>
        <RouteSketch route={route} side={160} />
        <AppText variant="footnote" tone="secondary" centred>
          {t('map.noKey.route')}
        </AppText>
      </View>
    );
  }

  const whole = areaAbout(middleOf(points), points, LEAST_RADIUS_M);
  const walker = whole.radiusM > FOLLOWING_RADIUS_M && live?.here;
  const endMark = live
    ? { label: t('map.you'), colour: palette.blue }
    : { label: t('walks.route.end'), colour: palette.red };
  return (
    <AppMap
      label={t('walks.route.label')}
      area={walker ? { centre: walker, radiusM: FOLLOWING_RADIUS_M } : whole}
      hasKey={live !== undefined}
      isStill={!live}
      route={lines}
      spots={[
        ...(start ? [{ ...start, label: t('walks.route.start'), colour: palette.green }] : []),
        ...(end ? [{ ...end, ...endMark }] : []),
      ]}
    />
  );
}

const styles = StyleSheet.create({
  sketch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
  },
});

import { METRES_PER_DEGREE, type LatLon } from '@pet-friends/core/distance';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-leaflet';
import { AppText } from '@/components/ui/AppText';
import { space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';
import { LeafletMark } from './LeafletMark';

const RINGS_M = [50, 100, 250, 500, 1000, 2000, 3000, 5000, 10_000, 25_000, 50_000];
const SHOWN_RADIUS_PX = { least: 70, most: 2000 };
const LABEL_SIDE = 64;

/** Gives the plain ground a sense of distance. */
export function DistanceRings(props: { centre: LatLon; metresPerPoint: number }): ReactNode {
  const { centre, metresPerPoint } = props;
  const { t } = useTranslation();
  const palette = usePalette();
  const rings = RINGS_M.filter((metres) => {
    const radiusPx = metres / metresPerPoint;
    return radiusPx >= SHOWN_RADIUS_PX.least && radiusPx <= SHOWN_RADIUS_PX.most;
  });
  return rings.map((metres) => (
    <Fragment key={metres}>
      <Circle
        center={[centre.lat, centre.lon]}
        radius={metres}
        interactive={false}
        pathOptions={{ color: palette.secondary, opacity: 0.35, weight: 1, fill: false }}
      />
      <LeafletMark
        at={{ lat: centre.lat + metres / METRES_PER_DEGREE, lon: centre.lon }}
        side={LABEL_SIDE}
        layer={0}
      >
        <View style={styles.label}>
          <AppText variant="caption" tone="secondary">
            {metres < 1000 ? t('map.metres', { metres }) : t('map.km', { km: metres / 1000 })}
          </AppText>
        </View>
      </LeafletMark>
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  label: {
    height: LABEL_SIDE / 2,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: space.xs / 2,
  },
});

import { METRES_IN } from '@pet-friends/core/distance-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { haloOf } from '@/components/map/MapMarks';
import { AppText } from '@/components/ui/AppText';
import type { Streets } from '@/hooks/map/use-streets';
import { distanceText, distanceUnit } from '@/lib/format';
import { metresPerPoint, type Camera, type Viewport } from '@/lib/map/camera';
import { hasRoomForNotes } from '@/lib/map/crowding';
import { OSM_COPYRIGHT_URL } from '@/lib/venues/links';
import { mapColours } from '@/theme/map-colours';
import { corner, space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';

const LONGEST_SCALE = 80;
/** Round lengths, in kilometres or miles. */
const SCALE_STEPS = {
  km: [0.01, 0.02, 0.05, 0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 50, 100, 200, 500],
  mi: [
    ...[20, 50, 100, 200, 500].map((feet) => feet / 5280),
    0.2,
    0.5,
    1,
    2,
    5,
    10,
    20,
    50,
    100,
    200,
  ],
};

function Scale({ view }: { view: Camera }): ReactNode {
  const palette = usePalette();
  const unit = distanceUnit();
  const lengths = SCALE_STEPS[unit].map((step) => step * METRES_IN[unit]);
  const metres = lengths.findLast((each) => each / metresPerPoint(view) <= LONGEST_SCALE);
  if (!metres) return null;
  return (
    <View
      aria-hidden
      style={[
        styles.scale,
        { width: metres / metresPerPoint(view), borderColor: palette.secondary },
      ]}
    >
      <AppText
        variant="caption"
        tone="secondary"
        numberOfLines={1}
        style={[styles.small, styles.length, haloOf(mapColours(palette).ground)]}
      >
        {distanceText(metres)}
      </AppText>
    </View>
  );
}

interface GroundNotesProps extends Pick<Streets, 'showsSample' | 'isAllSample'> {
  view: Viewport;
  bottom: number;
  lack: Streets['lack'] | 'noWebGl';
}

/** At the map's foot: why there are no streets, the scale, and whose map it is. */
export function GroundNotes(props: GroundNotesProps): ReactNode {
  const { view, bottom, lack, showsSample, isAllSample } = props;
  const { t } = useTranslation();
  const paper = [styles.note, { backgroundColor: mapColours(usePalette()).paper }];
  return (
    <View style={[styles.notes, { bottom: bottom + space.sm }]}>
      {lack && hasRoomForNotes(view, bottom) && (
        <AppText
          role="status"
          variant="caption"
          tone="secondary"
          centred
          style={[paper, styles.reason]}
        >
          {t(`map.noStreets.${lack}`)}
        </AppText>
      )}
      <View style={styles.row}>
        <Scale view={view} />
        {showsSample && (
          <AppText variant="caption" tone="orange" strong style={paper}>
            {t('map.sample')}
          </AppText>
        )}
        {!isAllSample && (
          <a href={OSM_COPYRIGHT_URL} target="_blank" rel="noreferrer" style={LINK}>
            <AppText variant="caption" tone="secondary" style={[paper, styles.small]}>
              {t('map.credit')}
            </AppText>
          </a>
        )}
      </View>
    </View>
  );
}

const LINK = { display: 'flex', pointerEvents: 'auto', textDecoration: 'none' } as const;

const styles = StyleSheet.create({
  notes: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    gap: space.sm,
    pointerEvents: 'none',
  },
  row: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'flex-end', gap: space.xs },
  note: { paddingHorizontal: 6, paddingVertical: 1, borderRadius: corner.tile },
  reason: { alignSelf: 'center', paddingHorizontal: space.md, paddingVertical: 6 },
  small: { fontSize: 10 },
  scale: { marginLeft: space.xs, marginRight: 'auto', borderBottomWidth: 1.5 },
  length: { width: LONGEST_SCALE, maxWidth: LONGEST_SCALE },
});

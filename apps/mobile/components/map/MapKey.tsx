import { AMENITY_KINDS } from '@pet-friends/contracts/city-map';
import { VENUE_CATEGORIES } from '@pet-friends/core/venue-kinds';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { AppText } from '@/components/ui/AppText';
import { Glyph } from '@/components/ui/Glyph';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { KIND_GLYPHS } from '@/components/venues/category-glyphs';
import { useMapChoices } from '@/stores/map-store';
import { mapColours } from '@/theme/map-colours';
import { space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';
import { AMENITY_GLYPHS, DOG_AREA_GLYPHS } from './map-glyphs';
import { AmenityTile, ClusterPill, PinDisc } from './MapMarks';

const SIDE = 28;
const DOG_AREAS = ['dog_park', 'off_leash', 'no_dogs'] as const;

function Entry({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <View style={styles.entry}>
      <View aria-hidden style={styles.signColumn}>
        {children}
      </View>
      <AppText variant="detail" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

function GroundKey(): ReactNode {
  const { t } = useTranslation();
  const { dogAreas, path } = mapColours(usePalette());
  return (
    <ListGroup title={t('map.key.ground')} footer={t('map.key.signsRule')}>
      <View style={styles.entries}>
        {DOG_AREAS.map((kind) => (
          <Entry key={kind} label={t(`map.key.areas.${kind}`)}>
            <View
              style={[
                styles.sign,
                styles.area,
                { backgroundColor: dogAreas[kind].fill, borderColor: dogAreas[kind].ink },
              ]}
            >
              <Glyph name={DOG_AREA_GLYPHS[kind]} size={16} colour={dogAreas[kind].ink} />
            </View>
          </Entry>
        ))}
        <Entry label={t('map.key.footpath')}>
          <View style={[styles.path, { borderColor: path }]} />
        </Entry>
      </View>
    </ListGroup>
  );
}

export function MapKey({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { amenities } = mapColours(palette);
  const { showsAmenities } = useMapChoices();
  return (
    <Sheet title={t('map.key.title')} onClose={onClose}>
      {/* A phone's ground is Apple's or Google's. */}
      {Platform.OS === 'web' && <GroundKey />}
      <ListGroup title={t('map.key.amenities')}>
        <ListRow
          label={t('map.key.showAmenities')}
          trailing={
            <Switch
              aria-label={t('map.key.showAmenities')}
              value={showsAmenities}
              onValueChange={(isOn) => useMapChoices.setState({ showsAmenities: isOn })}
            />
          }
        />
        <View style={styles.entries}>
          {AMENITY_KINDS.map((kind) => (
            <Entry key={kind} label={t(`map.amenities.${kind}`)}>
              <AmenityTile side={22} colour={amenities[kind]} glyph={AMENITY_GLYPHS[kind]} />
            </Entry>
          ))}
        </View>
      </ListGroup>
      <ListGroup title={t('map.key.venues')}>
        <View style={styles.entries}>
          {VENUE_CATEGORIES.map((category) => (
            <Entry key={category} label={t(`venues.categories.${category}`)}>
              <PinDisc
                side={SIDE}
                colour={palette.category[category]}
                glyph={KIND_GLYPHS[category]}
              />
            </Entry>
          ))}
          <Entry label={t('map.key.cluster')}>
            <ClusterPill count={5} colour={palette.category.cafe} glyph={KIND_GLYPHS.cafe} />
          </Entry>
        </View>
      </ListGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  entries: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md, padding: space.md },
  entry: {
    minWidth: '50%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  signColumn: { width: 38, alignItems: 'center' },
  sign: { width: SIDE, height: SIDE, alignItems: 'center', justifyContent: 'center' },
  label: { flexShrink: 1 },
  area: { borderRadius: 6, borderWidth: 1.5 },
  path: { width: SIDE, borderTopWidth: 2, borderStyle: 'dashed' },
});

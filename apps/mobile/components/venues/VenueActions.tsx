import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Glyph, type GlyphName } from '@/components/ui/Glyph';
import { Tappable } from '@/components/ui/Tappable';
import { useIsCramped } from '@/hooks/use-is-narrow';
import { useSavedVenues } from '@/hooks/venues/use-saved-venues';
import { setSaved } from '@/hooks/venues/venue-actions';
import type { KnownVenue } from '@/lib/venues/known-venue';
import { websiteHost } from '@/lib/venues/links';
import { callVenue } from '@/lib/venues/contact';
import { showFailure } from '@/stores/toast-store';
import { cardShadow, corner, space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';

interface ActionTileProps {
  glyph: GlyphName;
  label: string;
  isMain?: boolean;
  onPress: () => unknown;
}

function ActionTile({ glyph, label, isMain, onPress }: ActionTileProps): ReactNode {
  const palette = usePalette();
  const isCramped = useIsCramped();
  const tone = isMain ? 'onColour' : 'blue';
  return (
    <Tappable
      aria-label={label}
      onPress={() => Promise.resolve(onPress()).catch(showFailure)}
      style={[
        styles.tile,
        isCramped && styles.twoAbreast,
        { backgroundColor: isMain ? palette.blue : palette.card },
      ]}
    >
      <Glyph name={glyph} tone={tone} />
      <AppText variant="caption" tone={tone} strong centred>
        {label}
      </AppText>
    </Tappable>
  );
}

export function VenueActions({
  venue,
  onDirections,
}: {
  venue: KnownVenue;
  onDirections: () => unknown;
}): ReactNode {
  const { t } = useTranslation();
  const { phone, website } = venue;
  const isSaved = useSavedVenues().some(({ id }) => id === venue.id);

  function toggleSaved(): Promise<void> {
    void selectionAsync().catch(() => undefined);
    return setSaved(venue, !isSaved);
  }

  return (
    <View style={styles.row}>
      <ActionTile
        isMain
        glyph="directions"
        label={t('venues.page.actions.directions')}
        onPress={onDirections}
      />
      {phone ? (
        <ActionTile
          glyph="phone"
          label={t('venues.page.actions.call')}
          onPress={() => callVenue(phone)}
        />
      ) : null}
      {website && websiteHost(website) ? (
        <ActionTile
          glyph="web"
          label={t('venues.page.actions.website')}
          onPress={() => Linking.openURL(website)}
        />
      ) : null}
      <ActionTile
        glyph={isSaved ? 'bookmark' : 'bookmark-outline'}
        label={t(isSaved ? 'venues.page.actions.saved' : 'venues.page.actions.save')}
        onPress={toggleSaved}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingVertical: 10,
    borderRadius: corner.card,
    ...cardShadow,
  },
  twoAbreast: { flexBasis: '40%' },
});

import { inSeason } from '@pet-friends/core/in-season';
import { MINUTE_MS } from '@pet-friends/core/time';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { KIND_GLYPHS } from '@/components/venues/category-glyphs';
import { useSharedVenue } from '@/hooks/sharing/use-shared-venue';
import { useNow } from '@/hooks/use-now';
import { useKnownVenue } from '@/hooks/venues/use-known-venue';
import { describePlan } from '@/lib/venues/describe-hours';
import { dogNotes } from '@/lib/venues/dog-notes';
import { plannedInstant, type VenueLink } from '@/lib/venues/links';
import { joined, kindText } from '@/lib/venues/wording';
import { space } from '@/theme/tokens';

/** A link to a venue in a chat. What it shows comes from the server, never from the sender. */
export function VenueLinkCard({
  link: { id, at },
  isOwn,
}: {
  link: VenueLink;
  isOwn: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow(MINUTE_MS);
  const plannedAt = plannedInstant(at, now);
  const visitAt = plannedAt ?? now;
  const known = useKnownVenue(id);
  const venue = useSharedVenue(id, plannedAt).data ?? known;
  const status = venue?.status ?? 'active';
  const lines = venue && [
    joined(
      venue.sample && t('venues.sample'),
      kindText(venue),
      dogNotes(inSeason(venue, visitAt), undefined, visitAt)[0].label,
    ),
    plannedAt && describePlan(plannedAt, venue.timeZone),
  ];
  return (
    <Panel style={[styles.card, isOwn && styles.own]}>
      <ListRow
        glyph={venue ? KIND_GLYPHS[venue.kind] : 'map-marker-outline'}
        glyphTone="blue"
        label={venue?.name ?? t('sharing.card')}
        detail={lines?.filter(Boolean).join('\n')}
        caution={status === 'active' ? undefined : t(`venues.page.status.${status}`)}
        onPress={() => navigation.navigate('Venue', { id, ...(at && { at }) })}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { width: '82%', marginTop: space.xs },
  own: { alignSelf: 'flex-end' },
});

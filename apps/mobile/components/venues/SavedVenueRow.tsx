import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { openStatusOfKnown, type KnownVenue } from '@/lib/venues/known-venue';
import { describeOpenOf, joined, kindText } from '@/lib/venues/wording';
import { VenueMark } from './VenueMark';

export function SavedVenueRow({ venue, now }: { venue: KnownVenue; now: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, sample, status } = venue;
  const state =
    status && status !== 'active'
      ? t(`venues.page.status.${status}`)
      : describeOpenOf(venue, openStatusOfKnown(venue, now), now).text;
  return (
    <ListRow
      leading={<VenueMark venue={venue} side={40} />}
      label={name}
      detail={joined(sample && t('venues.sample'), kindText(venue), state)}
      onPress={() => navigation.navigate('Venue', { id })}
    />
  );
}

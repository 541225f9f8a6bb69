import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import type { KnownVenue } from '@/lib/venues/known-venue';
import { websiteHost } from '@/lib/venues/links';
import { callVenue } from '@/lib/venues/contact';
import { showFailure } from '@/stores/toast-store';

export function ContactGroup({
  venue,
  onDirections,
}: {
  venue: KnownVenue;
  onDirections: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { address, phone, emergencyPhone, website } = venue;
  const host = websiteHost(website);
  if (!address && !phone && !emergencyPhone && !host) return null;
  return (
    <ListGroup title={t('venues.page.contact.title')}>
      {address ? (
        <ListRow glyph="map-marker-outline" label={address} onPress={onDirections} />
      ) : null}
      {phone && phone !== emergencyPhone ? (
        <ListRow glyph="phone-outline" label={phone} onPress={() => callVenue(phone)} />
      ) : null}
      {emergencyPhone ? (
        <ListRow
          glyph="phone-alert"
          label={emergencyPhone}
          detail={t('venues.page.contact.emergencyPhone')}
          onPress={() => callVenue(emergencyPhone)}
        />
      ) : null}
      {website && host ? (
        <ListRow
          glyph="web"
          label={host}
          onPress={() => Linking.openURL(website).catch(showFailure)}
        />
      ) : null}
    </ListGroup>
  );
}

import type { LatLon } from '@pet-friends/core/distance';
import { t } from 'i18next';
import { Linking, Platform } from 'react-native';
import { showToast } from '@/stores/toast-store';

function open(url: string): Promise<void> {
  return Linking.openURL(url).catch(() => showToast(t('venues.cannotOpen')));
}

/** Dials the first of the listed numbers, without the "(0)" that follows some country codes. */
export function callVenue(phone: string): Promise<void> {
  const [first = ''] = phone.split(/[;,]/);
  return open(`tel:${first.replace(/(\+\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '')}`);
}

export function openDirections({ lat, lon }: LatLon): Promise<void> {
  const point = `${lat},${lon}`;
  return open(
    Platform.select({
      ios: `maps://?daddr=${point}`,
      android: `geo:${point}?q=${point}`,
      default: `https://www.openstreetmap.org/directions?to=${point}`,
    }),
  );
}

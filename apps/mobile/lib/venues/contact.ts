import type { LatLon } from '@pet-friends/core/distance';
import { t } from 'i18next';
import { Linking, Platform } from 'react-native';
import { showToast } from '@/stores/toast-store';
import { directionsAddress, mapsAppOf, searchAddress, type MapsApp } from './maps-app';

function open(url: string): Promise<void> {
  return Linking.openURL(url).catch(() => showToast(t('venues.cannotOpen')));
}

/** Dials the first of the listed numbers, without the "(0)" that follows some country codes. */
export function callVenue(phone: string): Promise<void> {
  const [first = ''] = phone.split(/[;,]/);
  return open(`tel:${first.replace(/(\+\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '')}`);
}

const ownMaps = (): MapsApp => mapsAppOf(Platform.OS === 'web' ? navigator.userAgent : Platform.OS);

/** For walking, unless the way is too urgent or too far for that. */
export function openDirections(to: LatLon, { isOnFoot = true } = {}): Promise<void> {
  return open(directionsAddress(ownMaps(), to, isOnFoot));
}

export function openMapsSearch(text: string, near: LatLon | null): Promise<void> {
  return open(searchAddress(ownMaps(), text, near));
}

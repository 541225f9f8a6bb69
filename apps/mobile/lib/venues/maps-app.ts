import type { LatLon } from '@pet-friends/core/distance';

/** Whose maps a device has. A computer has none of its own. */
export type MapsApp = 'apple' | 'google' | 'openStreetMap';

// These web addresses open the maker's app where it is installed, also from a browser.

export function directionsAddress(app: MapsApp, { lat, lon }: LatLon, isOnFoot: boolean): string {
  const point = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  const [address, onFoot] = {
    apple: [`https://maps.apple.com/?daddr=${point}`, '&dirflg=w'],
    google: [`https://www.google.com/maps/dir/?api=1&destination=${point}`, '&travelmode=walking'],
    openStreetMap: [
      `https://www.openstreetmap.org/directions?to=${point}`,
      '&engine=fossgis_osrm_foot',
    ],
  }[app];
  return `${address}${isOnFoot ? onFoot : ''}`;
}

export function searchAddress(app: MapsApp, text: string, near: LatLon | null): string {
  const words = encodeURIComponent(text);
  const [lat, lon] = [near?.lat.toFixed(3), near?.lon.toFixed(3)];
  const [address, around] = {
    apple: [`https://maps.apple.com/?q=${words}`, `&sll=${lat},${lon}`],
    google: [`https://www.google.com/maps/search/${words}`, `/@${lat},${lon},13z`],
    openStreetMap: [`https://www.openstreetmap.org/search?query=${words}`, `#map=13/${lat}/${lon}`],
  }[app];
  return `${address}${near ? around : ''}`;
}

export function mapsAppOf(system: string): MapsApp {
  if (/^ios$|iPhone|iPad|Macintosh/.test(system)) return 'apple';
  return /android/i.test(system) ? 'google' : 'openStreetMap';
}

import type { RoutedWalk } from '@pet-friends/contracts/walks';
import { toIso } from '@pet-friends/core/time';

const POINTS_AT_ONCE = 1000;
/** GPX takes no exponents, and seven places are a centimetre. */
const PLACES = 7;

function trackPoint([lat, lon, t]: RoutedWalk['route'][number][number]): string {
  return `<trkpt lat="${lat.toFixed(PLACES)}" lon="${lon.toFixed(PLACES)}"><time>${toIso(t)}</time></trkpt>\n`;
}

/** A GPX 1.1 track, in pieces. It holds only numbers and dates, so nothing needs escaping. */
export function* writeGpx({ startedAt, route }: RoutedWalk): Generator<string> {
  yield `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Pet Friends Map" xmlns="http://www.topografix.com/GPX/1/1">
<trk><name>Walk ${startedAt}</name><type>walking</type>\n`;
  for (const line of route) {
    yield '<trkseg>\n';
    for (let start = 0; start < line.length; start += POINTS_AT_ONCE)
      yield line
        .slice(start, start + POINTS_AT_ONCE)
        .map(trackPoint)
        .join('');
    yield '</trkseg>\n';
  }
  yield '</trk>\n</gpx>\n';
}

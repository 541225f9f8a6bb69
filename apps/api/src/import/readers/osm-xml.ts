import type { LatLon } from '@pet-friends/core/distance';
import { SaxesParser } from 'saxes';
import { excerptOf } from '../tags';
import { centreOf } from './centre';
import type { OsmElement } from './osm';
import { refuseIncomplete } from './overpass';
import { readText } from './text';

type Attributes = Record<string, string | undefined>;

interface OpenElement extends Required<Pick<OsmElement, 'type' | 'id' | 'refs' | 'members'>> {
  tags: Record<string, string | undefined>;
  /** Its own position, or the centre, bounds or geometry that Overpass can add. */
  points: LatLon[];
}

const ELEMENT_TYPES = new Set(['node', 'way', 'relation']);

function pointAt(lat: string | undefined, lon: string | undefined): LatLon[] {
  return lat && lon ? [{ lat: Number(lat), lon: Number(lon) }] : [];
}

function addPart(element: OpenElement, name: string, given: Attributes): void {
  if (name === 'tag' && given.k) element.tags[given.k] = given.v;
  if (name === 'nd' && given.ref) element.refs.push(Number(given.ref));
  if (name === 'member') element.members.push({ type: given.type ?? '', ref: Number(given.ref) });
  if (name === 'bounds') {
    element.points.push(
      ...pointAt(given.minlat, given.minlon),
      ...pointAt(given.maxlat, given.maxlon),
    );
  }
  element.points.push(...pointAt(given.lat, given.lon));
}

export async function* scanXml(path: string): AsyncGenerator<OsmElement[]> {
  const parser = new SaxesParser();
  const finished: OsmElement[] = [];
  let element: OpenElement | undefined;
  let hasRoot = false;
  let text = '';

  parser.on('error', ({ message }) => {
    const fault = excerptOf(message.replace(/^\d+:\d+: |\.$/g, ''), 120);
    throw new Error(`its XML is broken or cut off at line ${parser.line} (${fault})`);
  });
  parser.on('opentag', ({ name, attributes }) => {
    if (!hasRoot && name !== 'osm')
      throw new Error(`it is <${excerptOf(name)}>, not OpenStreetMap XML`);
    hasRoot = true;
    // Editors keep deleted elements in their files.
    if (
      ELEMENT_TYPES.has(name) &&
      attributes.action !== 'delete' &&
      attributes.visible !== 'false'
    ) {
      element = {
        type: name,
        id: Number(attributes.id),
        tags: {},
        refs: [],
        members: [],
        points: [],
      };
    }
    if (element) addPart(element, name, attributes);
  });
  parser.on('text', (content) => (text = content));
  parser.on('closetag', ({ name }) => {
    if (name === 'remark') refuseIncomplete(text);
    if (name !== element?.type) return;
    finished.push(Object.assign(element, centreOf(element.points)));
    element = undefined;
  });

  for await (const chunk of readText(path)) {
    parser.write(chunk);
    yield finished.splice(0);
  }
  parser.close();
}

import type { LatLon } from '@pet-friends/core/distance';
import type { Bounds } from '@pet-friends/core/map-tiles';
import { SaxesParser } from 'saxes';
import { excerptOf } from '../tags';
import { centreOf } from './centre';
import { pointAt, type OsmBatch, type OsmElement } from './osm-element';
import { refuseIncomplete } from './overpass';
import { readText } from './text';

type Attributes = Record<string, string | undefined>;

interface OpenElement extends OsmElement {
  tags?: Record<string, string | undefined>;
}

const ELEMENT_TYPES = new Set(['node', 'way', 'relation']);

function positionAt(lat: string | undefined, lon: string | undefined): LatLon | undefined {
  return lat && lon ? { lat: Number(lat), lon: Number(lon) } : undefined;
}

function cornersIn({ minlat, minlon, maxlat, maxlon }: Attributes): LatLon[] {
  return [positionAt(minlat, minlon), positionAt(maxlat, maxlon)].filter((corner) => !!corner);
}

function boundsIn(given: Attributes): Bounds | undefined {
  const [low, high] = cornersIn(given);
  return low && high && [low.lon, low.lat, high.lon, high.lat];
}

/** Overpass can add a centre, bounds, and the positions of a way's or a member's nodes. */
function addPart(element: OpenElement, name: string, given: Attributes): void {
  const position = positionAt(given.lat, given.lon);
  if (name === 'tag') {
    if (given.k) (element.tags ??= {})[given.k] = given.v;
  } else if (name === 'nd') {
    const line = element.members?.at(-1) ?? element;
    if (given.ref) (element.refs ??= []).push(Number(given.ref));
    if (position || line.path) (line.path ??= []).push(pointAt(position?.lon, position?.lat));
  } else if (name === 'member') {
    const path = position && [pointAt(position.lon, position.lat)];
    const { type = '', ref, role } = given;
    (element.members ??= []).push({ type, ref: Number(ref), role, path });
  } else Object.assign(element, name === 'bounds' ? centreOf(cornersIn(given)) : position);
}

export async function* scanXml(path: string): AsyncGenerator<OsmBatch> {
  const parser = new SaxesParser();
  const finished: OsmElement[] = [];
  let element: OpenElement | undefined;
  let bounds: Bounds | undefined;
  let depth = 0;
  let text = '';

  parser.on('error', ({ message }) => {
    const fault = excerptOf(message.replace(/^\d+:\d+: |\.$/g, ''), 120);
    throw new Error(`its XML is broken or cut off at line ${parser.line} (${fault})`);
  });
  parser.on('opentag', ({ name, attributes }) => {
    if (depth === 0 && name !== 'osm')
      throw new Error(`it is <${excerptOf(name)}>, not OpenStreetMap XML`);
    // Editors keep deleted elements in their files.
    if (
      ELEMENT_TYPES.has(name) &&
      attributes.action !== 'delete' &&
      attributes.visible !== 'false'
    ) {
      element = { type: name, id: Number(attributes.id) };
    }
    if (element) addPart(element, name, attributes);
    else if (name === 'bounds' && depth === 1) bounds = boundsIn(attributes);
    depth += 1;
  });
  parser.on('text', (content) => (text = content));
  parser.on('closetag', ({ name }) => {
    depth -= 1;
    if (name === 'remark') refuseIncomplete(text);
    if (name !== element?.type) return;
    finished.push(element);
    element = undefined;
  });

  for await (const chunk of readText(path)) {
    parser.write(chunk);
    yield { elements: finished.splice(0), bounds };
    bounds = undefined;
  }
  parser.close();
}

import { z } from 'zod';
import { excerptOf } from '../tags';
import { centreOf } from './centre';
import { readJsonValues, textValuesOf } from './json';
import { pointAt, type OsmBatch, type OsmElement, type Path } from './osm-element';

const point = z.object({ lat: z.number(), lon: z.number() });
const geometry = z.array(point.nullable()).optional();
const member = point
  .partial()
  .extend({ type: z.string(), ref: z.number(), role: z.string().optional(), geometry });
const element = point.partial().extend({
  type: z.string().regex(/^[a-z_]+$/),
  id: z.number(),
  tags: z.record(z.string(), z.unknown()).optional(),
  nodes: z.array(z.number()).optional(),
  members: z.array(member).optional(),
  center: point.optional(),
  bounds: z
    .object({ minlat: z.number(), minlon: z.number(), maxlat: z.number(), maxlon: z.number() })
    .optional(),
  geometry,
});

/** When a query times out, Overpass still answers well-formed, with part of the data and a remark. */
export function refuseIncomplete(remark: string): void {
  if (!/error/i.test(remark)) return;
  throw new Error(`Overpass did not finish this answer ("${excerptOf(remark, 120)}")`);
}

const pathOf = (points: z.output<typeof geometry>): Path | undefined =>
  points?.map((inside) => pointAt(inside?.lon, inside?.lat));

function toElement(given: z.output<typeof element>): OsmElement {
  const { tags, nodes, center, bounds, geometry: points, members, ...rest } = given;
  const corners = bounds && [
    { lat: bounds.minlat, lon: bounds.minlon },
    { lat: bounds.maxlat, lon: bounds.maxlon },
  ];
  return {
    ...rest,
    ...(center ?? centreOf(corners ?? [])),
    tags: tags && Object.fromEntries(textValuesOf(tags)),
    refs: nodes,
    path: pathOf(points),
    members: members?.map(({ type, ref, role, lat, lon, geometry: own }) => ({
      type,
      ref,
      role,
      path: lat === undefined ? pathOf(own) : [pointAt(lon, lat)],
    })),
  };
}

export async function* scanOverpass(path: string): AsyncGenerator<OsmBatch> {
  let count = 0;
  for await (const value of readJsonValues(path, /^(elements\.\d+|remark)$/)) {
    if (typeof value === 'string') {
      refuseIncomplete(value);
      continue;
    }
    const { data, error } = element.safeParse(value);
    count += 1;
    if (error)
      throw new Error(`element ${count} has no valid ${error.issues[0]?.path.join('.') || 'form'}`);
    yield { elements: [toElement(data)] };
  }
}

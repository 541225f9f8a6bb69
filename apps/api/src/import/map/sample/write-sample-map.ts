import { randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { metresBetween } from '@pet-friends/core/distance';
import { MAP_FILE_SUFFIX } from '@/city-map/map-file';
import { readShapes } from '../../readers/osm-shapes';
import { generateSampleVenues } from '../../samples/generate';
import { SAMPLE_CITIES } from '../../samples/sample-cities';
import { openScratch } from '../../scratch';
import { isAreaRelation } from '../add-shape';
import { startDraft } from '../draft';
import { planTown } from './town-plan';

// The build runs this with the folder to fill. The map is the same on every server, so none has to make it.

const SEED = 2_027_016;
const REACH_M = 10_000;
const HOUSES_WITHIN_M = 1500;

const [folder = ''] = process.argv.slice(2);
mkdirSync(folder, { recursive: true });
const samples = generateSampleVenues();
for (const [number, city] of SAMPLE_CITIES.entries()) {
  const plan = planTown(city, {
    seed: SEED * (number + 1),
    reachM: REACH_M,
    housesWithinM: HOUSES_WITHIN_M,
    venues: samples.filter((venue) => metresBetween(venue, city.centre) < REACH_M),
  });
  const path = join(folder, number + MAP_FILE_SUFFIX);
  const draft = startDraft({ id: randomUUID(), path, source: city.name, isSample: true });
  for await (const batch of readShapes([plan], openScratch(), isAreaRelation)) draft.add(batch);
  await draft.endDrawing();
  await draft.finish();
}

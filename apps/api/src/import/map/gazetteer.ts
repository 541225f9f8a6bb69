import type { Bounds } from '@pet-friends/core/map-tiles';
import type Sqlite from 'better-sqlite3';
import { boundsOf, unionOf, type Point } from '@/city-map/geometry';
import type { MapFile } from '@/city-map/map-file';
import type { Region } from '@/city-map/regions';
import type { Tags } from '../tags';
import { MENTIONS_SCHEMA, packMention, type Mention } from './mentions';
import { nameIn } from './named-kinds';

/** Gathers the names that locations are made from. */
export interface Gazetteer {
  addMention(mention: Mention): void;
  addRegion(region: Region): void;
  addAddress(tags: Tags, number: string, at: Point): void;
  /** Returns the bounds of all that was mentioned. */
  finish(): Bounds | undefined;
}

/** Houses repeat their street, postcode and district. Once in a square of this size is enough. */
const SQUARES_PER_DEGREE = 400;
const MAX_REMEMBERED = 500_000;
const ADDRESS_DISTRICT_REACH_M = 1500;

export function createGazetteer(file: MapFile, names: Sqlite.Database): Gazetteer {
  names.exec(MENTIONS_SCHEMA);
  const insertMention = names.prepare('insert into mentions values (?, ?)');
  const insertAddress = file.prepare('insert into addresses values (?, ?, ?, ?)');
  const insertRegion = file.prepare('insert into regions values (?)');
  let bounds: Bounds | undefined;
  const seen = new Set<string>();

  function isNews(key: string, [lon, lat]: Point): boolean {
    if (seen.size >= MAX_REMEMBERED) seen.clear();
    const square = `${Math.round(lon * SQUARES_PER_DEGREE)} ${Math.round(lat * SQUARES_PER_DEGREE)}`;
    return seen.size < seen.add(`${square} ${key}`).size;
  }

  const addRegion = (region: Region): void => void insertRegion.run(JSON.stringify(region));

  function addMention(mention: Mention): void {
    bounds = unionOf(bounds, boundsOf([mention.points]));
    insertMention.run(mention.name, packMention(mention));
  }

  return {
    addMention,
    addRegion,
    finish: () => bounds,
    addAddress(tags, numbers, at) {
      const street = nameIn(tags, 'addr:street') ?? nameIn(tags, 'addr:place');
      const postcode = nameIn(tags, 'addr:postcode');
      const suburb = nameIn(tags, 'addr:suburb');
      if (street) {
        for (const number of numbers.split(/ ?[;,] ?/)) insertAddress.run(street, number, ...at);
        // The street itself may lie beyond the extract's edge.
        if (isNews(`${street} ${postcode}`, at)) {
          addMention({ name: street, kind: 'street', weight: 0.4, points: [at], postcode });
        }
      }
      if (postcode && isNews(postcode, at)) {
        addMention({ name: postcode, kind: 'postcode', weight: 1.5, points: [at] });
      }
      if (suburb && isNews(suburb, at)) {
        addRegion({ name: suburb, tier: 'district', seat: at, reachM: ADDRESS_DISTRICT_REACH_M });
        addMention({ name: suburb, kind: 'district', weight: 1.4, points: [at] });
      }
    },
  };
}

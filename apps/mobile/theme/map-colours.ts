import type { AmenityKind } from '@pet-friends/contracts/city-map';
import type { TileKind } from '@pet-friends/core/map-tiles';
import type { Palette } from './tokens';

// A dog owner's map: green and footpaths carry the colour, and roads stay the colour of the ground.

export interface MapColours {
  ground: string;
  /** Beyond every extract. */
  unmapped: string;
  hatching: string;
  /** Of the buttons, notes and signs that lie on the map. */
  paper: string;
  land: Record<TileKind<'land'>, string>;
  water: string;
  building: string;
  buildingEdge: string;
  street: string;
  streetEdge: string;
  /** From afar, when they are too thin for an edge. */
  farMainRoad: string;
  farStreet: string;
  mainRoad: string;
  mainRoadEdge: string;
  pedestrian: string;
  path: string;
  pathBed: string;
  sidewalk: string;
  rail: string;
  dogAreas: Record<TileKind<'dog_areas'>, { fill: string; ink: string }>;
  amenities: Record<AmenityKind, string>;
  names: Record<'town' | 'district' | 'street' | 'faint' | 'park' | 'water' | 'station', string>;
}

const LIGHT_MAP: MapColours = {
  ground: '#f3f2ee',
  unmapped: '#e9e8e5',
  hatching: '#d9d7d2',
  paper: '#ffffff',
  land: {
    built_up: '#eeece7',
    farmland: '#eef1e0',
    wood: '#b2dba7',
    park: '#c6e7b8',
    grass: '#d3ecc5',
    cemetery: '#d5e4cf',
    sand: '#f5ebc8',
    pitch: '#bfe2c6',
    playground: '#e4edc4',
    square: '#f8f5ec',
  },
  water: '#a8d5f2',
  building: '#e1ded6',
  buildingEdge: '#cbc7bd',
  street: '#ffffff',
  streetEdge: '#d2cec5',
  farMainRoad: '#c2beb5',
  farStreet: '#d6d2c9',
  mainRoad: '#ffffff',
  mainRoadEdge: '#c0bcb4',
  pedestrian: '#fcf7e8',
  path: '#4c8f50',
  pathBed: '#fbfdf3',
  sidewalk: '#b9c4b0',
  rail: '#bfbec6',
  dogAreas: {
    dog_park: { fill: '#86d583', ink: '#0a6b26' },
    off_leash: { fill: '#e3ee93', ink: '#627000' },
    no_dogs: { fill: '#f6d3d0', ink: '#b8322f' },
  },
  amenities: { water: '#0a72b8', bags: '#2f7a38', bin: '#6b6f76', dog_toilet: '#8a5a22' },
  names: {
    town: '#26262b',
    district: '#66666f',
    street: '#55555c',
    faint: '#69665e',
    park: '#25692e',
    water: '#2a6a9c',
    station: '#4d5694',
  },
};

const DARK_MAP: MapColours = {
  ground: '#191b1f',
  unmapped: '#101114',
  hatching: '#22252a',
  paper: '#2e3036',
  land: {
    built_up: '#1b1d22',
    farmland: '#1c211d',
    wood: '#173a26',
    park: '#1b402b',
    grass: '#1c3728',
    cemetery: '#1f3129',
    sand: '#383425',
    pitch: '#1c4436',
    playground: '#2b3d26',
    square: '#25272b',
  },
  water: '#122f4d',
  building: '#262930',
  buildingEdge: '#31353d',
  street: '#3f444d',
  streetEdge: '#15171a',
  farMainRoad: '#4d525c',
  farStreet: '#363a42',
  mainRoad: '#4d525d',
  mainRoadEdge: '#15171a',
  pedestrian: '#3b3c39',
  path: '#6fbf7d',
  pathBed: '#1f2e25',
  sidewalk: '#465249',
  rail: '#454853',
  dogAreas: {
    dog_park: { fill: '#23743c', ink: '#8df0a0' },
    off_leash: { fill: '#4b5520', ink: '#d3e26a' },
    no_dogs: { fill: '#4a2527', ink: '#ff8f85' },
  },
  amenities: { water: '#62bdfa', bags: '#7fd68b', bin: '#a9aeb7', dog_toilet: '#dfb177' },
  names: {
    town: '#f0f0f4',
    district: '#a4a7b1',
    street: '#bcbfc7',
    faint: '#8b8f99',
    park: '#93dba0',
    water: '#7db4e4',
    station: '#aab3ee',
  },
};

export function mapColours({ isDark }: Pick<Palette, 'isDark'>): MapColours {
  return isDark ? DARK_MAP : LIGHT_MAP;
}

import { AMENITY_KINDS, type Amenity } from '@pet-friends/contracts/city-map';
import type { LatLon } from '@pet-friends/core/distance';
import { t } from 'i18next';
import { cameraOver, toScreen, ZOOM, zoomedTo, type Camera, type Viewport } from '@/lib/map/camera';
import { groupCrowded, nearView, withRoom, type Group, type Rect } from '@/lib/map/crowding';
import { areaAbout, middleOf } from '@/lib/map/geometry';
import type { MapColours } from '@/theme/map-colours';
import { size } from '@/theme/tokens';
import type { Mark } from './canvas-props';
import { AMENITY_GLYPHS } from './map-glyphs';
import type { AppMapProps, MapCluster, MapPin, MapSpot } from './map-props';
import {
  AmenityTile,
  ClusterPill,
  clusterSize,
  NAME_LINE_HEIGHT,
  PinDisc,
  PinName,
  SpotDisc,
  square,
} from './MapMarks';

const LAYER = { amenity: 1, name: 2, spot: 3, pin: 4, chosen: 5 };
/** A spot's halo is wide enough to show around a pin that stands on it. */
const SIDE = { amenity: 20, pin: 28, chosen: size.target, spot: 46 };
const NAME = { widest: 96, letterWidth: 6.6 };
/** Venues closer together than this are not worth zooming in on. */
const ONE_SPOT_M = 8;

interface Scene extends AppMapProps {
  view: Viewport;
  amenities: Amenity[];
  colours: MapColours;
  moveTo: (camera: Camera) => void;
}

type Crowded = MapCluster & { pin?: MapPin };

const at = ({ lat, lon }: LatLon): LatLon => ({ lat, lon });
const countOf = (items: Crowded[]): number => items.reduce((sum, { count }) => sum + count, 0);

function pinMark(pin: MapPin, { chosenId, onPick }: Scene): Mark {
  const look = pin.id === chosenId ? 'chosen' : 'pin';
  return {
    key: `${pin.id} ${look} ${pin.colour}`,
    ...at(pin),
    ...square(SIDE[look]),
    layer: LAYER[look],
    label: pin.label,
    onPress: onPick && (() => onPick([pin.id])),
    view: <PinDisc side={SIDE[look]} colour={pin.colour} glyph={pin.glyph} />,
  };
}

/** It has the sign that most of its venues have. */
function clusterMark(group: Group<Crowded>, { view, moveTo, onPick }: Scene): Mark {
  const position = at(group[0]);
  const count = countOf(group);
  const share = (one: Crowded): number =>
    countOf(group.filter(({ colour }) => colour === one.colour));
  const { colour, glyph } = group.reduce((most, one) =>
    one.colour !== most.colour && share(one) > share(most) ? one : most,
  );

  function open(): void {
    const extent = group.flatMap((item) => item.extent);
    const area = areaAbout(middleOf(extent), extent, 1);
    const cannotPart = area.radiusM < ONE_SPOT_M || view.zoom >= ZOOM.most;
    const ids = group.flatMap(({ pin }) => pin?.id ?? []);
    if (cannotPart && ids.length === count) return onPick?.(ids);
    moveTo(zoomedTo(area.centre, Math.max(view.zoom + 1, cameraOver(area, view).zoom - 0.3)));
  }

  return {
    key: `cluster ${position.lat} ${position.lon} ${count} ${colour} ${glyph}`,
    ...position,
    ...clusterSize(count),
    layer: LAYER.pin,
    label: t('map.cluster', { count }),
    onPress: open,
    view: <ClusterPill count={count} colour={colour} glyph={glyph} />,
  };
}

function nameMark(pin: MapPin, { chosenId, colours }: Scene): Mark[] {
  if (!pin.name) return [];
  const top = SIDE[pin.id === chosenId ? 'chosen' : 'pin'] / 2 + 1;
  const length = (pin.name.length + 1) * NAME.letterWidth;
  const lines = length > NAME.widest ? 2 : 1;
  return [
    {
      key: `${pin.id} name ${top} ${colours.ground}`,
      ...at(pin),
      width: Math.min(NAME.widest, Math.ceil(length) + 12),
      height: top + lines * NAME_LINE_HEIGHT,
      hangsBy: top,
      layer: LAYER.name,
      view: <PinName name={pin.name} top={top} />,
    },
  ];
}

function amenityMark({ kind, lat, lon, sample }: Amenity, { colours }: Scene): Mark {
  const colour = colours.amenities[kind];
  return {
    key: `${kind} ${lat} ${lon} ${colour}`,
    lat,
    lon,
    ...square(SIDE.amenity),
    layer: LAYER.amenity,
    label: [t(`map.amenities.${kind}`), sample && t('venues.sample')].filter(Boolean).join(', '),
    view: <AmenityTile side={SIDE.amenity} colour={colour} glyph={AMENITY_GLYPHS[kind]} />,
  };
}

function spotMark({ label, colour, lat, lon }: MapSpot): Mark {
  const view = <SpotDisc colour={colour} />;
  return {
    key: `${label} ${colour}`,
    lat,
    lon,
    ...square(SIDE.spot),
    layer: LAYER.spot,
    label,
    view,
  };
}

/** Water before bins, where there is room for only one of them. */
const RANK = [...AMENITY_KINDS].sort((a, b) => Number(a === 'bin') - Number(b === 'bin'));

/** Every venue as a pin or within a cluster, and then as many names and amenities as fit. */
export function arrangeMarks(scene: Scene): Mark[] {
  const { view, pins = [], clusters = [], spots = [], chosenId, amenities } = scene;
  const chosen = pins.filter(({ id }) => id === chosenId);
  const others = pins
    .filter(({ id }) => id !== chosenId)
    .map((pin): Crowded => ({ ...pin, count: 1, extent: [pin], pin }));
  const groups = groupCrowded<Crowded>(view, [...clusters, ...others]);
  const isLone = (group: Group<Crowded>): boolean => group.length === 1 && group[0].count === 1;
  const lone = [...chosen, ...groups.filter(isLone).flatMap(([item]) => item.pin ?? [])];

  const standing = [
    ...lone.map((pin) => pinMark(pin, scene)),
    ...groups.filter((group) => !isLone(group)).map((group) => clusterMark(group, scene)),
  ];
  const wishes = [
    ...lone.flatMap((pin) => nameMark(pin, scene)),
    ...nearView(view, amenities)
      .map(([amenity]) => amenity)
      .sort((a, b) => RANK.indexOf(a.kind) - RANK.indexOf(b.kind))
      .map((amenity) => amenityMark(amenity, scene)),
  ];
  function rectOf(mark: Mark): Rect {
    const { x, y } = toScreen(view, mark);
    const { width, height, hangsBy } = mark;
    return hangsBy
      ? { x: x - width / 2, y: y + hangsBy, width, height: height - hangsBy }
      : { x: x - width / 2, y: y - height / 2, width, height };
  }
  return [...standing, ...spots.map(spotMark), ...withRoom(wishes, rectOf, standing.map(rectOf))];
}

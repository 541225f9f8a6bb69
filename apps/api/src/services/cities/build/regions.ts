import { readAreaNames, type CityLine } from './geonames';

function positionOf({ lat, lon }: CityLine): string {
  const degrees = (value: number, sides: string): string =>
    `${Math.abs(value).toFixed(2)}°${sides[value < 0 ? 1 : 0]}`;
  return `${degrees(lat, 'NS')} ${degrees(lon, 'EW')}`;
}

function labelOf({ name, country }: CityLine, region: string): string {
  return [name, region, country].join('|');
}

/** Names a city's state or province, with as much more as it takes to tell it from its namesakes. */
export function createRegionNamer(cities: CityLine[]): (city: CityLine) => string {
  const regions = readAreaNames('admin1');
  const districts = readAreaNames('admin2');

  function choicesFor(city: CityLine): string[] {
    const region = regions.get(city.regionCode) ?? '';
    return [region, [districts.get(city.districtCode), region].filter(Boolean).join(', ')];
  }

  const [seen, shared] = [new Set<string>(), new Set<string>()];
  for (const city of cities) {
    for (const region of new Set(choicesFor(city))) {
      const label = labelOf(city, region);
      (seen.has(label) ? shared : seen).add(label);
    }
  }
  return (city) => {
    const choices = choicesFor(city);
    const unique = choices.find((region) => !shared.has(labelOf(city, region)));
    return unique ?? [choices[0], `(${positionOf(city)})`].filter(Boolean).join(' ');
  };
}

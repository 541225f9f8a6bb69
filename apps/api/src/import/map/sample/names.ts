import type { SampleCity } from '../../samples/sample-cities';

type Named = 'street' | 'district' | 'park' | 'square' | 'station' | 'river' | 'pond';

/** `%` stands for one of the city's namesakes. */
const PATTERNS: Record<SampleCity['language'], Record<Named, string>> = {
  de: {
    street: '%straße,%weg,%allee,%gasse,%damm,%ring,%zeile,%steig,%pfad,%ufer,%chaussee,%bogen',
    district: '%viertel,%felde,%hain',
    park: '%anger,%heide,%aue',
    square: '%platz',
    station: '%tor',
    river: '%kanal',
    pond: '%teich,%see',
  },
  en: {
    street:
      '% Street,% Road,% Avenue,% Lane,% Way,% Terrace,% Row,% Drive,% Walk,% Place,% Rise,% Grove',
    district: '% Hill,% Heights,% Village',
    park: '% Common,% Fields,% Heath',
    square: '% Square',
    station: '% Cross',
    river: '% River',
    pond: '% Pond,% Lake',
  },
  ja: {
    street: '%通り,%坂,%街道,%小路,%大通り,%横丁,%並木,%新道,%参道,%筋,%中通り,%本通り',
    district: '%町,%台,%が丘',
    park: '%緑地,%の森,%が原',
    square: '%広場',
    station: '%駅',
    river: '%川',
    pond: '%池,%沼',
  },
};

/** The name of the thing with this number. Names repeat only when they have all been used. */
export type NameOf = (thing: Named, number: number) => string;

export function createNames(city: SampleCity): NameOf {
  const namesakes = city.namesakes.split(', ').map((name) => name.replace(/\/.*/, ''));
  // The streets of the sample venues' addresses come first, and so are in the centre.
  const ownStreets = city.streets.split(', ');
  return (thing, number) => {
    const patterns = PATTERNS[city.language][thing].split(',');
    const pattern = patterns[(number + Math.floor(number / namesakes.length)) % patterns.length];
    const invented = pattern?.replace('%', namesakes[number % namesakes.length] ?? '') ?? '';
    return (thing === 'street' && ownStreets[number]) || invented;
  };
}

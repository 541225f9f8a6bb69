import type { LatLon } from '@pet-friends/core/distance';

export interface SampleCity {
  name: string;
  centre: LatLon;
  /** The compass bearings in which the city goes on, rather than the sea. */
  inland: [from: number, to: number];
  language: 'de' | 'en' | 'ja';
  /** What venues are named after. After a slash comes the word in Latin letters. */
  namesakes: string;
  streets: string;
}

export const SAMPLE_CITIES: SampleCity[] = [
  {
    name: 'Berlin',
    // Between 52.52, 13.40 and the city list's Berlin, so that both have the core venues nearby.
    centre: { lat: 52.5222, lon: 13.4053 },
    inland: [0, 360],
    language: 'de',
    namesakes:
      'Amsel, Kastanie, Fridolin, Holunder, Lotte, Sperling, Wanda, Löwenzahn, Bruno, Quitte, Mathilde, Zaunkönig, Oskar, Flieder, Rübezahl, Tilda, Sanddorn, Kasimir, Mohnblüte, Pünktchen, Waldemar, Eichhorn, Minna, Schlehe',
    streets:
      'Dackelgasse, Pudelweg, Schnauzerstraße, Am Pfotenufer, Spitzallee, Mopsplatz, Stöckchenweg, Wedeldamm',
  },
  {
    name: 'London',
    centre: { lat: 51.5085, lon: -0.1257 },
    inland: [0, 360],
    language: 'en',
    namesakes:
      'Bramble, Wren, Pickering, Thistle, Hartley, Foxglove, Mabel, Alder, Tuppence, Larkspur, Barnaby, Heron, Marlowe, Damson, Wilfred, Nettle, Primrose, Rook, Hollis, Teasel, Agatha, Conker, Linnet, Pemberton',
    streets:
      'Lurcher Lane, Whippet Row, Spaniel Mews, Collie Crescent, Terrier Walk, Setter Street, Corgi Close, Beagle Yard',
  },
  {
    name: 'New York',
    centre: { lat: 40.7143, lon: -74.006 },
    inland: [15, 160],
    language: 'en',
    namesakes:
      'Brownstone, Ziggy, Stoop, Delphine, Sycamore, Mulligan, Copper, Roscoe, Lantern, Goldie, Ironwood, Vinnie, Cobble, Harlow, Ginkgo, Otis, Marquee, Sadie, Tugboat, Lenny, Skylight, Rosalie, Pigeon, Winslow',
    streets:
      'Boxer Street, Retriever Avenue, Husky Place, Dalmatian Street, Mastiff Avenue, Pointer Lane, Fetch Street, Kibble Square',
  },
  {
    name: 'San Francisco',
    centre: { lat: 37.7749, lon: -122.4194 },
    inland: [165, 235],
    language: 'en',
    namesakes:
      'Foghorn, Poppy, Manzanita, Juniper, Pelican, Marisol, Redwood, Quail, Driftwood, Paloma, Sagebrush, Otter, Lupine, Cosmo, Tidepool, Madrone, Luna, Eucalyptus, Sandpiper, Mateo, Persimmon, Kelp, Willa, Cypress',
    streets:
      'Labrador Street, Chihuahua Way, Greyhound Avenue, Samoyed Terrace, Doodle Alley, Malamute Street, Vizsla Way, Papillon Court',
  },
  {
    name: 'Tokyo',
    centre: { lat: 35.6895, lon: 139.6917 },
    inland: [0, 360],
    language: 'ja',
    namesakes:
      'こもれび/Komorebi, ひだまり/Hidamari, つばき/Tsubaki, こむぎ/Komugi, あおば/Aoba, すずめ/Suzume, もみじ/Momiji, きなこ/Kinako, ゆず/Yuzu, はなまる/Hanamaru, つきみ/Tsukimi, わかば/Wakaba, どんぐり/Donguri, あずき/Azuki, そよかぜ/Soyokaze, くるみ/Kurumi, ほたる/Hotaru, なごみ/Nagomi, たんぽぽ/Tanpopo, みなも/Minamo, かえで/Kaede, しずく/Shizuku, ふたば/Futaba, こはる/Koharu',
    streets: '柴犬町, 秋田犬台, 肉球坂, しっぽ通り, 散歩ヶ丘, 子犬橋',
  },
];

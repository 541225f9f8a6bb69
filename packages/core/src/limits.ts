/** Sizes that the app and the server both hold input to. Text lengths are in characters. */
export const LIMITS = {
  username: { min: 3, max: 20 },
  password: { min: 10, max: 200 },
  unusedTokenDays: 90,
  dogName: 40,
  dogBreed: 60,
  dogBio: 300,
  dogPhotos: 6,
  dogAgeYears: 30,
  message: 2000,
  caption: 500,
  comment: 300,
  reportReason: 500,
  postPhotos: 10,
  photoEdgePx: 2048,
  photoBytes: 30 * 1024 * 1024,
  videoSeconds: 60,
  videoBytes: 100 * 1024 * 1024,
  page: { usual: 50, max: 200 },
} as const;

/** Where the browser's service worker keeps the map tiles that were seen. */
export const TILE_CACHE = 'map-tiles';

/**
 * The service worker keeps the page with its security policy, which depends on a setting. So the
 * page's revision ends in this mark, and the server fills it in.
 */
export const POLICY_MARK = '@policy';

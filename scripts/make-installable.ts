import { mkdirSync } from 'node:fs';
import { POLICY_MARK, TILE_CACHE } from '@pet-friends/core/limits';
import sharp from 'sharp';
import { generateSW } from 'workbox-build';

// A build step: gives the browser build its home-screen icons and its service worker.

const FOLDER = 'dist/web';
const ICON_SIDES = [180, 192, 512];

mkdirSync(`${FOLDER}/icons`);
for (const side of ICON_SIDES)
  await sharp('apps/mobile/assets/icon.png').resize(side).toFile(`${FOLDER}/icons/${side}.png`);
// Android crops this one to its own shape, so the mark keeps clear of the edges.
await sharp('apps/mobile/assets/mark.png')
  .resize(512)
  .flatten({ background: '#0064c7' })
  .toFile(`${FOLDER}/icons/maskable.png`);

const { warnings } = await generateSW({
  swDest: `${FOLDER}/service-worker.js`,
  globDirectory: FOLDER,
  globPatterns: ['**/*.{html,js,css,ttf,png,svg,ico,webmanifest}'],
  // Expo puts fonts under assets/…/node_modules, which the default would leave out.
  globIgnores: [],
  dontCacheBustURLsMatching: /[0-9a-f]{32}/,
  maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  manifestTransforms: [
    (files) => ({
      manifest: files.map((file) =>
        file.url === 'index.html' ? { ...file, revision: `${file.revision}${POLICY_MARK}` } : file,
      ),
    }),
  ],
  inlineWorkboxRuntime: true,
  sourcemap: false,
  clientsClaim: true,
  navigateFallback: '/index.html',
  navigateFallbackAllowlist: [/^\/(app\b.*)?(\?.*)?$/],
  // The API's replies are left to the app, which knows whose they are.
  runtimeCaching: [
    {
      urlPattern: ({ url, sameOrigin }) => sameOrigin && url.pathname.startsWith('/tiles/'),
      handler: 'StaleWhileRevalidate',
      options: {
        cacheName: TILE_CACHE,
        cacheableResponse: { statuses: [200, 204] },
        expiration: { maxEntries: 600, purgeOnQuotaError: true },
      },
    },
  ],
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));

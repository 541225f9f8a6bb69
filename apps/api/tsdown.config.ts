import { defineConfig } from 'tsdown';

export default defineConfig({
  entry: {
    cli: 'src/cli/main.ts',
    'draft-thread': 'src/import/map/draft-thread.ts',
    'map-thread': 'src/city-map/map-thread.ts',
    'search-thread': 'src/services/venue-search/thread/main.ts',
    'sqlite-thread': 'src/db/threads/sqlite-thread.mjs',
    'video-copier': 'src/services/media/video/video-copier.ts',
  },
  outDir: '../../dist/server',
  platform: 'node',
  target: 'node20',
  logLevel: 'warn',
  // Only our own workspaces are bundled. opening_hours, under the LGPL, must stay replaceable.
  deps: {
    neverBundle: [/^(?!@\/|@pet-friends\/|[./\0]|[A-Z]:)/],
    alwaysBundle: [/^@pet-friends\//],
  },
});

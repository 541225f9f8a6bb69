#!/usr/bin/env node
import { program } from 'commander';
import { version } from '../../../../package.json';

// Each command is loaded when it runs, so that none pays for the others' libraries.

program.name('pet-friends-map').description('The Pet Friends Map server.').version(version);

program
  .command('serve')
  .description('serve the API and the app')
  .action(async () => void (await (await import('./serve')).serve()));

program
  .command('demo')
  .description('serve from ./data-demo, with sample members who like and reply')
  .action(async () => (await import('./demo')).demo());

program
  .command('import-venues')
  .description('import places from .osm.pbf, OSM XML, Overpass JSON, GeoJSON or CSV files')
  .argument('<files...>')
  .action(async (files: string[]) => (await import('./import-venues')).importVenues(files));

program
  .command('grant-moderator')
  .description('make a member a moderator')
  .argument('<username>')
  .action(async (username: string) => (await import('./grant-moderator')).grantModerator(username));

program
  .command('reset-password')
  .description('print a new recovery code for a member who lost theirs')
  .argument('<username>')
  .action(async (username: string) => (await import('./reset-password')).resetPassword(username));

try {
  await program.parseAsync();
} catch (error) {
  console.error(`pet-friends-map: ${error instanceof Error ? error.message : String(error)}`);
  process.exit(1);
}

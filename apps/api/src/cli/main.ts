#!/usr/bin/env node
import { program } from 'commander';
import { causeOf } from '@/system-error';
import { version } from '../../../../package.json';
import type { ImportFlags } from './import-venues';

// Each command is loaded when it runs, so that none pays for the others' libraries.

function repeatable(value: string, earlier: string[] = []): string[] {
  return [...earlier, value];
}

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
  .argument('<files...>', 'paths or http(s) addresses')
  .option('--column <field=header>', 'read a field from a column of another name', repeatable)
  .option('--set <field=value>', 'give a value to every row that lacks one', repeatable)
  .option('--only <header=value>', 'keep only such rows', repeatable)
  .option('--encoding <label>', 'for text that is not UTF-8, such as windows-1252')
  .option('--source <name>', "the list that the file updates (default: the file's name)")
  .option('--dry-run', 'print the report and change nothing')
  .addHelpText(
    'after',
    `
--column, --set and --only can be repeated. For a city's own list:
  import-venues runs.csv --set category=dog_park --column name=PARK --column geometry=SHAPE`,
  )
  .action(async (files: string[], flags: ImportFlags) =>
    (await import('./import-venues')).importVenues(files, flags),
  );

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

program
  .command('backup')
  .description(
    'copy the embedded database, the media and the map into a new folder, also while serving',
  )
  .argument('<dir>')
  .action(async (folder: string) => (await import('./backup')).backup(folder));

program
  .command('restore')
  .description('fill DATA_DIR from a backup, with the server stopped')
  .argument('<dir>')
  .option('--force', 'replace the data that is there')
  .action(async (folder: string, options: { force?: boolean }) =>
    (await import('./restore')).restore(folder, options),
  );

try {
  await program.parseAsync();
} catch (error) {
  console.error(`pet-friends-map: ${causeOf(error)}`);
  process.exit(1);
}

import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { DogPolicy } from '@pet-friends/core/venue-kinds';
import escapeHtml from 'escape-html';
import type { Context } from '@/services/context';
import { readSharedVenue } from '@/services/venues/read-page';

const POLICY_TEXTS: Record<DogPolicy, string> = {
  inside: 'Dogs allowed inside',
  outside: 'Dogs outside only',
  welcome: 'Dogs welcome',
  no: 'No dogs',
  unknown: 'Dog policy not confirmed',
};
const STATUS_TEXTS = { active: undefined, closed: 'Closed down', retired: 'No longer listed' };

/** The app's page, titled for a venue. Messengers read these tags, and run no script. */
export async function venuePage(context: Context, webFolder: string, id: string): Promise<string> {
  const venue = await readSharedVenue(context, id);
  const page = await readFile(join(webFolder, 'index.html'), 'utf8');
  const name = escapeHtml(venue.sample ? `${venue.name} (Sample)` : venue.name);
  const state = STATUS_TEXTS[venue.status] ?? POLICY_TEXTS[venue.dogPolicy];
  const description = escapeHtml([state, venue.address || venue.near].filter(Boolean).join(' · '));
  // A function, since a replacement string would give a name's "$&" a meaning.
  return page.replace(/<title>(.*?)<\/title>/, (_tag, appName: string) =>
    [
      `<title>${name} · ${appName}</title>`,
      `<meta name="description" content="${description}" />`,
      `<meta property="og:title" content="${name}" />`,
      `<meta property="og:description" content="${description}" />`,
      `<meta property="og:site_name" content="${appName}" />`,
    ].join('\n'),
  );
}

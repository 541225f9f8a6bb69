import { z } from 'zod';
import { assistantRecords } from './assistant';
import { device } from './auth';
import { usageRecords } from './billing';
import { chatRecords } from './chat';
import { dogRecords } from './dogs';
import { feedRecords } from './feed';
import { instant } from './fields';
import { matchRecords } from './match';
import { mediaRecords } from './media';
import { ownProfile } from './members';
import { noticeRecords } from './notices';
import { reportRecords } from './reports';
import { venueRecords } from './venues';
import { walkRecords } from './walks';

/** The allow-list of an export's `data.json`, the only reply that holds an address. */
export const memberExport = z.object({
  exportedAt: instant,
  email: z.string().nullable(),
  profile: ownProfile.omit({ dogs: true }).extend({
    lat: z.number().nullable(),
    lon: z.number().nullable(),
    createdAt: instant,
  }),
  sessions: z.array(
    device.pick({ browser: true, system: true, lastUsedAt: true }).extend({ createdAt: instant }),
  ),
  knownNetworks: z.array(z.object({ lastSignInAt: instant })),
  ...dogRecords.shape,
  ...mediaRecords.shape,
  ...venueRecords.shape,
  ...usageRecords.shape,
  ...matchRecords.shape,
  ...chatRecords.shape,
  ...feedRecords.shape,
  ...reportRecords.shape,
  ...noticeRecords.shape,
  ...walkRecords.shape,
  ...assistantRecords.shape,
});
export type MemberExport = z.output<typeof memberExport>;

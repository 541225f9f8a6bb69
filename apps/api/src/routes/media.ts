import { mediaEndpoints } from '@pet-friends/contracts/media';
import type { Bind } from '@/http/bind';
import type { Context } from '@/services/context';
import { locateMedia } from '@/services/media/locate';
import { issuePass } from '@/services/media/pass';
import { mediaFolder } from '@/services/media/paths';
import { storeUpload } from '@/services/media/uploads';

export function mediaRoutes(bind: Bind, context: Context): void {
  bind(mediaEndpoints.upload, ({ caller, content, signal }) =>
    storeUpload(context, caller, content, signal),
  );
  bind(mediaEndpoints.pass, ({ caller }) => issuePass(context, caller));
  bind(mediaEndpoints.download, async ({ params, query, token }) => ({
    folder: mediaFolder(context.settings.dataDir),
    ...(await locateMedia(context, { ...params, ...query, token })),
  }));
}

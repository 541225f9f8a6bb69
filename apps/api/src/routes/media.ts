import { mediaEndpoints } from '@pet-friends/contracts/media';
import type { Bind } from '@/http/bind';
import type { Context } from '@/services/context';
import { locateMedia } from '@/services/media/locate';
import { mediaFolder } from '@/services/media/paths';
import { storeUpload } from '@/services/media/uploads';

export function mediaRoutes(bind: Bind, context: Context): void {
  bind(mediaEndpoints.upload, ({ caller, content }) => storeUpload(context, caller, content));
  bind(mediaEndpoints.download, async ({ params, query }) => ({
    folder: mediaFolder(context.settings.dataDir),
    name: await locateMedia(context, params.key, query.size),
  }));
}

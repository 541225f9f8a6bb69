import type { FastifyInstance } from 'fastify';
import type { Settings } from '@/settings';

const HIDDEN = { schema: { hide: true } };

/** The files by which iOS and Android learn that this server's links may open the phone app. */
export function serveAppLinks(app: FastifyInstance, { appLinks }: Settings): void {
  const { appId, appleTeamId, androidCertificates } = appLinks;
  if (appleTeamId) {
    const details = [{ appIDs: [`${appleTeamId}.${appId}`], components: [{ '/': '/app/*' }] }];
    app.get('/.well-known/apple-app-site-association', HIDDEN, () => ({ applinks: { details } }));
  }
  if (androidCertificates) {
    app.get('/.well-known/assetlinks.json', HIDDEN, () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: appId,
          sha256_cert_fingerprints: androidCertificates,
        },
      },
    ]);
  }
}

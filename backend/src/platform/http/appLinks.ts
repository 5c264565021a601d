import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';

const SHARED_PATHS = ['/news/*', '/listing/*'];

/** The files by which iOS and Android let the installed app open this server's shared links. */
export function serveAppLinks(server: FastifyInstance, settings: Settings) {
  const { iosAppId, androidPackage, androidCertificates } = settings;
  const files = {
    'apple-app-site-association': {
      applinks: {
        details: iosAppId
          ? [{ appIDs: [iosAppId], components: SHARED_PATHS.map((path) => ({ '/': path })) }]
          : [],
      },
    },
    'assetlinks.json': androidPackage
      ? [
          {
            relation: ['delegate_permission/common.handle_all_urls'],
            target: {
              namespace: 'android_app',
              package_name: androidPackage,
              sha256_cert_fingerprints: androidCertificates,
            },
          },
        ]
      : [],
  };
  for (const [name, content] of Object.entries(files)) {
    server.get(`/.well-known/${name}`, { schema: { hide: true } }, async () => content);
  }
}

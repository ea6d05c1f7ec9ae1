import type { FastifyInstance } from 'fastify';

import type { ServerConfig } from './config';

/**
 * The association files with which iOS and Android open moment links in the app. Sky links stay in
 * the browser. A file is served only when its platform's identifiers are configured.
 */
export async function appLinkRoutes(
  server: FastifyInstance,
  { config }: { config: ServerConfig },
): Promise<void> {
  if (config.iosAppId) {
    server.get('/.well-known/apple-app-site-association', async () => ({
      applinks: {
        details: [
          {
            appIDs: [config.iosAppId],
            components: [{ '/': '/m/*' }],
          },
        ],
      },
    }));
  }
  if (config.androidPackage) {
    server.get('/.well-known/assetlinks.json', async () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: config.androidPackage,
          sha256_cert_fingerprints: config.androidCertificates,
        },
      },
    ]);
  }
}

import type { FastifyInstance } from 'fastify';
import type { ServerConfig } from '../../dependencies.ts';

/** iOS and Android read these files to verify that links to this host may open the app. */
export function registerAssociationRoutes(app: FastifyInstance, { iosApp, androidApp }: ServerConfig): void {
  if (iosApp) {
    app.get('/.well-known/apple-app-site-association', () => ({
      applinks: {
        details: [{ appIDs: [iosApp.IOS_APP_ID], components: [{ '/': '/t/*' }, { '/': '/u/*' }] }],
      },
    }));
  }
  if (androidApp) {
    app.get('/.well-known/assetlinks.json', () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: androidApp.ANDROID_PACKAGE_NAME,
          sha256_cert_fingerprints: androidApp.ANDROID_CERTIFICATE_FINGERPRINTS,
        },
      },
    ]);
  }
}

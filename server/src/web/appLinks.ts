import type { Routes } from '../http/routes';

const PATHS_IN_APP = ['/film/*', '/event/*', '/venue/*', '/members/set-password'];

/** The files by which iOS and Android let the festival's app open the festival's addresses. */
export const appLinkRoutes: Routes = async (app, { config }) => {
  const { appleAppId, androidPackage, androidFingerprints } = config;
  if (appleAppId) {
    const components = PATHS_IN_APP.map(path => ({ '/': path }));
    app.get('/.well-known/apple-app-site-association', async () => ({
      applinks: { details: [{ appIDs: [appleAppId], components }] },
    }));
  }
  if (androidPackage) {
    app.get('/.well-known/assetlinks.json', async () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: androidPackage,
          sha256_cert_fingerprints: androidFingerprints,
        },
      },
    ]);
  }
};

import type { Api } from '../http/api';
import { APP_ID, type Settings } from '../settings';
import { SIGN_IN_PAGE, SIGN_IN_PAGE_POLICY } from './signInPage';

const appleClaim = (teamId: string) => ({
  appIDs: [`${teamId}.${APP_ID}`],
  components: [{ '/': '/sign-in' }],
});

const androidClaim = (fingerprints: string[]) => ({
  relation: ['delegate_permission/common.handle_all_urls'],
  target: {
    namespace: 'android_app',
    package_name: APP_ID,
    sha256_cert_fingerprints: fingerprints,
  },
});

/** The page behind the mail's link, and the files that let the app claim that link. */
export function addLinkRoutes(api: Api, { appleTeamId, androidCertFingerprints }: Settings): void {
  api.get('/sign-in', async (_request, reply) => {
    reply.type('text/html; charset=utf-8').headers({
      'content-security-policy': SIGN_IN_PAGE_POLICY,
      'referrer-policy': 'no-referrer',
    });
    return SIGN_IN_PAGE;
  });

  api.get('/.well-known/apple-app-site-association', async () => ({
    applinks: { details: appleTeamId ? [appleClaim(appleTeamId)] : [] },
  }));

  api.get('/.well-known/assetlinks.json', async () =>
    androidCertFingerprints.length > 0 ? [androidClaim(androidCertFingerprints)] : [],
  );
}

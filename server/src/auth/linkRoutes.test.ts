import { createHash } from 'node:crypto';
import { createApi } from '../http/api';
import { addLinkRoutes } from './linkRoutes';

function get(url, settings = {}) {
  const api = createApi([]);
  addLinkRoutes(api, { androidCertFingerprints: [], ...settings });
  return api.inject(url);
}

test.each(['script', 'style'])("the sign-in page's policy allows only its own %s", async tag => {
  const { body, headers } = await get('/sign-in');

  const [, source] = body.match(new RegExp(`<${tag}>(.*)</${tag}>`, 's'));
  const hash = createHash('sha256').update(source).digest('base64');
  expect(headers['content-security-policy'].split('; ')).toEqual(
    expect.arrayContaining(["default-src 'none'", `${tag}-src 'sha256-${hash}'`]),
  );
});

test('the iOS app claims the sign-in link', async () => {
  const response = await get('/.well-known/apple-app-site-association', { appleTeamId: 'TEAM' });

  expect(response.json().applinks.details).toEqual([
    { appIDs: ['TEAM.app.tidewren'], components: [{ '/': '/sign-in' }] },
  ]);
});

test('the Android app claims links with its certificates', async () => {
  const response = await get('/.well-known/assetlinks.json', {
    androidCertFingerprints: ['AB:CD'],
  });

  expect(response.json()).toMatchObject([
    { target: { package_name: 'app.tidewren', sha256_cert_fingerprints: ['AB:CD'] } },
  ]);
});

test('with no settings, no app claims anything', async () => {
  expect((await get('/.well-known/apple-app-site-association')).json().applinks.details).toEqual(
    [],
  );
  expect((await get('/.well-known/assetlinks.json')).json()).toEqual([]);
});

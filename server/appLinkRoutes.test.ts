import { setUpTestServers } from '../test/server/testServer';

const { createServer } = setUpTestServers();

test('associates moment links with the iOS app', async () => {
  const server = createServer({ environment: { IOS_APP_ID: 'ABCDE12345.com.example.sky' } });
  const response = await server.inject('/.well-known/apple-app-site-association');
  expect(response.json().applinks.details).toEqual([
    { appIDs: ['ABCDE12345.com.example.sky'], components: [{ '/': '/m/*' }] },
  ]);
});

test('associates the host with the Android app', async () => {
  const fingerprint = Array(32).fill('AB').join(':');
  const server = createServer({
    environment: { ANDROID_PACKAGE: 'com.example.sky', ANDROID_CERTIFICATE_SHA256: fingerprint },
  });
  const [statement] = (await server.inject('/.well-known/assetlinks.json')).json();
  expect(statement.target).toEqual({
    namespace: 'android_app',
    package_name: 'com.example.sky',
    sha256_cert_fingerprints: [fingerprint],
  });
});

test('serves no association without app identifiers', async () => {
  expect((await createServer().inject('/.well-known/assetlinks.json')).statusCode).toBe(404);
});

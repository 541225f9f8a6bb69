import { expect, test } from 'vitest';
import { startTestServer } from './support/test-server';

const FILES = ['apple-app-site-association', 'assetlinks.json'];
const read = (url: string) => Promise.all(FILES.map((name) => fetch(`${url}/.well-known/${name}`)));

test("the server vouches for the operator's phone app, once its signers are set", async () => {
  const bare = await read((await startTestServer()).url);
  expect(bare.map(({ status }) => status)).toEqual([404, 404]);

  const fingerprint = Array(32).fill('ab').join(':');
  const { url } = await startTestServer({
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERT_SHA256: fingerprint,
  });
  const [apple, android] = await Promise.all((await read(url)).map((reply) => reply.json()));
  expect(apple).toEqual({
    applinks: {
      details: [{ appIDs: ['ABCDE12345.app.petfriendsmap'], components: [{ '/': '/app/*' }] }],
    },
  });
  expect(android).toMatchObject([
    {
      target: {
        package_name: 'app.petfriendsmap',
        sha256_cert_fingerprints: [fingerprint.toUpperCase()],
      },
    },
  ]);
});

import { EMAIL, PASSWORD, runConcurrently } from '../../test/testClient';
import { setUpTestServer } from '../../test/testServer';

const server = setUpTestServer();
const OTHER_PASSWORD = 'battery staple';

test('a password from a confirmed sign-up opens the account', async () => {
  const { user } = await server.setPassword('/auth/sign-up');
  expect((await server.signInByPassword()).body.user.id).toBe(user.id);
});

test('a password is stored as an Argon2id hash', async () => {
  await server.setPassword('/auth/sign-up');
  const [row] = await server.queryRows('select password_hash from users');
  expect(row.password_hash).toMatch(/^\$argon2id\$/);
});

test('the password of an unconfirmed sign-up stays invalid after the owner proves the address', async () => {
  await server.requestChallenge('/auth/sign-up', { password: PASSWORD });
  await server.signInByCode();
  expect((await server.signInByPassword()).status).toBe(401);
});

test('a later unconfirmed sign-up does not replace the password that the owner confirms', async () => {
  const ownerChallenge = await server.requestChallenge('/auth/sign-up', { password: PASSWORD });
  await server.requestChallenge('/auth/sign-up', { password: OTHER_PASSWORD });
  await server.postJson('/auth/verify', ownerChallenge);
  expect((await server.signInByPassword(OTHER_PASSWORD)).status).toBe(401);
});

test('a wrong password and an unknown address get the same response', async () => {
  await server.setPassword('/auth/sign-up');
  const { status, body } = await server.signInByPassword(OTHER_PASSWORD);
  expect(await server.signInByPassword(OTHER_PASSWORD, 'unknown@example.com')).toMatchObject({ status, body });
});

test.each(['/auth/sign-up', '/auth/password-reset', '/auth/code'])(
  '%s does not reveal which addresses exist',
  async (path) => {
    await server.setPassword('/auth/sign-up');
    for (const email of [EMAIL, 'unknown@example.com']) {
      expect((await server.postJson(path, { email, password: PASSWORD })).body).toEqual({
        challengeId: expect.any(String),
      });
    }
  },
);

test('a reset replaces the password', async () => {
  await server.setPassword('/auth/sign-up');
  await server.setPassword('/auth/password-reset', OTHER_PASSWORD);
  expect((await server.signInByPassword(PASSWORD)).status).toBe(401);
  expect((await server.signInByPassword(OTHER_PASSWORD)).status).toBe(200);
});

test('a reset revokes earlier sessions', async () => {
  const { token } = await server.setPassword('/auth/sign-up');
  await server.setPassword('/auth/password-reset', OTHER_PASSWORD);
  expect((await server.getJson('/me', token)).status).toBe(401);
});

test('an address allows 10 password attempts', async () => {
  await runConcurrently(10, () => server.signInByPassword());
  expect((await server.signInByPassword()).status).toBe(429);
});

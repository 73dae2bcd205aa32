import { setUpTestServer } from '../../test/testServer';

const server = setUpTestServer();

const createCounter = (capturesMonth, cameraCapturesThisMonth) => ({ capturesMonth, cameraCapturesThisMonth });

async function signInWithTenCapturesInMay() {
  const { token } = await server.signInAnonymously();
  await server.queryRows("update users set captures_month = '2025-05', capture_count = 10");
  return token;
}

test('account deletion revokes the sessions of other devices', async () => {
  const [first, second] = [await server.signInByCode(), await server.signInByCode()];
  await server.sendRequest('DELETE', '/me', { token: first.token });
  expect((await server.getJson('/me', second.token)).status).toBe(401);
});

test('account deletion leaves no row with the address', async () => {
  const { token } = await server.signInByCode();
  await server.requestChallenge();
  await server.sendRequest('DELETE', '/me', { token });
  expect(await server.queryRows('select email from users union select email from challenges')).toEqual([]);
});

test('signing in with the token of another account keeps that account', async () => {
  const { token } = await server.signInByCode();
  await server.signInByCode({ email: 'grace@example.com', token });
  expect((await server.getJson('/me', token)).status).toBe(200);
});

test.each([
  ['takes a higher count', createCounter('2025-05', 11), createCounter('2025-05', 11)],
  ['ignores a lower count', createCounter('2025-05', 9), createCounter('2025-05', 10)],
  ['restarts in a later month', createCounter('2025-06', 1), createCounter('2025-06', 1)],
  ['ignores an earlier month', createCounter('2025-04', 20), createCounter('2025-05', 10)],
])('the capture counter %s', async (_description, counter, expectedCounter) => {
  const token = await signInWithTenCapturesInMay();
  expect((await server.postJson('/me/captures', counter, token)).body).toMatchObject(expectedCounter);
});

test('the capture counter refuses a future month', async () => {
  const token = await signInWithTenCapturesInMay();
  expect((await server.postJson('/me/captures', createCounter('2999-01', 0), token)).status).toBe(400);
});

test('sign-in takes over the capture counter of an anonymous user', async () => {
  const { token, user } = await server.signInAnonymously();
  await server.postJson('/me/captures', createCounter(user.capturesMonth, 7), token);
  expect((await server.signInByCode({ token })).user.cameraCapturesThisMonth).toBe(7);
});

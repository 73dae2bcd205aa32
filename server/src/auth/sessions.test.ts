import { setUpTestServer } from '../../test/testServer';
import { createSessionTokens } from './sessionTokens';

const server = setUpTestServer();

async function signSessionToken({ secret = server.environment.SESSION_SECRET, lifetimeMs = 60_000 } = {}) {
  await server.signInAnonymously();
  const [{ id }] = await server.queryRows('select id from sessions');
  return (await createSessionTokens(secret)).signToken(id, new Date(Date.now() + lifetimeMs));
}

const getStatus = async (token) => (await server.getJson('/me', token)).status;

test.each([
  ['GET', '/me'],
  ['DELETE', '/me'],
  ['POST', '/me/captures'],
  ['POST', '/auth/sign-out'],
  ['GET', '/billing/customer-info'],
  ['POST', '/billing/transactions'],
])('%s %s requires a session', async (method, path) => {
  expect((await server.sendRequest(method, path)).body.error.code).toBe('unauthorized');
});

test('a signed token with a session row is accepted', async () => {
  expect(await getStatus(await signSessionToken())).toBe(200);
});

test('an expired token is refused', async () => {
  expect(await getStatus(await signSessionToken({ lifetimeMs: -1000 }))).toBe(401);
});

test('a token signed with another secret is refused', async () => {
  expect(await getStatus(await signSessionToken({ secret: 'x'.repeat(32) }))).toBe(401);
});

test('a token with the payload of another session is refused', async () => {
  const [header, , signature] = (await server.signInAnonymously()).token.split('.');
  const [, payload] = (await server.signInAnonymously()).token.split('.');
  expect(await getStatus([header, payload, signature].join('.'))).toBe(401);
});

test('an unsigned token is refused', async () => {
  const [, payload] = (await server.signInAnonymously()).token.split('.');
  expect(await getStatus(`${Buffer.from('{"alg":"none"}').toString('base64url')}.${payload}.`)).toBe(401);
});

test('sign-out revokes only its own session', async () => {
  const [first, second] = [await server.signInByCode(), await server.signInByCode()];
  await server.postJson('/auth/sign-out', {}, first.token);
  expect(await getStatus(first.token)).toBe(401);
  expect(await getStatus(second.token)).toBe(200);
});

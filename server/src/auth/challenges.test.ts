import { EMAIL, runConcurrently } from '../../test/testClient';
import { setUpTestServer } from '../../test/testServer';

const server = setUpTestServer();

const submitCode = (challenge) => server.postJson('/auth/verify', challenge);
const submitWrongCode = (challenge) =>
  submitCode({ ...challenge, code: challenge.code === '000000' ? '000001' : '000000' });

test('a mailed code opens a session for its address', async () => {
  const { token } = await server.signInByCode();
  expect(server.mails[0].recipient).toBe(EMAIL);
  expect((await server.getJson('/me', token)).body).toMatchObject({ email: EMAIL, tier: 'free' });
});

test('letter case and surrounding spaces in an address do not matter', async () => {
  const { user } = await server.signInByCode();
  expect((await server.signInByCode({ email: ' ADA@Example.com ' })).user.id).toBe(user.id);
});

test('the mail is in the requested language', async () => {
  await server.requestChallenge('/auth/code', { language: 'de' });
  expect(server.mails[0].message).toContain('Anmeldecode');
});

test('the database holds only a hash of the code', async () => {
  const { code } = await server.requestChallenge();
  const [row] = await server.queryRows('select * from challenges');
  expect(Object.values(row)).not.toContain(code);
  expect(row.code_hash).toMatch(/^[0-9a-f]{64}$/);
});

test('a code is valid for 10 minutes', async () => {
  await server.requestChallenge();
  const [row] = await server.queryRows('select expires_at from challenges');
  expect((row.expires_at - Date.now()) / 60_000).toBeCloseTo(10, 1);
});

test('an expired code is refused', async () => {
  const challenge = await server.requestChallenge();
  await server.queryRows("update challenges set expires_at = now() - interval '1 second'");
  expect((await submitCode(challenge)).body.error.code).toBe('invalidCode');
});

test('a code works once under concurrent requests', async () => {
  const challenge = await server.requestChallenge();
  const responses = await runConcurrently(8, () => submitCode(challenge));
  expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
});

test.each([
  [4, 200],
  [5, 401],
])('after %i wrong attempts the right code returns %i', async (attemptCount, expectedStatus) => {
  const challenge = await server.requestChallenge();
  await runConcurrently(attemptCount, () => submitWrongCode(challenge));
  expect((await submitCode(challenge)).status).toBe(expectedStatus);
});

test('only 5 of 30 concurrent attempts are checked', async () => {
  const challenge = await server.requestChallenge();
  await runConcurrently(30, () => submitWrongCode(challenge));
  expect(await server.queryRows('select attempt_count from challenges')).toEqual([{ attempt_count: 5 }]);
});

test('an address receives at most 5 codes an hour', async () => {
  const responses = await runConcurrently(6, () => server.postJson('/auth/code', { email: EMAIL }));
  expect(server.mails).toHaveLength(5);
  expect(Number(responses.find(({ status }) => status === 429).headers.get('Retry-After'))).toBeGreaterThan(3500);
});

describe('without an SMTP server', () => {
  const isolatedServer = setUpTestServer();

  test('a code request reports that mail is unavailable', async () => {
    await isolatedServer.stopMailReceiver();
    expect((await isolatedServer.postJson('/auth/code', { email: EMAIL })).body.error.code).toBe('mailUnavailable');
  });
});

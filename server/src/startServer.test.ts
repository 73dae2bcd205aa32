import { startServerProcess } from '../dev/serverProcess';
import { createTestClient, EMAIL, PASSWORD, runConcurrently } from '../test/testClient';
import { setUpTestServer } from '../test/testServer';

const server = setUpTestServer();

test('the production entry point refuses to start without its secrets', async () => {
  await expect(startServerProcess({ DATABASE_URL: server.environment.DATABASE_URL })).rejects.toThrow('SESSION_SECRET');
});

test('the server recovers after losing its database connections', async () => {
  const { token } = await server.signInAnonymously();
  const terminated = await server.queryRows(
    'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
  );
  expect(terminated).not.toHaveLength(0);
  expect((await server.getJson('/me', token)).status).toBe(200);
});

test('without a proxy, X-Forwarded-For does not affect rate limits', async () => {
  const responses = await runConcurrently(31, (index) =>
    server.sendRequest('POST', '/auth/anonymous', { headers: { 'X-Forwarded-For': `192.0.2.${index}` } }),
  );
  expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
});

describe('a second process', () => {
  let secondProcess;
  let secondServer;

  beforeAll(async () => {
    secondProcess = await startServerProcess(server.environment);
    secondServer = createTestClient(secondProcess.url, server.mails);
  });
  afterAll(() => secondProcess.stop());

  test('shares sessions', async () => {
    const { token } = await server.signInByCode();
    expect((await secondServer.postJson('/auth/sign-out', {}, token)).status).toBe(200);
    expect((await server.getJson('/me', token)).status).toBe(401);
  });

  test('shares rate limits', async () => {
    await runConcurrently(5, () => server.requestChallenge());
    expect((await secondServer.postJson('/auth/code', { email: EMAIL })).status).toBe(429);
  });

  test('logs requests as JSON without secrets', async () => {
    const { token } = await secondServer.setPassword('/auth/sign-up');
    await secondServer.postJson('/auth/sign-in', `{"password":"${PASSWORD}"`, token);
    await secondServer.getJson('/health');
    const log = secondProcess.logLines.join('\n');
    expect(secondProcess.logLines.map((line) => JSON.parse(line).path)).toContain('/auth/sign-in');
    expect([EMAIL, PASSWORD, token, `"${server.mails[0].code}"`].filter((secret) => log.includes(secret))).toEqual([]);
  });
});

import { startTestServer } from '../../test/testServer';

let server;

beforeEach(async () => {
  server = await startTestServer();
});

afterEach(() => server.stop());

test('GET /health reports ok', async () => {
  expect(await (await fetch(`${server.url}/health`)).json()).toEqual({ status: 'ok' });
});

test('GET /health returns 503 without its database', async () => {
  await server.dropDatabase();
  expect((await fetch(`${server.url}/health`)).status).toBe(503);
});

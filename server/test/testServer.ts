import { DEV_ENVIRONMENT } from '../dev/devEnvironment';
import { createTemporaryDatabase, runQuery } from '../dev/localDatabase';
import { startMailReceiver } from '../dev/mailReceiver';
import { parseConfig } from '../src/config';
import { startServer } from '../src/startServer';
import { fakeInpainter } from './fakeInpainter';
import { createTestClient } from './testClient';

/** Starts the server on a free port, with a new database and an SMTP server of its own. */
export async function startTestServer({ variables = {}, ...externalServices } = {}) {
  const mails = [];
  const mailReceiver = await startMailReceiver((mail) => mails.push(mail));
  const database = await createTemporaryDatabase();
  const environment = {
    ...DEV_ENVIRONMENT,
    DATABASE_URL: database.url,
    SMTP_URL: mailReceiver.url,
    PORT: '0',
    LOG_LEVEL: 'silent',
    ...variables,
  };
  const server = await startServer(parseConfig(environment), {
    inpainter: fakeInpainter,
    purchaseVerifiers: {},
    ...externalServices,
  });
  const url = `http://127.0.0.1:${server.port}`;
  return {
    ...createTestClient(url, mails),
    url,
    environment,
    mails,
    queryRows: async (statement) => (await runQuery(database.url, statement)).rows,
    dropDatabase: database.drop,
    stopMailReceiver: mailReceiver.stop,
    async stop() {
      await Promise.all([server.stop(), mailReceiver.stop()]);
      await database.drop();
    },
  };
}

/** Runs one server for the enclosing Jest suite and empties it before each test. The result is filled in by then. */
export function setUpTestServer(options?) {
  const server = {};
  beforeAll(async () => void Object.assign(server, await startTestServer(options)));
  beforeEach(async () => {
    server.mails.length = 0;
    await server.queryRows(
      'delete from users; delete from challenges; delete from subscriptions; delete from rate_limits',
    );
  });
  afterAll(() => server.stop());
  return server;
}

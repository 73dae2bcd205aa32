import { parseConfig } from '../src/config';
import { createMiganInpainter } from '../src/erase/miganInpainter';
import { startServer, stopOnSignal } from '../src/startServer';
import { DEV_ENVIRONMENT } from './devEnvironment';
import { fakePurchaseVerifier } from './fakePurchaseVerifier';
import { createDatabaseIfMissing, getLocalDatabaseUrl } from './localDatabase';
import { startMailReceiver } from './mailReceiver';

async function runDevServer(): Promise<void> {
  const databaseUrl = getLocalDatabaseUrl();
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    console.warn(
      `PostgreSQL is unavailable (${String(error)}). Start it or set DATABASE_URL. The app runs without the server.`,
    );
    return;
  }
  const mailReceiver = await startMailReceiver(({ recipient, code, message }) =>
    console.log(code ? `Sign-in code for ${recipient}: ${code}` : message),
  );
  const environment = { ...DEV_ENVIRONMENT, DATABASE_URL: databaseUrl, SMTP_URL: mailReceiver.url, ...process.env };
  const config = parseConfig(environment);
  const server = await startServer(config, {
    inpainter: createMiganInpainter(config),
    purchaseVerifiers: { apple: fakePurchaseVerifier },
  });
  console.log(`Server: http://localhost:${server.port}`);
  await stopOnSignal(server);
  await mailReceiver.stop();
}

void runDevServer();

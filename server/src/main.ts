import { createPurchaseVerifiers } from './billing/createPurchaseVerifiers';
import { parseConfig } from './config';
import { createMiganInpainter } from './erase/miganInpainter';
import { startServer, stopOnSignal } from './startServer';

const config = parseConfig(process.env);

void startServer(config, {
  inpainter: createMiganInpainter(config),
  purchaseVerifiers: createPurchaseVerifiers(config),
}).then(stopOnSignal);

import { createPurchaseVerifiers } from './billing/createPurchaseVerifiers';
import { parseConfig } from './config';
import { startServer, stopOnSignal } from './startServer';

const config = parseConfig(process.env);

void startServer(config, { purchaseVerifiers: createPurchaseVerifiers(config) }).then(stopOnSignal);

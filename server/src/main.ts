import { parseConfig } from './config';
import { startServer, stopOnSignal } from './startServer';

void startServer(parseConfig(process.env)).then(stopOnSignal);

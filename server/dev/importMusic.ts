import { runMusicImport } from '../src/music/runMusicImport';
import { DEV_ENVIRONMENT } from './devEnvironment';
import { getLocalDatabaseUrl } from './localDatabase';

runMusicImport({ ...DEV_ENVIRONMENT, DATABASE_URL: getLocalDatabaseUrl(), ...process.env }, process.argv.at(2)).catch(
  (error: unknown) => console.warn(`The server has no music (${String(error)})`),
);

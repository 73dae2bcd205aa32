import { pino } from 'pino';
import { parseMusicConfig } from '../config';
import { createDatabase, createPool } from '../database/database';
import { migrateDatabase } from '../database/migrateDatabase';
import { importMusicDirectory } from './importMusicDirectory';

/** The operator's import command. It prints its result and sets the exit status. */
export async function runMusicImport(
  environment: NodeJS.ProcessEnv,
  sourceDirectory: string | undefined,
): Promise<void> {
  if (sourceDirectory === undefined) throw new Error('Usage: npm run import-music --workspace server -- DIRECTORY');
  const config = parseMusicConfig(environment);
  const database = createDatabase(createPool(config.DATABASE_URL, pino()));
  try {
    await migrateDatabase(database);
    const { importedCount, failures } = await importMusicDirectory(database, config.MUSIC_DIRECTORY, sourceDirectory);
    for (const failure of failures) console.error(failure);
    console.log(`Imported ${importedCount} audio files, ${failures.length} failed`);
    if (failures.length > 0) process.exitCode = 1;
  } finally {
    await database.destroy();
  }
}

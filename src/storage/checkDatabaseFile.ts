// The offsets are those of the database header: https://www.sqlite.org/fileformat.html
import { strFromU8 } from 'fflate';
import { UserError } from '../domain/userError';
import type { FileSystem } from '../services/FileSystem';
import { schema } from './schema';
import { listStoredFiles } from './storedFiles';

const SIGNATURE = 'SQLite format 3\0';
const HEADER_BYTE_COUNT = 100;
const PAGE_SIZE_OFFSET = 16;
const PAGE_COUNT_OFFSET = 28;
const USER_VERSION_OFFSET = 60;

async function getByteCount(fileSystem: FileSystem, path: string): Promise<number> {
  return (await fileSystem.hasPath(path)) ? fileSystem.getFileByteCount(path) : 0;
}

/** A new database would make every stored file unreferenced. */
async function assertEmptyLibrary(fileSystem: FileSystem): Promise<void> {
  if ((await listStoredFiles(fileSystem)).length > 0) throw new UserError('databaseDamaged');
}

/** Rejects a database that WatermelonDB would replace with an empty one: a newer, damaged or lost one. */
export async function checkDatabaseFile(fileSystem: FileSystem, [path, ...journalPaths]: string[]): Promise<void> {
  const byteCount = await getByteCount(fileSystem, path);
  if (byteCount === 0) return assertEmptyLibrary(fileSystem);

  const bytes = await fileSystem.readBytes(path, { offset: 0, byteCount: HEADER_BYTE_COUNT });
  if (byteCount < HEADER_BYTE_COUNT || !strFromU8(new Uint8Array(bytes), true).startsWith(SIGNATURE))
    throw new UserError('databaseDamaged');
  // The rest of the header is out of date until SQLite has applied the journal.
  for (const journalPath of journalPaths) if ((await getByteCount(fileSystem, journalPath)) > 0) return;

  const header = new DataView(bytes);
  if (byteCount < header.getUint16(PAGE_SIZE_OFFSET) * header.getUint32(PAGE_COUNT_OFFSET))
    throw new UserError('databaseDamaged');
  const version = header.getUint32(USER_VERSION_OFFSET);
  if (version > schema.version) throw new UserError('databaseTooNew');
  if (version === 0) await assertEmptyLibrary(fileSystem);
}

import { Database } from '@nozbe/watermelondb';
import { UserError } from '../domain/userError';
import type { Services } from '../services/Services';
import { checkDatabaseFile } from './checkDatabaseFile';
import { getBaseName, getDocumentPath } from './files';
import { EditStackModel } from './models/EditStackModel';
import { ExportJobModel } from './models/ExportJobModel';
import { FileReferenceModel } from './models/FileReferenceModel';
import { FolderModel } from './models/FolderModel';
import { GradePresetModel } from './models/GradePresetModel';
import { ProjectModel } from './models/ProjectModel';
import { UserLutModel } from './models/UserLutModel';
import { migrations, schema } from './schema';

type DatabaseServices = Pick<Services, 'databaseDriver' | 'fileSystem'>;

const MODEL_CLASSES = [
  EditStackModel,
  ExportJobModel,
  GradePresetModel,
  FileReferenceModel,
  FolderModel,
  ProjectModel,
  UserLutModel,
];

/** Holds, as one uint32, the newest schema version that has opened the database. */
const VERSION_FILE_NAME = 'database-version';

async function backUpDatabase({ databaseDriver, fileSystem }: DatabaseServices, version: number): Promise<void> {
  const backupDirectory = getDocumentPath(fileSystem, `backups/schema-${version}`);
  await fileSystem.deletePath(backupDirectory);
  await fileSystem.createDirectory(backupDirectory);
  for (const path of databaseDriver.filePaths) {
    if (await fileSystem.hasPath(path)) await fileSystem.copyFile(path, `${backupDirectory}/${getBaseName(path)}`);
  }
}

/**
 * Opens the database, after copying it if it needs a migration. Rejects with `databaseTooNew` or
 * `databaseDamaged`, and changes nothing, in the cases in which WatermelonDB would erase it.
 */
export async function openDatabase(services: DatabaseServices): Promise<Database> {
  const { databaseDriver, fileSystem } = services;
  const versionPath = getDocumentPath(fileSystem, VERSION_FILE_NAME);
  const isFirstLaunch = !(await fileSystem.hasPath(versionPath));
  const storedVersion = isFirstLaunch ? 0 : new Uint32Array(await fileSystem.readBytes(versionPath))[0];
  if (storedVersion > schema.version) throw new UserError('databaseTooNew');
  if (databaseDriver.filePaths.length > 0) await checkDatabaseFile(fileSystem, databaseDriver.filePaths);
  if (storedVersion !== schema.version) {
    if (!isFirstLaunch) await backUpDatabase(services, storedVersion);
    await fileSystem.createDirectory(fileSystem.documentsDirectory);
    await fileSystem.writeBytes(versionPath, Uint32Array.of(schema.version).buffer);
  }
  return new Database({ adapter: await databaseDriver.openAdapter(schema, migrations), modelClasses: MODEL_CLASSES });
}

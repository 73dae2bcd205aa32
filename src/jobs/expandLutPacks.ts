import { checkCubeByteCount } from '../domain/lut/parseCube';
import { getNameFromFileName } from '../domain/name';
import { getErrorMessage, UserError } from '../domain/userError';
import { listZipEntries, readZipEntry, type ZipEntry } from '../domain/zipArchive';
import type { FileSystem } from '../services/FileSystem';
import type { PickedFile } from '../services/PickedFile';
import { runWithTemporaryPath } from '../storage/files';

const MAX_ENTRY_COUNT = 1000;
const MAX_ARCHIVE_MEGABYTES = 128;
const MAX_EXPANDED_MEGABYTES = 512;
const MEGABYTE = 2 ** 20;

/** A .cube file, with the name of the collection that it belongs to. */
export interface LutFile extends PickedFile {
  packName?: string;
}

function throwTooLarge(): never {
  throw new UserError('packTooLarge', {
    entryCount: MAX_ENTRY_COUNT,
    archiveMegabytes: MAX_ARCHIVE_MEGABYTES,
    expandedMegabytes: MAX_EXPANDED_MEGABYTES,
  });
}

/** Windows PowerShell writes backslashes into entry names. */
function splitEntryName(entryName: string): { fileName: string; directoryName: string | undefined } {
  const [fileName, directoryName] = entryName.split(/[/\\]/).reverse();
  return { fileName, directoryName };
}

/** Packs repeat each LUT in a directory per camera, such as S-Log3. The directory then becomes part of the name. */
function getDistinctFileName(entryName: string, fileNames: string[]): string {
  const { fileName, directoryName } = splitEntryName(entryName);
  const isRepeated = fileNames.indexOf(fileName) !== fileNames.lastIndexOf(fileName);
  return isRepeated && directoryName ? `${getNameFromFileName(fileName)} (${directoryName}).cube` : fileName;
}

/** Reads only the archive's directory. Hidden files, such as the resource forks that macOS adds, are left out. */
function listCubeEntries(archive: ArrayBuffer): ZipEntry[] {
  let entries: ZipEntry[];
  try {
    entries = listZipEntries(archive, MAX_ENTRY_COUNT + 1);
  } catch (error) {
    throw new UserError('fileUnreadable', { cause: getErrorMessage(error) });
  }
  if (entries.length > MAX_ENTRY_COUNT) throwTooLarge();
  const cubeEntries = entries.filter(({ name }) => /^[^.].*\.cube$/i.test(splitEntryName(name).fileName));
  if (cubeEntries.length === 0) throw new UserError('packEmpty');
  if (cubeEntries.reduce((sum, entry) => sum + entry.byteCount, 0) > MAX_EXPANDED_MEGABYTES * MEGABYTE) throwTooLarge();
  return cubeEntries;
}

async function openZip(fileSystem: FileSystem, file: PickedFile): Promise<LutFile[]> {
  const archive = await runWithTemporaryPath(fileSystem, async (path) => {
    await file.copyTo(path);
    if ((await fileSystem.getFileByteCount(path)) > MAX_ARCHIVE_MEGABYTES * MEGABYTE) throwTooLarge();
    return fileSystem.readBytes(path);
  });
  const entries = listCubeEntries(archive);
  const fileNames = entries.map(({ name }) => splitEntryName(name).fileName);
  return entries.map((entry) => ({
    name: getDistinctFileName(entry.name, fileNames),
    packName: getNameFromFileName(file.name),
    async copyTo(path) {
      checkCubeByteCount(entry.byteCount);
      await fileSystem.writeBytes(path, await readZipEntry(archive, entry));
    },
  }));
}

/** Returns the leading words that all of `files` share, or else the name of the first one. */
function getCommonName(files: PickedFile[]): string {
  const [firstWords, ...otherNames] = files.map(({ name }) => getNameFromFileName(name).split(/[\s_-]+/));
  const commonCount = firstWords.findIndex((word, index) => otherNames.some((words) => words[index] !== word));
  return firstWords.slice(0, commonCount > 0 ? commonCount : undefined).join(' ');
}

/** Returns the .cube files of a selection. Each ZIP is one pack, and so are several loose files. */
export async function expandLutPacks(fileSystem: FileSystem, files: PickedFile[]): Promise<LutFile[]> {
  const isZip = ({ name }: PickedFile) => name.toLowerCase().endsWith('.zip');
  const looseFiles = files.filter((file) => !isZip(file));
  const packName = looseFiles.length > 1 ? getCommonName(looseFiles) : undefined;
  const lutFiles: LutFile[] = looseFiles.map((file) => ({ ...file, packName }));
  for (const file of files.filter(isZip)) {
    try {
      lutFiles.push(...(await openZip(fileSystem, file)));
    } catch (error) {
      // An unreadable archive appears in the import's report like any other failed file.
      lutFiles.push({ name: file.name, copyTo: () => Promise.reject(error as Error) });
    }
  }
  return lutFiles;
}

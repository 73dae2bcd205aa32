import { createHash } from 'node:crypto';
import { existsSync, statSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import type { FileSystem } from '../../src/services/FileSystem';

const ASSETS_DIRECTORY = path.join(__dirname, '../../assets');

async function readBytes(filePath: string, range?: { offset: number; byteCount: number }) {
  const bytes = await fs.readFile(filePath);
  return new Uint8Array(range ? bytes.subarray(range.offset, range.offset + range.byteCount) : bytes).buffer;
}

export function createNodeFileSystem(rootDirectory: string): FileSystem {
  return {
    documentsDirectory: `${rootDirectory}/documents`,
    cacheDirectory: `${rootDirectory}/cache`,
    readBytes,
    readText: (filePath) => fs.readFile(filePath, 'utf8'),
    readBundledBytes: (assetPath) => readBytes(path.join(ASSETS_DIRECTORY, assetPath)),
    writeBytes: (filePath, bytes) => fs.writeFile(filePath, new Uint8Array(bytes)),
    copyFile: (sourcePath, destinationPath) => fs.copyFile(sourcePath, destinationPath, fs.constants.COPYFILE_EXCL),
    // Like iOS, and unlike `rename`, this refuses to replace the destination.
    moveFile: (sourcePath, destinationPath) => fs.link(sourcePath, destinationPath).then(() => fs.unlink(sourcePath)),
    createDirectory: (directory) => fs.mkdir(directory, { recursive: true }).then(() => undefined),
    listDirectory: (directory) => fs.readdir(directory),
    listEntries: async (directory) =>
      (await fs.readdir(directory)).map((name) => {
        const stats = statSync(path.join(directory, name));
        return { name, isDirectory: stats.isDirectory(), byteCount: stats.size };
      }),
    deletePath: (filePath) => fs.rm(filePath, { recursive: true, force: true }),
    hasPath: async (filePath) => existsSync(filePath),
    getFileByteCount: async (filePath) => (await fs.stat(filePath)).size,
    getFileHash: async (filePath) =>
      createHash('sha256')
        .update(await fs.readFile(filePath))
        .digest('hex'),
    getFreeByteCount: async () => 10e9,
    getDisplayUri: async (filePath) => `file://${filePath}`,
  };
}

/** Returns the paths of all files under `directory`, relative to it. */
export async function listFiles(directory: string) {
  if (!existsSync(directory)) return [];
  const entries = await fs.readdir(directory, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(directory, path.join(entry.parentPath, entry.name)));
}

import type { FileSystem } from '../../src/services/FileSystem';
import { getBaseName } from '../../src/storage/files';
import { fetchFile } from './fetchFile';

interface MovableFileHandle extends FileSystemFileHandle {
  move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
}

async function getDirectory(path: string, options?: FileSystemGetDirectoryOptions): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of path.split('/').filter(Boolean)) directory = await directory.getDirectoryHandle(name, options);
  return directory;
}

function getParentDirectory(path: string): Promise<FileSystemDirectoryHandle> {
  return getDirectory(path.slice(0, path.lastIndexOf('/')));
}

async function getFileHandle(path: string, options?: FileSystemGetFileOptions): Promise<MovableFileHandle> {
  return (await (await getParentDirectory(path)).getFileHandle(getBaseName(path), options)) as MovableFileHandle;
}

export async function readFile(path: string): Promise<File> {
  return (await getFileHandle(path)).getFile();
}

export async function writeFile(path: string, content: Blob | ArrayBuffer): Promise<void> {
  const stream = await (await getFileHandle(path, { create: true })).createWritable();
  await stream.write(content);
  await stream.close();
}

async function hasPath(path: string): Promise<boolean> {
  try {
    await getFileHandle(path);
    return true;
  } catch (error) {
    const errorName = error instanceof DOMException && error.name;
    if (errorName === 'NotFoundError') return false;
    // The path names a directory.
    if (errorName === 'TypeMismatchError') return true;
    throw error;
  }
}

/** The app's files, in the browser's origin private file system. */
export const browserFileSystem: FileSystem = {
  documentsDirectory: '/documents',
  cacheDirectory: '/cache',
  async readBytes(path, range) {
    const file = await readFile(path);
    return (range ? file.slice(range.offset, range.offset + range.byteCount) : file).arrayBuffer();
  },
  readText: async (path) => (await readFile(path)).text(),
  readBundledBytes: async (assetPath) => (await fetchFile(`/bundled/${assetPath}`)).arrayBuffer(),
  writeBytes: writeFile,
  copyFile: async (sourcePath, destinationPath) => writeFile(destinationPath, await readFile(sourcePath)),
  async moveFile(sourcePath, destinationPath) {
    await (
      await getFileHandle(sourcePath)
    ).move(await getParentDirectory(destinationPath), getBaseName(destinationPath));
  },
  async createDirectory(path) {
    await getDirectory(path, { create: true });
  },
  listDirectory: async (path) => Array.fromAsync((await getDirectory(path)).keys()),
  listEntries: async (path) =>
    Array.fromAsync((await getDirectory(path)).values(), async (handle) => ({
      name: handle.name,
      isDirectory: handle.kind === 'directory',
      byteCount: handle instanceof FileSystemFileHandle ? (await handle.getFile()).size : 0,
    })),
  async deletePath(path) {
    if (await hasPath(path)) await (await getParentDirectory(path)).removeEntry(getBaseName(path), { recursive: true });
  },
  hasPath,
  getFileByteCount: async (path) => (await readFile(path)).size,
  async getFileHash(path) {
    const digest = await crypto.subtle.digest('SHA-256', await (await readFile(path)).arrayBuffer());
    return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
  async getFreeByteCount() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  getDisplayUri: async (path) => URL.createObjectURL(await readFile(path)),
};

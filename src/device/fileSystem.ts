import type * as NativeFs from '@dr.pogodin/react-native-fs';
import type { PlatformFiles } from '../../modules/image-codec/src/PlatformFiles.nitro';
import type { FileSystem } from '../services/FileSystem';

const FILE_SCHEME = 'file://';

export function toFileUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** Returns the path of a file URI. An Android content URI, which `copyFile` also reads, is returned unchanged. */
export function toReadablePath(uri: string): string {
  return uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri;
}

export function createFileSystem(nativeFs: typeof NativeFs, files: PlatformFiles): FileSystem {
  return {
    documentsDirectory: nativeFs.DocumentDirectoryPath,
    cacheDirectory: nativeFs.CachesDirectoryPath,
    readBytes: (path, range) => files.readBytes(path, range),
    readText: (path) => files.readText(path),
    readBundledBytes: (assetPath) => files.readBundledBytes(assetPath),
    writeBytes: (path, bytes) => files.writeBytes(path, bytes),
    copyFile: (sourcePath, destinationPath) => files.copyFile(sourcePath, destinationPath),
    moveFile: nativeFs.moveFile,
    createDirectory: nativeFs.mkdir,
    listDirectory: nativeFs.readdir,
    async listEntries(path) {
      const entries = await nativeFs.readDir(path);
      return entries.map((entry) => ({ name: entry.name, isDirectory: entry.isDirectory(), byteCount: entry.size }));
    },
    async deletePath(path) {
      if (await nativeFs.exists(path)) await nativeFs.unlink(path);
    },
    hasPath: nativeFs.exists,
    getFileByteCount: async (path) => (await nativeFs.stat(path)).size,
    getFileHash: (path) => nativeFs.hash(path, 'sha256'),
    getFreeByteCount: () => files.getFreeByteCount(),
    getDisplayUri: (path) => Promise.resolve(toFileUri(path)),
  };
}

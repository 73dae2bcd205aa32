/** The app's private files. Paths are absolute and have no URI scheme. */
export interface FileSystem {
  /** Persistent storage. Its location can change between launches. */
  readonly documentsDirectory: string;
  /** Storage that the system or the user may clear at any time. */
  readonly cacheDirectory: string;
  /** Reads the file, or at most `byteCount` bytes of it from `offset`. */
  readBytes(path: string, range?: { offset: number; byteCount: number }): Promise<ArrayBuffer>;
  /** Reads the file as UTF-8. Invalid sequences become replacement characters. */
  readText(path: string): Promise<string>;
  /** Reads a file that ships with the app, by its path under the repository's `assets` directory. */
  readBundledBytes(assetPath: string): Promise<ArrayBuffer>;
  /** Creates or atomically replaces the file. Its directory must exist. */
  writeBytes(path: string, bytes: ArrayBuffer): Promise<void>;
  /** `destinationPath` must not exist. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** `destinationPath` must not exist. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Creates the directory and its missing parents. */
  createDirectory(path: string): Promise<void>;
  /** Returns the names of the directory's entries. */
  listDirectory(path: string): Promise<string[]>;
  /** Like `listDirectory`, with details. The `byteCount` of a directory has no meaning. */
  listEntries(path: string): Promise<{ name: string; isDirectory: boolean; byteCount: number }[]>;
  /** Deletes a file, or a directory with its contents. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  hasPath(path: string): Promise<boolean>;
  getFileByteCount(path: string): Promise<number>;
  /** Returns the SHA-256 digest of the file's content in hexadecimal. */
  getFileHash(path: string): Promise<string>;
  getFreeByteCount(): Promise<number>;
  /** Returns a URI from which `<Image>` can load the file. */
  getDisplayUri(path: string): Promise<string>;
}

export interface DownloadOptions {
  signal: AbortSignal;
  onProgress: (receivedByteCount: number) => void;
}

export interface Downloader {
  /**
   * Writes the response to `path`, whose directory must exist. Resolves with the file's SHA-256 in lowercase
   * hexadecimal, or with null if the status is not 200. Rejects if the connection fails.
   */
  downloadFile(url: string, path: string, options: DownloadOptions): Promise<string | null>;
}

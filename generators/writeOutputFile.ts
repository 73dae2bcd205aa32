import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Replaces the file atomically, because the development server may be serving it. */
export async function writeOutputFile(filePath: string, content: Uint8Array | string): Promise<void> {
  const temporaryPath = `${filePath}.${process.pid}.partial`;
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(temporaryPath, content);
  await rename(temporaryPath, filePath);
}

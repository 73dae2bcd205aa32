import type { TaskOptions } from '../domain/async';
import type { PickedFile } from '../services/PickedFile';

/** Reports a file that was skipped because the Library already holds its content. */
export class DuplicateFileError extends Error {
  constructor() {
    super('The file is already imported');
  }
}

export interface ImportResult<Item> {
  items: Item[];
  duplicateCount: number;
  failures: { fileName: string; error: unknown }[];
}

/** Imports `files` in order. A failure affects only its own file, and cancellation keeps the finished ones. */
export async function importFiles<Item>(
  files: PickedFile[],
  importFile: (file: PickedFile) => Promise<Item>,
  { signal, onProgress }: TaskOptions = {},
): Promise<ImportResult<Item>> {
  const result: ImportResult<Item> = { items: [], duplicateCount: 0, failures: [] };
  for (const [index, file] of files.entries()) {
    if (signal?.aborted) break;
    try {
      result.items.push(await importFile(file));
    } catch (error) {
      if (error instanceof DuplicateFileError) result.duplicateCount++;
      else result.failures.push({ fileName: file.name, error });
    }
    onProgress?.((index + 1) / files.length);
  }
  return result;
}

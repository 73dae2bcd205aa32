import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getErrorMessage } from '../../src/domain/userError';

const DOWNLOAD_TIMEOUT_MS = 300_000;

interface ModelEntry {
  fileName: string;
  url: string;
  sha256: string;
}

async function downloadModel({ url, sha256 }: ModelEntry, outputPath: string): Promise<void> {
  const response = await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  const bytes = Buffer.from(await response.arrayBuffer());
  const digest = createHash('sha256').update(bytes).digest('hex');
  if (digest !== sha256) throw new Error(`Expected SHA-256 ${sha256}, received ${digest}`);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(`${outputPath}.partial`, bytes);
  await rename(`${outputPath}.partial`, outputPath);
}

/** Downloads and verifies the models that `modelsDirectory` lacks. The error names each one that is still missing. */
export async function downloadMissingModels(manifest: ModelEntry[], modelsDirectory: string): Promise<void> {
  const failures: string[] = [];
  for (const entry of manifest) {
    const outputPath = path.join(modelsDirectory, entry.fileName);
    if (existsSync(outputPath)) continue;
    await downloadModel(entry, outputPath).catch((error: unknown) =>
      failures.push(`The model ${outputPath} is missing, and its download failed: ${getErrorMessage(error)}`),
    );
  }
  if (failures.length > 0) throw new Error(failures.join('\n'));
}

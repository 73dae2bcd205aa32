import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { ASSETS_PREFIX, MANIFEST_FILE_NAME, type ManifestEntry } from '@color-grading/contract';
import type { Asset } from '../src/domain/asset';
import type { AssetDefinition } from './AssetGenerator';
import { ASSET_GENERATORS } from './assetGenerators';
import { writeOutputFile } from './writeOutputFile';

/** Maps each asset's id to the hash of the sources from which its file was rendered. The server hides dotfiles. */
const SOURCE_HASHES_FILE_NAME = '.source-hashes.json';

type SourceHashes = Partial<Record<string, string>>;

async function hashDirectories(directories: string[]): Promise<string> {
  const hash = createHash('sha256');
  for (const directory of directories) {
    const entries = await readdir(directory, { recursive: true, withFileTypes: true });
    const filePaths = entries.filter((entry) => entry.isFile()).map((entry) => path.join(entry.parentPath, entry.name));
    for (const filePath of filePaths.sort()) hash.update(await readFile(filePath));
  }
  return hash.digest('hex');
}

async function listDefinitions(assetIds?: string[]): Promise<(AssetDefinition & { sourceHash: string })[]> {
  const definitions = [];
  for (const generator of ASSET_GENERATORS) {
    const sourceHash = await hashDirectories(generator.sourceDirectories);
    definitions.push(...generator.listAssets().map((definition) => ({ ...definition, sourceHash })));
  }
  return definitions.filter(({ asset }) => assetIds?.includes(asset.id) ?? true);
}

function createManifestEntry(
  { id, kind, category, path: assetPath, premium }: Asset,
  bytes: Uint8Array,
): ManifestEntry {
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  return { id, kind, category, path: `${ASSETS_PREFIX}/${assetPath}`, premium, sha256, byteCount: bytes.length };
}

/**
 * Writes the server's files and manifest for `assetIds`, or for every asset, and resolves with the number of files that
 * it had to render. The manifest grows as files are finished, so a server can use the directory in the meantime.
 */
export async function generateServerAssets(outputDirectory: string, assetIds?: string[]): Promise<number> {
  const resolvePath = (relativePath: string) => path.join(outputDirectory, relativePath);
  const hashesPath = resolvePath(SOURCE_HASHES_FILE_NAME);
  const sourceHashes = existsSync(hashesPath) ? (JSON.parse(await readFile(hashesPath, 'utf8')) as SourceHashes) : {};
  const entries: ManifestEntry[] = [];

  function writeManifest(): Promise<void> {
    entries.sort((first, second) => first.id.localeCompare(second.id, 'en'));
    return writeOutputFile(resolvePath(MANIFEST_FILE_NAME), JSON.stringify({ assets: entries }));
  }

  const outdatedDefinitions = [];
  for (const definition of await listDefinitions(assetIds)) {
    const { asset, sourceHash } = definition;
    const isCurrent = sourceHashes[asset.id] === sourceHash && existsSync(resolvePath(asset.path));
    if (isCurrent) entries.push(createManifestEntry(asset, await readFile(resolvePath(asset.path))));
    else outdatedDefinitions.push(definition);
  }
  await writeManifest();

  for (const { asset, renderFile, sourceHash } of outdatedDefinitions) {
    const bytes = await renderFile();
    await writeOutputFile(resolvePath(asset.path), bytes);
    sourceHashes[asset.id] = sourceHash;
    await writeOutputFile(hashesPath, JSON.stringify(sourceHashes));
    entries.push(createManifestEntry(asset, bytes));
    await writeManifest();
  }
  return outdatedDefinitions.length;
}

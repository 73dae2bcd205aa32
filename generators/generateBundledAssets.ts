import path from 'node:path';
import { listAllAssets } from './assetGenerators';
import { writeOutputFile } from './writeOutputFile';

/** Writes what ships in the app: the catalog and the thumbnails of all assets, and the files of the bundled ones. */
export async function generateBundledAssets(outputDirectory: string): Promise<void> {
  const definitions = listAllAssets();
  for (const { asset, renderFile, renderThumbnail } of definitions) {
    if (asset.isBundled) await writeOutputFile(path.join(outputDirectory, asset.path), await renderFile());
    if (asset.thumbnailPath && renderThumbnail) {
      await writeOutputFile(path.join(outputDirectory, asset.thumbnailPath), await renderThumbnail());
    }
  }
  const catalogLines = definitions.map(({ asset }) => `  ${JSON.stringify(asset)}`);
  await writeOutputFile(path.join(outputDirectory, 'catalog.json'), `[\n${catalogLines.join(',\n')}\n]\n`);
}

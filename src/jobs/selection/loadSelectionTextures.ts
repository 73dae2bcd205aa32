import type { SkImage } from '@shopify/react-native-skia';
import type { Selection } from '../../domain/editStack/selection';
import { getAtlasSize, readAtlasPixels, readLayout } from '../../domain/segmentation/segmentationFile';
import type { RenderResources } from '../../render/frame';
import { createRasterImage } from '../../render/image';
import { packPaints, PAINTS_PER_ATLAS } from '../../render/selection/paint';
import type { Segmentation, SelectionTextures } from '../../render/selection/selectionTextures';
import { readEditFile } from '../../storage/editFiles';
import type { AppServices } from '../AppServices';

function loadSegmentation({ fileSystem, segmentationCache }: AppServices, path: string): Promise<Segmentation> {
  return segmentationCache.getOrLoad(path, async () => {
    const file = await readEditFile(fileSystem, path);
    const layout = readLayout(file);
    return { layout, atlas: createRasterImage(readAtlasPixels(file), getAtlasSize(layout), 'rgbaF16') };
  });
}

function loadPaintAtlas({ backgroundRuntime, fileSystem, paintCache }: AppServices, paths: string[]): Promise<SkImage> {
  return paintCache.getOrLoad(paths.join(), async () => {
    const paintFiles = await Promise.all(paths.map((path) => readEditFile(fileSystem, path)));
    const { pixels, size } = await backgroundRuntime.runWorklet(packPaints, paintFiles);
    return createRasterImage(pixels, size, 'rgba8');
  });
}

/** Loads the files of `selections` into as few textures as possible, because a Metal shader has only 16 samplers. */
export async function loadSelectionTextures(
  services: AppServices,
  selections: Selection[],
): Promise<RenderResources['selections']> {
  const paintPaths = selections.map(({ paintUri }) => paintUri).filter((path) => path !== null);
  const texturesById: RenderResources['selections'] = {};
  for (const { id, bitmapUri, paintUri } of selections) {
    const textures: SelectionTextures = {};
    if (bitmapUri !== null) {
      const atlasIndex = selections.findIndex((selection) => selection.bitmapUri === bitmapUri);
      textures.segmentation = { ...(await loadSegmentation(services, bitmapUri)), atlasIndex };
    }
    if (paintUri !== null) {
      const paintIndex = paintPaths.indexOf(paintUri);
      const atlasIndex = Math.floor(paintIndex / PAINTS_PER_ATLAS);
      const atlasPaths = paintPaths.slice(atlasIndex * PAINTS_PER_ATLAS, (atlasIndex + 1) * PAINTS_PER_ATLAS);
      const atlas = await loadPaintAtlas(services, atlasPaths);
      textures.paint = { atlas, atlasIndex, channelIndex: paintIndex % PAINTS_PER_ATLAS };
    }
    texturesById[id] = textures;
  }
  return texturesById;
}

import { limitLongEdge, toFractionRect, type Size } from '../../domain/geometry';
import type { RawSource } from '../../domain/raw/rawSource';
import type { SourceImage } from '../../render/frame';
import { createRasterImage } from '../../render/image';
import type { SourceRegion } from '../../render/sourceRegion';
import type { RawReader } from '../../services/RawDecoder';
import { getDocumentPath, getFileCacheDirectory } from '../../storage/files';
import type { AppServices } from '../AppServices';

/** The long edges of the cached decodes: one for thumbnails and one for editing. */
const REDUCED_EDGES = [576, 2048];

/** Returns a `SourceReader` that serves small scales from cached decodes, and opens the RAW file only if it must. */
export function createRawSourceReader({ fileSystem, rawDecoder }: AppServices, rawUri: string, raw: RawSource) {
  let reader: RawReader | undefined;

  async function decodeRegion({ scaledSize, region }: SourceRegion): Promise<ArrayBuffer> {
    reader ??= await rawDecoder.openReader(getDocumentPath(fileSystem, rawUri));
    return reader.decodeRegion(scaledSize, region, raw.gain);
  }

  function toSourceImage(pixels: ArrayBuffer, { scaledSize, region }: SourceRegion): SourceImage {
    const image = createRasterImage(pixels, region, 'rgbaF16');
    return { image, bounds: toFractionRect(region, scaledSize), sourceSize: raw.size, encoding: 'linear' };
  }

  async function readReducedImage(scaledSize: Size): Promise<SourceImage> {
    const wholeImage = { scaledSize, region: { x: 0, y: 0, ...scaledSize } };
    const directory = getFileCacheDirectory(fileSystem, rawUri);
    const path = `${directory}/${scaledSize.width}x${scaledSize.height}.f16`;
    if (await fileSystem.hasPath(path)) return toSourceImage(await fileSystem.readBytes(path), wholeImage);
    const pixels = await decodeRegion(wholeImage);
    await fileSystem.createDirectory(directory);
    await fileSystem.writeBytes(path, pixels);
    return toSourceImage(pixels, wholeImage);
  }

  return {
    async readRegion(sourceRegion: SourceRegion): Promise<SourceImage> {
      const reducedSize = REDUCED_EDGES.map((edge) => limitLongEdge(raw.size, edge)).find(
        ({ width }) => width >= sourceRegion.scaledSize.width,
      );
      return reducedSize
        ? readReducedImage(reducedSize)
        : toSourceImage(await decodeRegion(sourceRegion), sourceRegion);
    },
    close: () => reader?.close(),
  };
}

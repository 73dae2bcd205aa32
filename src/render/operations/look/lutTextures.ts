import { createId } from '../../../domain/id';
import { decodeLutFile, type LutAtlas } from '../../../domain/lut/lutFile';
import type { LookTextures, LutTexture } from '../../frame';
import { createRasterImage } from '../../image';

function createLutTexture({ texels, atlasSize, ...layout }: LutAtlas): LutTexture {
  return { ...layout, atlas: createRasterImage(texels, atlasSize, 'rgbaF16') };
}

export function createLutTextures(lutFileBytes: ArrayBuffer): LookTextures {
  const { shaper, cube } = decodeLutFile(lutFileBytes);
  return { id: createId(), shaper: shaper && createLutTexture(shaper), cube: cube && createLutTexture(cube) };
}

import type { Lut } from '../../../domain/lut/lut';
import { decodeLutFile, type LutAtlas } from '../../../domain/lut/lutFile';
import type { LutTexture } from '../../frame';
import { createRasterImage } from '../../image';

function createLutTexture({ texels, atlasSize, ...layout }: LutAtlas): LutTexture {
  return { ...layout, atlas: createRasterImage(texels, atlasSize, 'rgbaF16') };
}

export function createLutTextures(lutFileBytes: ArrayBuffer): Lut<LutTexture> {
  const { shaper, cube } = decodeLutFile(lutFileBytes);
  return { shaper: shaper && createLutTexture(shaper), cube: cube && createLutTexture(cube) };
}

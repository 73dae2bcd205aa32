import type { OverlayDefaults } from '../../src/domain/layers/layerAssets';
import type { Random } from './Random';

/** Returns the RGB or straight RGBA color, from 0 to 1, at a point of the unit square. */
export type Shader = (x: number, y: number) => readonly number[];

/** A shader, SVG elements, or the elements over the shader. Both use the unit square, so they render at any size. */
export type Artwork = Shader | string | [Shader, string];

/** The overlays of one category. */
export interface OverlaySet extends OverlayDefaults {
  variantCount: number;
  /** Marks designs without fine detail, which are sampled at half the resolution and interpolated. */
  isSmooth?: boolean;
  /** Magnifies the thumbnails of fine textures. */
  thumbnailZoom?: number;
  /** By name. The first variants of the first two are free. */
  designs: Record<string, (random: Random) => Artwork>;
}

import { createHash } from 'node:crypto';
import type { Sharp } from 'sharp';
import { OVERLAY_CATEGORIES, type OverlayCategory } from '../../src/domain/layers/layerAssets';
import type { AssetDefinition, AssetGenerator } from '../AssetGenerator';
import * as overlaySets from './categories';
import { Random } from './Random';
import { renderArtwork } from './renderArtwork';
import seeds from './seeds.json';

const OVERLAY_EDGE = 2048;
const THUMBNAIL_EDGE = 192;
const FREE_OVERLAY_COUNT = 2;

/** By id. Another seed replaces an overlay that looks poor or resembles another one. */
const SEEDS: Partial<Record<string, number>> = seeds;

interface OverlayDefinition extends AssetDefinition {
  renderImage: (edge: number) => Promise<Sharp>;
}

/** Neighboring overlays have different designs: all first variants precede all second ones. */
function defineOverlay(category: OverlayCategory, index: number): OverlayDefinition {
  const overlaySet = overlaySets[category];
  const { blendMode, fit, isSmooth, thumbnailZoom = 1 } = overlaySet;
  const designs = Object.entries(overlaySet.designs);
  const [designName, createArtwork] = designs[index % designs.length];
  const variantIndex = Math.floor(index / designs.length);
  const id = `${category}/${category}_${String(index + 1).padStart(2, '0')}`;
  const isFree = index < FREE_OVERLAY_COUNT;

  function renderImage(edge: number): Promise<Sharp> {
    const seed = createHash('sha256')
      .update(`${id} ${SEEDS[id] ?? 0}`)
      .digest()
      .readUInt32LE();
    return renderArtwork(createArtwork(new Random(seed, variantIndex)), overlaySet, edge);
  }

  return {
    asset: {
      id,
      kind: 'overlay',
      category,
      name: `${designName} ${variantIndex + 1}`,
      path: `overlays/${id}.webp`,
      thumbnailPath: `thumbnails/overlays/${id}.webp`,
      premium: !isFree,
      isBundled: isFree,
      overlay: { blendMode, fit },
    },
    renderImage,
    renderFile: async () =>
      (await renderImage(OVERLAY_EDGE)).webp({ quality: isSmooth ? 96 : 85, effort: 2 }).toBuffer(),
    async renderThumbnail() {
      const image = await renderImage(THUMBNAIL_EDGE * thumbnailZoom);
      const top = THUMBNAIL_EDGE * (thumbnailZoom - 1);
      return image.extract({ left: 0, top, width: THUMBNAIL_EDGE, height: THUMBNAIL_EDGE }).webp().toBuffer();
    },
  };
}

export function listOverlays(): OverlayDefinition[] {
  return OVERLAY_CATEGORIES.flatMap((category) => {
    const { designs, variantCount } = overlaySets[category];
    return Array.from({ length: Object.keys(designs).length * variantCount }, (_value, index) =>
      defineOverlay(category, index),
    );
  });
}

export const overlayGenerator: AssetGenerator = {
  sourceDirectories: ['generators/overlays'],
  listAssets: listOverlays,
};

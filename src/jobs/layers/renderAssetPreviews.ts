import type { Asset } from '../../domain/asset';
import { NEUTRAL_EDIT_STACK, type EditStack } from '../../domain/editStack/editStack';
import { createOverlayLayer } from '../../domain/editStack/overlayLayer';
import type { TextLayer } from '../../domain/editStack/textLayer';
import type { Size } from '../../domain/geometry';
import { decodeImage } from '../../render/decodeImage';
import { NO_RENDER_RESOURCES, type Frame, type SourceImage } from '../../render/frame';
import { renderFontSample } from '../../render/layers/fontSample';
import { renderDataUri } from '../../render/offscreen';
import type { AppServices } from '../AppServices';
import { loadFont } from './loadLayerResources';

const OVERLAY_PREVIEW_SIZE = { width: 192, height: 192 };
/** A darker photo keeps added light visible in a small tile. */
const LIGHT_PREVIEW_EXPOSURE = -1.5;
const STICKER_PREVIEW_SCALE = 1.9;

export async function renderFontPreview(
  services: AppServices,
  layer: TextLayer,
  size: Size,
  signal: AbortSignal,
): Promise<string> {
  const font = await loadFont(services, layer.fontId);
  const renderUri = () => services.backgroundRuntime.runWorklet(renderFontSample, layer, font, size);
  return services.renderQueue.runTask('interactive', renderUri, signal);
}

/** Renders an overlay's bundled thumbnail over the central square of `source`, so it needs no download. */
export async function renderOverlayPreview(
  services: AppServices,
  { id, overlay, thumbnailPath }: Asset,
  source: SourceImage,
  conversion: Pick<EditStack, 'logTo709' | 'sourceOverride'>,
  signal: AbortSignal,
): Promise<string> {
  if (!overlay || !thumbnailPath) throw new Error(`The asset "${id}" is not an overlay`);
  const { blendMode, fit } = overlay;
  const image = decodeImage(await services.fileSystem.readBundledBytes(thumbnailPath), thumbnailPath);
  const layer = createOverlayLayer({
    assetId: id,
    blendMode,
    transform: { scale: fit === 'sticker' ? STICKER_PREVIEW_SCALE : 1 },
  });
  const { width, height } = source.sourceSize;
  const [w, h] = [Math.min(1, height / width), Math.min(1, width / height)];
  const frame: Frame = {
    size: OVERLAY_PREVIEW_SIZE,
    source,
    editStack: {
      ...NEUTRAL_EDIT_STACK,
      ...conversion,
      adjustments: { ...NEUTRAL_EDIT_STACK.adjustments, exposure: blendMode === 'screen' ? LIGHT_PREVIEW_EXPOSURE : 0 },
      crop: { ...NEUTRAL_EDIT_STACK.crop, x: (1 - w) / 2, y: (1 - h) / 2, w, h },
      layers: [layer],
    },
    resources: { ...NO_RENDER_RESOURCES, overlays: { [layer.id]: { image, fit } } },
  };
  const renderUri = () => services.backgroundRuntime.runWorklet(renderDataUri, frame);
  return services.renderQueue.runTask('interactive', renderUri, signal).finally(() => image.dispose());
}

import { FilterMode, MipmapMode, Skia, type SkCanvas, type SkShader } from '@shopify/react-native-skia';
import { isPatchLayer } from '../../../domain/editStack/patchLayer';
import {
  expandRect,
  getBoundingRect,
  intersectRects,
  scaleSize,
  toPixelRect,
  turnSize,
  type Size,
} from '../../../domain/geometry';
import type { Frame, SourceImage } from '../../frame';
import { renderDrawingPass } from '../../passes/pass';
import { getReductionMatrix } from '../../passes/reducedFrame';
import { createShader } from '../../shader';
import { SRGB_SKSL } from '../../sksl/color';
import { getSignalSksl } from '../source/sourceSignal';

const COMPOSITE_SKSL = `
half4 original = unpatchedImage.eval(position);
float2 point = (frameToPatches * float3(position, 1.0)).xy - patchesRect.xy;
half4 filled = patches.eval(point);
if (filled.a == 0.0 || clamp(point, float2(0.0), patchesRect.zw) != point) return original;
return half4(mix(original.rgb, decodeSignal(filled.rgb / filled.a), filled.a), 1.0);`;

/** Returns the size that the whole upright source has at the resolution of its image. */
function getDecodedSize({ image, bounds, rotationDegrees = 0 }: SourceImage): Size {
  'worklet';
  const { width, height } = turnSize({ width: image.width(), height: image.height() }, rotationDegrees);
  return scaleSize({ width: width / bounds.width, height: height / bounds.height }, 1);
}

/**
 * Returns `unpatchedImage`, the source in pixels of the frame, with the eraser's patches over it. They are drawn into one
 * pass, so any number of them takes one sampler.
 */
export function applyPatches(frame: Frame, unpatchedImage: SkShader): SkShader {
  'worklet';
  const layers = frame.editStack.layers.filter(isPatchLayer);
  if (layers.length === 0) return unpatchedImage;
  const bounds = intersectRects(getBoundingRect(layers.map((layer) => layer.bounds)), frame.source.bounds);
  if (!bounds) return unpatchedImage;
  const size = getDecodedSize(frame.source);
  const rect = expandRect(toPixelRect(bounds, size), 0);
  function drawPatches(canvas: SkCanvas): void {
    canvas.translate(-rect.x, -rect.y);
    for (const layer of layers) {
      const image = frame.resources.patches[layer.bitmapUri];
      if (!image) continue;
      const imageRect = Skia.XYWHRect(0, 0, image.width(), image.height());
      canvas.drawImageRectOptions(
        image,
        imageRect,
        toPixelRect(layer.bounds, size),
        FilterMode.Linear,
        MipmapMode.Linear,
      );
    }
  }
  const code = {
    uniforms: {
      frameToPatches: getReductionMatrix(frame, { size }),
      patchesRect: [rect.x, rect.y, rect.width, rect.height],
    },
    children: { unpatchedImage, patches: renderDrawingPass(drawPatches, rect, 'linear') },
    definitions: [SRGB_SKSL, getSignalSksl(frame.source)],
  };
  return createShader([code], COMPOSITE_SKSL);
}

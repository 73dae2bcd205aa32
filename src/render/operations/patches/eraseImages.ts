import { ImageFormat, Skia } from '@shopify/react-native-skia';
import type { Stroke } from '../../../domain/selection/stroke';
import { readSignalPixels, type SourceFrame } from '../../analysis/sourcePixels';
import { createRasterImage } from '../../image';
import { renderPixels } from '../../offscreen';
import { disposeAfterFrame, runInFrameScope } from '../../renderContext';
import { drawStroke } from '../../selection/drawStroke';
import type { SourceRegion } from '../../sourceRegion';

const JPEG_QUALITY = 95;

/** Returns a region of the source with its earlier patches, and the mask of `strokes`. Neither has any metadata. */
export function renderEraseRequest(
  frame: SourceFrame,
  { scaledSize, region }: SourceRegion,
  strokes: Stroke[],
): { imageBase64: string; maskBase64: string } {
  'worklet';
  return runInFrameScope(() => {
    const maskPixels = renderPixels(region, (canvas) => {
      for (const stroke of strokes) drawStroke(canvas, stroke, scaledSize);
    });
    const [image, mask] = [readSignalPixels(frame, scaledSize, region), maskPixels].map((pixels) =>
      disposeAfterFrame(createRasterImage(pixels, region, 'rgba8')),
    );
    return {
      imageBase64: image.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY),
      maskBase64: mask.encodeToBase64(ImageFormat.PNG),
    };
  });
}

/** Returns the server's patch as PNG bytes. Decoding it here keeps an unreadable patch out of the edit. */
export function decodePatch(patchBase64: string): ArrayBuffer {
  'worklet';
  return runInFrameScope(() => {
    const image = Skia.Image.MakeImageFromEncoded(disposeAfterFrame(Skia.Data.fromBase64(patchBase64)));
    if (!image) throw new Error('patchBase64 is not an image');
    return disposeAfterFrame(image).encodeToBytes(ImageFormat.PNG).slice().buffer;
  });
}

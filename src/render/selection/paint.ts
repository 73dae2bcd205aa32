import { ImageFormat, Skia, type SkCanvas } from '@shopify/react-native-skia';
import { limitLongEdge, type Point, type Size } from '../../domain/geometry';
import { floodFill } from '../../domain/selection/floodFill';
import type { Stroke } from '../../domain/selection/stroke';
import { readDisplayPixels, type SourceFrame } from '../analysis/sourcePixels';
import { decodeImage } from '../decodeImage';
import { createRasterImage, createStretchedShader } from '../image';
import { renderPixels } from '../offscreen';
import { disposeAfterFrame, runInFrameScope } from '../renderContext';
import { createShader, drawShader } from '../shader';
import { drawStroke, NEUTRAL_PAINT_COLOR } from './drawStroke';

/** An atlas holds one paint image in each of red, green and blue. */
export const PAINTS_PER_ATLAS = 3;

const PAINT_MAX_EDGE = 1536;
/**
 * PNG takes eight times as long to encode, and longer with every stroke. At this quality JPEG keeps flat areas exact,
 * and its error at an edge stops growing after a few generations.
 */
const PAINT_JPEG_QUALITY = 100;
export const WAND_MAX_EDGE = 1024;
const WAND_CODES_PER_TOLERANCE = 1.28;

/** A tap of the magic wand. `point` is a fraction of the source, and `tolerance` is from 0 to 100. */
export interface WandFill {
  point: Point;
  tolerance: number;
  isErasing: boolean;
}

/** Returns the paint image `paintFile`, or a neutral one, with what `draw` adds. */
export function updatePaint(
  paintFile: ArrayBuffer | null,
  sourceSize: Size,
  draw: (canvas: SkCanvas, size: Size) => void,
): ArrayBuffer {
  'worklet';
  const size = limitLongEdge(sourceSize, PAINT_MAX_EDGE);
  return runInFrameScope(() => {
    const pixels = renderPixels({ x: 0, y: 0, ...size }, (canvas) => {
      if (paintFile)
        drawShader(canvas, createStretchedShader(disposeAfterFrame(decodeImage(paintFile, 'paint')), size), size);
      else canvas.clear(Skia.Color(NEUTRAL_PAINT_COLOR));
      draw(canvas, size);
    });
    const image = disposeAfterFrame(createRasterImage(pixels, size, 'rgba8'));
    return image.encodeToBytes(ImageFormat.JPEG, PAINT_JPEG_QUALITY).slice().buffer;
  });
}

/** Returns the paint image `paintFile` with `stroke` added. Only pixels are kept, so earlier strokes cost nothing. */
export function paintStroke(paintFile: ArrayBuffer | null, sourceSize: Size, stroke: Stroke): ArrayBuffer {
  'worklet';
  return updatePaint(paintFile, sourceSize, (canvas, size) => drawStroke(canvas, stroke, size));
}

/** Returns the paint image `paintFile` with the area of similar color around a point added or removed. */
export function paintWandFill(paintFile: ArrayBuffer | null, frame: SourceFrame, fill: WandFill): ArrayBuffer {
  'worklet';
  const { sourceSize } = frame.source;
  const areaSize = limitLongEdge(sourceSize, WAND_MAX_EDGE);
  const pixels = new Uint8Array(readDisplayPixels(frame, areaSize));
  const areaPixels = floodFill(pixels, areaSize, fill.point, fill.tolerance * WAND_CODES_PER_TOLERANCE);
  return updatePaint(paintFile, sourceSize, (canvas, size) => {
    const area = createStretchedShader(disposeAfterFrame(createRasterImage(areaPixels, areaSize, 'rgba8')), size);
    const code = { uniforms: { level: fill.isErasing ? 0 : 1 }, children: { area } };
    drawShader(canvas, createShader([code], 'return half4(half3(level), 1.0) * area.eval(position).a;'), size);
  });
}

/** Returns the RGBA pixels of an atlas of at most `PAINTS_PER_ATLAS` paint images. */
export function packPaints(paintFiles: ArrayBuffer[]): { pixels: ArrayBuffer; size: Size } {
  'worklet';
  return runInFrameScope(() => {
    const images = paintFiles.map((paintFile) => disposeAfterFrame(decodeImage(paintFile, 'paint')));
    const size = { width: images[0].width(), height: images[0].height() };
    const [red, green = red, blue = red] = images.map((image) => createStretchedShader(image, size));
    const shader = createShader(
      [{ children: { red, green, blue } }],
      'return half4(red.eval(position).r, green.eval(position).r, blue.eval(position).r, 1.0);',
    );
    return { pixels: renderPixels({ x: 0, y: 0, ...size }, (canvas) => drawShader(canvas, shader, size)), size };
  });
}

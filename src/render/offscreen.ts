import {
  AlphaType,
  ClipOp,
  ColorType,
  ImageFormat,
  Skia,
  type SkCanvas,
  type SkSurface,
} from '@shopify/react-native-skia';
import type { Rect, Size } from '../domain/geometry';
import { drawFrame, drawPositionedFrame, type PositionedFrame } from './drawFrame';
import type { Frame } from './frame';
import { createRasterImage } from './image';
import { drawWithGraphics, type Graphics } from './layers/graphics';
import { disposeAfterFrame, getRenderContext, runInFrameScope } from './renderContext';
import { drawScene, type Scene } from './scene';

/** The source region of a straightened tile is up to √2 times larger, and must fit a 4096 px texture. */
export const TILE_EDGE = 2048;

const THUMBNAIL_QUALITY = 90;

/** A GPU loads and stores the whole surface for any drawing, so small ones get a small surface. */
const SURFACE_SIZES = [
  { width: 384, height: 384 },
  { width: 1280, height: 720 },
  { width: TILE_EDGE, height: TILE_EDGE },
];

function getOffscreenSurface(tile: Size): SkSurface {
  'worklet';
  const { offscreenSurfaces } = getRenderContext();
  const size = SURFACE_SIZES.find(({ width, height }) => tile.width <= width && tile.height <= height);
  const surface = size && (offscreenSurfaces[size.height] ??= Skia.Surface.MakeOffscreen(size.width, size.height));
  if (!surface) throw new Error(`Cannot create an offscreen surface for ${tile.width}×${tile.height} pixels`);
  return surface;
}

/** Returns the 8-bit RGBA pixels that `draw` puts in `tile`, which is at most `TILE_EDGE` pixels per side. */
export function renderPixels(tile: Rect, draw: (canvas: SkCanvas) => void): ArrayBuffer {
  'worklet';
  const canvas = getOffscreenSurface(tile).getCanvas();
  // Clearing all of a surface is faster than clearing a clipped part.
  canvas.clear(Skia.Color('black'));
  const saveCount = canvas.save();
  try {
    canvas.translate(-tile.x, -tile.y);
    canvas.clipRect(tile, ClipOp.Intersect, false);
    draw(canvas);
  } finally {
    canvas.restoreToCount(saveCount);
  }
  const { width, height } = tile;
  const pixels = canvas.readPixels(0, 0, {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Premul,
  });
  if (!pixels) throw new Error(`Cannot read ${width}×${height} pixels from the offscreen surface`);
  return pixels.buffer as ArrayBuffer;
}

/** `graphics` cover an output of `outputSize`, of which `tile` is a part. */
export function renderTile(
  tile: Rect,
  frames: PositionedFrame[],
  graphics?: Graphics,
  outputSize: Size = tile,
): ArrayBuffer {
  'worklet';
  return renderPixels(tile, (canvas) =>
    drawWithGraphics(canvas, graphics, outputSize, (content) => {
      for (const frame of frames) drawPositionedFrame(canvas, frame, content);
    }),
  );
}

/** Returns a small drawing, which runs in a frame scope, as a JPEG data URI for `<Image>`. */
export function renderDrawingUri(size: Size, draw: (canvas: SkCanvas) => void): string {
  'worklet';
  return runInFrameScope(() => {
    const pixels = renderPixels({ x: 0, y: 0, ...size }, draw);
    const image = disposeAfterFrame(createRasterImage(pixels, size, 'rgba8'));
    return `data:image/jpeg;base64,${image.encodeToBase64(ImageFormat.JPEG, THUMBNAIL_QUALITY)}`;
  });
}

export function renderDataUri(frame: Frame): string {
  'worklet';
  return renderDrawingUri(frame.size, (canvas) => drawFrame(canvas, frame));
}

export function renderSceneUri(scene: Scene, size: Size): string {
  'worklet';
  return renderDrawingUri(size, (canvas) => drawScene(canvas, scene, size));
}
